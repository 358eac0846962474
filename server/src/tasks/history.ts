import type {TaskEvent} from '@staffroom/protocol';
import {z} from 'zod';

import {isoTime} from '../platform/clock';
import {
  decodeSortKey,
  encodeSortKey,
  toPage,
} from '../platform/database/paging';
import type {Change} from '../platform/database/store';
import type {Db} from '../platform/database/tables';
import type {TaskEventRow} from './tables';
import {getTask} from './tasks';

const toEvent = (row: TaskEventRow): TaskEvent => ({
  ...row,
  id: String(row.id),
  at: isoTime(row.at),
});

/** Adds to a task's history, and tells everyone, since all staff see the team's tasks. */
export async function recordEvent(
  change: Change,
  event: Omit<TaskEventRow, 'id' | 'at'>,
) {
  await change.db
    .insertInto('taskEvents')
    .values({...event, id: change.nextVersion(), at: change.now})
    .execute();
  change.send('everyone', {type: 'changed', topic: 'tasks', id: event.taskId});
}

const sortKey = z.tuple([z.int()]);

export async function listHistory(
  db: Db,
  taskId: string,
  {cursor, limit}: {cursor?: string; limit: number},
) {
  const task = await getTask(db, taskId);
  const [after] = cursor ? decodeSortKey(cursor, sortKey) : [0];
  const rows = await db
    .selectFrom('taskEvents')
    .selectAll()
    .where('taskId', '=', task.id)
    .where('id', '>', after)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toEvent, row => encodeSortKey(row.id));
}
