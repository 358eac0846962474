import {z} from 'zod';

import {LIMITS} from '../limits';
import {requiredText} from '../text';
import type {Task, TaskStatus} from './task';

export const rejectionSchema = z.object({
  note: requiredText('Reason', LIMITS.taskNote),
});

const seenVersion = z.object({version: z.int().min(1).optional()});

export const taskCommandSchema = z.discriminatedUnion('action', [
  seenVersion.extend({action: z.literal('accept')}),
  seenVersion.extend({action: z.literal('reject'), ...rejectionSchema.shape}),
]);
export type TaskCommand = z.infer<typeof taskCommandSchema>;
export type TaskAction = TaskCommand['action'];

interface Transition {
  by: 'assignee' | 'creator';
  from: readonly TaskStatus[];
  to: TaskStatus;
}

/** Decides both the buttons that the app shows and what the server allows. The main step is first. */
export const TASK_TRANSITIONS: Record<TaskAction, Transition> = {
  accept: {by: 'assignee', from: ['assigned'], to: 'accepted'},
  reject: {by: 'assignee', from: ['assigned'], to: 'rejected'},
};

const TASK_ACTIONS = Object.keys(TASK_TRANSITIONS) as TaskAction[];

type Standing = Pick<Task, 'status' | 'assigneeId' | 'creatorId'>;

/** Why this person cannot take the action now, or undefined when they can. */
export function obstacleTo(
  action: TaskAction,
  task: Standing,
  actor: {id: string},
) {
  const {by, from} = TASK_TRANSITIONS[action];
  if (task[`${by}Id`] !== actor.id) return 'actor';
  return from.includes(task.status) ? undefined : 'status';
}

export const allowedActions = (task: Standing, actor: {id: string}) =>
  TASK_ACTIONS.filter(action => !obstacleTo(action, task, actor));

export const taskEventSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  actorId: z.string(),
  action: z.enum(['create', ...TASK_ACTIONS]),
  note: z.string().nullable(),
  at: z.string(),
});
export type TaskEvent = z.infer<typeof taskEventSchema>;
