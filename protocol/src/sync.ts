import {z} from 'zod';

import type {Endpoint} from './endpoint';
import {serverFrameSchema} from './frames';

const syncPageSchema = z.object({
  /**
   * Set when the cursor was absent or names a history that the database no longer has. The client
   * then forgets its cache, but not its outbox. It will be sent every person and conversation, and
   * every message whose id is above `messagesAfterId`; older ones are paged from history.
   */
  reset: z.object({messagesAfterId: z.string()}).nullable(),
  /** The same frames as on the socket, each with the record as it now stands. */
  frames: z.array(serverFrameSchema),
  cursor: z.string(),
  more: z.boolean(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const syncEndpoint = {
  method: 'GET',
  path: '/sync',
  summary: 'Catch up: all that changed for you since the cursor',
  access: 'employee',
  query: z.object({cursor: z.string().max(200).optional()}),
  reply: syncPageSchema,
} as const satisfies Endpoint;
