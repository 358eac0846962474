import type {Task} from '@staffroom/protocol';

import {isoTime} from '../platform/clock';
import type {Db} from '../platform/database/tables';
import {notFound} from '../platform/refusal';
import type {TaskRow} from './tables';

export const toTask = (row: TaskRow): Task => ({
  ...row,
  dueAt: isoTime(row.dueAt),
  proofRequired: row.proofRequired === 1,
  proofKeys: JSON.parse(row.proofKeys) as string[],
  createdAt: isoTime(row.createdAt),
  updatedAt: isoTime(row.updatedAt),
});

export async function getTask(db: Db, id: string) {
  const row = await db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('task');
  return toTask(row);
}
