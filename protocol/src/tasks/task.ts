import {z} from 'zod';

import {idField, timeField} from '../fields';
import {LIMITS} from '../limits';
import {optionalText, requiredLine} from '../text';

/** In rising order. */
export const TASK_PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export const taskPrioritySchema = z.enum(
  TASK_PRIORITIES,
  'Priority is low, normal, high or urgent',
);
export type TaskPriority = z.infer<typeof taskPrioritySchema>;

export const TASK_STATUSES = [
  'assigned',
  'accepted',
  'rejected',
  'done',
  'approved',
  'cancelled',
] as const;
export const taskStatusSchema = z.enum(TASK_STATUSES);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const taskSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  creatorId: z.string(),
  assigneeId: z.string(),
  priority: taskPrioritySchema,
  dueAt: z.string(),
  proofRequired: z.boolean(),
  status: taskStatusSchema,
  rejectReason: z.string().nullable(),
  proofKeys: z.array(z.string()),
  createdAt: z.string(),
  updatedAt: z.string(),
  /** Rises with every change. An action names the version that its sender saw. */
  version: z.number(),
});
export type Task = z.infer<typeof taskSchema>;

export const taskInputSchema = z.object({
  title: requiredLine('Title', LIMITS.taskTitle),
  description: optionalText('Description', LIMITS.taskDescription).default(''),
  assigneeId: z
    .string('Choose who will do it')
    .min(1, 'Choose who will do it')
    .pipe(idField),
  priority: taskPrioritySchema.default('normal'),
  dueAt: z
    .string('Choose when it is due')
    .min(1, 'Choose when it is due')
    .pipe(timeField),
  proofRequired: z.boolean().default(true),
});
export type TaskInput = z.infer<typeof taskInputSchema>;

/** Apart from the schema, because it needs a clock and holds only when the date is set. */
export const dueDateProblem = (dueAt: string, now: number) =>
  Date.parse(dueAt) <= now ? 'The due date must be in the future' : undefined;

export const isOverdue = (task: Pick<Task, 'status' | 'dueAt'>, now: number) =>
  (task.status === 'assigned' || task.status === 'accepted') &&
  now > Date.parse(task.dueAt);
