import {z} from 'zod';

/** The record that a tap opens. */
export const notificationTargetSchema = z.object({
  kind: z.enum(['task']),
  id: z.string(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Stored, and sent again by catch-up. Ids are the server's counter in decimal. */
export const notificationFrame = z.object({
  type: z.literal('notification'),
  id: z.string(),
  category: z.enum(['tasks']),
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
  at: z.string(),
});
export type NotificationFrame = z.infer<typeof notificationFrame>;
