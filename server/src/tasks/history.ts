import type {Task, TaskEvent} from '@staffroom/protocol';
import {z} from 'zod';

import {notify} from '../notifications/notify';
import {isoTime} from '../platform/clock';
import {
  decodeSortKey,
  encodeSortKey,
  toPage,
} from '../platform/database/paging';
import type {Change} from '../platform/database/store';
import type {Db} from '../platform/database/tables';
import type {Caller} from '../platform/feature';
import type {TaskEventRow} from './tables';
import {getTask} from './tasks';

export type Actor = Pick<Caller, 'id' | 'displayName' | 'role'>;

type Particulars = Pick<
  TaskEvent,
  'proofKeys' | 'assigneeId' | 'creatorId' | 'changed'
>;
type Happening = Particulars & {action: TaskEvent['action']; note?: string};

const HEADLINES: Record<TaskEvent['action'], string> = {
  create: 'assigned you a task',
  edit: 'changed a task',
  accept: 'accepted a task',
  reject: 'rejected a task',
  done: 'marked a task done',
  approve: 'approved your work',
  reopen: 'reopened a task',
  cancel: 'cancelled a task',
  reassign: 'assigned you a task',
  handOver: 'handed a task to another manager',
  comment: 'commented on a task',
};

const toEvent = ({particulars, ...row}: TaskEventRow): TaskEvent => ({
  ...row,
  ...(JSON.parse(particulars) as Particulars),
  id: String(row.id),
  at: isoTime(row.at),
});

export const tellOfTask = (
  change: Change,
  to: string[],
  task: Pick<Task, 'id' | 'title'>,
  title: string,
  more: {note?: string; actorId?: string} = {},
) =>
  notify(
    change,
    to,
    {
      category: 'tasks',
      title,
      body: more.note ? `${task.title}: ${more.note}` : task.title,
      target: {kind: 'task', id: task.id},
    },
    more.actorId,
  );

/** Adds to a task's history, and tells the other party. */
export async function recordEvent(
  change: Change,
  actor: Actor,
  task: Task,
  {action, note, ...particulars}: Happening,
) {
  await change.db
    .insertInto('taskEvents')
    .values({
      id: change.nextVersion(),
      taskId: task.id,
      actorId: actor.id,
      action,
      note: note || null,
      particulars: JSON.stringify(particulars),
      at: change.now,
    })
    .execute();
  const parties =
    action === 'handOver'
      ? [task.assigneeId]
      : [task.assigneeId, task.creatorId];
  await tellOfTask(
    change,
    parties,
    task,
    `${actor.displayName} ${HEADLINES[action]}`,
    {note, actorId: actor.id},
  );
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
