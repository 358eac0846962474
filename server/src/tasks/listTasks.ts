import type {ParsedInputOf, TaskPage, taskEndpoints} from '@staffroom/protocol';
import {z} from 'zod';

import {
  decodeSortKey,
  encodeSortKey,
  toPage,
} from '../platform/database/paging';
import type {Db} from '../platform/database/tables';
import {toTask} from './tasks';

const sortKey = z.tuple([z.int(), z.string()]);

export async function listTasks(
  db: Db,
  userId: string,
  {
    view,
    status,
    priority,
    cursor,
    limit,
  }: ParsedInputOf<typeof taskEndpoints.list>['query'],
): Promise<TaskPage> {
  let query = db.selectFrom('tasks').selectAll();
  if (view === 'mine') query = query.where('assigneeId', '=', userId);
  if (view === 'assignedByMe') query = query.where('creatorId', '=', userId);
  if (status) query = query.where('status', '=', status);
  if (priority) query = query.where('priority', '=', priority);
  if (cursor) {
    const [dueAt, id] = decodeSortKey(cursor, sortKey);
    query = query.where(eb =>
      eb(eb.refTuple('dueAt', 'id'), '>', eb.tuple(dueAt, id)),
    );
  }
  const rows = await query
    .orderBy('dueAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return {
    ...toPage(rows, limit, toTask, row => encodeSortKey(row.dueAt, row.id)),
    awaitingYou: await countAwaiting(db, userId),
  };
}

async function countAwaiting(db: Db, userId: string) {
  const {count} = await db
    .selectFrom('tasks')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('assigneeId', '=', userId)
    .where('status', '=', 'assigned')
    .executeTakeFirstOrThrow();
  return count;
}
