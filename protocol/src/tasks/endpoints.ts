import {z} from 'zod';

import type {Endpoint} from '../endpoint';
import {idParams, pageOf, pageQuery} from '../fields';
import {
  taskInputSchema,
  taskPrioritySchema,
  taskSchema,
  taskStatusSchema,
} from './task';
import {taskCommandSchema, taskEventSchema} from './transitions';

// A query string spells "any" as an empty value.
const anyOr = <Choice extends z.ZodType>(choice: Choice) =>
  choice.or(z.literal('')).optional();

const taskFilterSchema = z.object({
  view: z.enum(['mine', 'assignedByMe', 'team']).default('mine'),
  status: anyOr(taskStatusSchema),
  priority: anyOr(taskPrioritySchema),
});
export type TaskFilter = z.infer<typeof taskFilterSchema>;

const taskPageSchema = pageOf(taskSchema).extend({
  /** How many tasks wait for the caller's answer, whatever the filter. */
  awaitingYou: z.number(),
});
export type TaskPage = z.infer<typeof taskPageSchema>;

/** The 409 of an action brings the task as it now stands. */
export const taskConflictSchema = z.object({task: taskSchema});

export const taskEndpoints = {
  create: {
    method: 'POST',
    path: '/tasks',
    summary: 'Assign a task',
    access: 'manager',
    body: taskInputSchema,
    reply: taskSchema,
  },
  list: {
    method: 'GET',
    path: '/tasks',
    summary: 'Tasks, soonest due first. All staff may read the team view',
    access: 'employee',
    query: pageQuery.extend(taskFilterSchema.shape),
    reply: taskPageSchema,
  },
  get: {
    method: 'GET',
    path: '/tasks/:id',
    summary: 'One task',
    access: 'employee',
    params: idParams,
    reply: taskSchema,
  },
  history: {
    method: 'GET',
    path: '/tasks/:id/events',
    summary: "A task's history, oldest first",
    access: 'employee',
    params: idParams,
    query: pageQuery,
    reply: pageOf(taskEventSchema),
  },
  act: {
    method: 'POST',
    path: '/tasks/:id/events',
    summary:
      'Act on a task. If it has moved on, the 409 carries the fresh one as `task`',
    access: 'employee',
    params: idParams,
    body: taskCommandSchema,
    reply: taskSchema,
  },
} as const satisfies Record<string, Endpoint>;
