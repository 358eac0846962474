import {OPEN_STATUSES} from '@staffroom/protocol';

import {getUser} from '../accounts/users';
import type {Change} from '../platform/database/store';
import {tellOfTask} from './history';
import {endRepeat} from './repeats';
import {tellLists} from './tasks';

/** Stops the repeats of someone who was deactivated, and tells each manager who has work with them. */
export async function releaseLeaversWork(change: Change, userId: string) {
  const {db} = change;
  for (const repeat of await db
    .selectFrom('taskRepeats')
    .selectAll()
    .where('assigneeId', '=', userId)
    .execute()) {
    await endRepeat(change, repeat);
  }

  const open = await db
    .selectFrom('tasks')
    .select(['id', 'title', 'creatorId', 'assigneeId'])
    .where('assigneeId', '=', userId)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  if (open.length === 0) return;
  const {displayName} = await getUser(db, userId);
  for (const [creatorId, task] of new Map(
    open.map(one => [one.creatorId, one]),
  )) {
    await tellOfTask(
      change,
      [creatorId],
      task,
      `${displayName} was deactivated. Reassign their open tasks`,
    );
  }
  tellLists(change, open);
}
