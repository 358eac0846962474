import type {ClientFrame, ServerFrame} from '@staffroom/protocol';
import {z} from 'zod';

/** What can be queued. Stored items outlive app updates, so a kind is only ever widened. */
const intentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('text'),
    conversationId: z.string(),
    text: z.string(),
  }),
]);
export type Intent = z.infer<typeof intentSchema>;

export const outboxItemSchema = z.object({
  clientId: z.string(),
  /** From a stored counter, since a phone's clock can be set back. */
  order: z.number(),
  queuedAt: z.string(),
  /** Why the server refused it for good. It then waits for Retry or Discard. */
  failure: z.string().nullable(),
  intent: intentSchema,
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const frameFor = ({clientId, intent}: OutboxItem): ClientFrame => ({
  type: 'message.send',
  clientId,
  conversationId: intent.conversationId,
  text: intent.text,
});

type Outcome = {clientId: string} & (
  | {is: 'delivered'}
  | {is: 'postponed'; forMs: number | undefined}
  | {is: 'refused'; reason: string}
);

/** What a frame says about a queued item, if anything. */
export function outcomeOf(frame: ServerFrame, userId: string): Outcome | null {
  if (frame.type === 'message.ack') {
    return {clientId: frame.clientId, is: 'delivered'};
  }
  if (frame.type === 'message.new' && frame.message.senderId === userId) {
    return {clientId: frame.message.clientId, is: 'delivered'};
  }
  if (frame.type === 'message.error' && frame.clientId !== null) {
    const {clientId} = frame;
    return frame.retry
      ? {clientId, is: 'postponed', forMs: frame.retryAfterMs}
      : {clientId, is: 'refused', reason: frame.message};
  }
  return null;
}
