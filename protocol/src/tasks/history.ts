import {z} from 'zod';

import {taskDetailsSchema} from './task';
import {taskCommandSchema} from './transitions';

const editedDetails = taskDetailsSchema.partial();

export const taskEventSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  actorId: z.string(),
  action: z.enum([
    'create',
    'edit',
    ...taskCommandSchema.options.map(option => option.shape.action.value),
  ]),
  note: z.string().nullable(),
  at: z.string(),
  /** With `done`: that round's photos. */
  proofKeys: z.array(z.string()).optional(),
  /** With `create` and `reassign`: who got the task. */
  assigneeId: z.string().optional(),
  /** With `handOver`: who took the creator's part. */
  creatorId: z.string().optional(),
  /** With `edit`: the details that changed. */
  changed: z.object({from: editedDetails, to: editedDetails}).optional(),
});
export type TaskEvent = z.infer<typeof taskEventSchema>;
