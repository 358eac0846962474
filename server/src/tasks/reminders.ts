import {OPEN_STATUSES} from '@staffroom/protocol';

import type {Change} from '../platform/database/store';
import type {Db} from '../platform/database/tables';
import {tellOfTask} from './history';
import type {TaskRow} from './tables';

export const remindersDue = (db: Db, now: number) =>
  db.selectFrom('tasks').selectAll().where('remindAt', '<=', now);

export async function remind(change: Change, tasks: TaskRow[]) {
  await change.db
    .updateTable('tasks')
    .set({remindAt: null})
    .where(
      'id',
      'in',
      tasks.map(task => task.id),
    )
    .execute();
  for (const task of tasks.filter(({status}) =>
    OPEN_STATUSES.includes(status),
  )) {
    await tellOfTask(
      change,
      [task.assigneeId],
      task,
      task.dueAt > change.now ? 'Due within the hour' : 'Now overdue',
    );
  }
}
