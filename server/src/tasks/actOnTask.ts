import {
  TASK_TRANSITIONS,
  type Task,
  type TaskCommand,
  obstacleTo,
} from '@staffroom/protocol';

import type {Change} from '../platform/database/store';
import {Refusal} from '../platform/refusal';
import {recordEvent} from './history';
import {getTask, toTask} from './tasks';

const movedOn = (task: Task) =>
  new Refusal('conflict', `This task has changed, and is now ${task.status}`, {
    task,
  });

export async function actOnTask(
  change: Change,
  actor: {id: string},
  taskId: string,
  command: TaskCommand,
) {
  const {action, version} = command;
  const {by, to} = TASK_TRANSITIONS[action];
  const task = await getTask(change.db, taskId);

  // The version comes first: someone whose task was passed on needs to see that, not a refusal.
  if (version !== undefined && version !== task.version) throw movedOn(task);
  const obstacle = obstacleTo(action, task, actor);
  if (obstacle === 'actor')
    throw new Refusal('refused', `Only the task’s ${by} can ${action} it`);
  if (obstacle === 'status') throw movedOn(task);

  const note = 'note' in command ? command.note : null;
  const row = await change.db
    .updateTable('tasks')
    .set({
      status: to,
      rejectReason: to === 'rejected' ? note : null,
      updatedAt: change.now,
      version: task.version + 1,
    })
    .where('id', '=', taskId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordEvent(change, {taskId, actorId: actor.id, action, note});
  return toTask(row);
}
