import {type TaskInput, dueDateProblem} from '@staffroom/protocol';

import {getActiveUsers} from '../accounts/users';
import type {Change} from '../platform/database/store';
import {flag} from '../platform/database/tables';
import {newId} from '../platform/newId';
import {Refusal} from '../platform/refusal';
import {recordEvent} from './history';
import type {TaskRow} from './tables';
import {toTask} from './tasks';

export async function assignTask(
  change: Change,
  creatorId: string,
  input: TaskInput,
) {
  const {db, now} = change;
  const problem = dueDateProblem(input.dueAt, now);
  if (problem)
    throw new Refusal('invalid', `dueAt: ${problem}`, {field: 'dueAt'});
  await getActiveUsers(db, [input.assigneeId], 'assigneeId');

  const row: TaskRow = {
    ...input,
    id: newId(),
    creatorId,
    dueAt: Date.parse(input.dueAt),
    proofRequired: flag(input.proofRequired),
    status: 'assigned',
    rejectReason: null,
    proofKeys: '[]',
    createdAt: now,
    updatedAt: now,
    version: 1,
  };
  await db.insertInto('tasks').values(row).execute();
  await recordEvent(change, {
    taskId: row.id,
    actorId: creatorId,
    action: 'create',
    note: null,
  });
  return toTask(row);
}
