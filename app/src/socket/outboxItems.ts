import type {ClientFrame, ServerFrame} from '@staffroom/protocol';
import {localPhotoSchema} from 'src/apis/photos';
import {z} from 'zod';

const inChat = z.object({conversationId: z.string()});
const onMessage = inChat.extend({messageId: z.string()});
const words = {text: z.string(), mentionIds: z.array(z.string()).optional()};

/** What can be queued. Stored items outlive app updates, so a kind is only ever widened. */
const intentSchema = z.discriminatedUnion('kind', [
  inChat.extend({
    kind: z.literal('message'),
    ...words,
    photo: localPhotoSchema.optional(),
    replyToId: z.string().optional(),
  }),
  onMessage.extend({kind: z.literal('edit'), ...words}),
  onMessage.extend({kind: z.literal('delete')}),
  onMessage.extend({
    kind: z.literal('react'),
    emoji: z.string(),
    on: z.boolean(),
  }),
  inChat.extend({kind: z.literal('read'), lastReadMessageId: z.string()}),
]);
export type Intent = z.infer<typeof intentSchema>;

export const outboxItemSchema = z.object({
  clientId: z.string(),
  /** From a stored counter, since a phone's clock can be set back. */
  order: z.number(),
  queuedAt: z.string(),
  /** Why the server refused it for good. It then waits for Retry or Discard. */
  failure: z.string().nullable(),
  /** The server's name for the photo, once it is uploaded. */
  imageKey: z.string().nullable(),
  /** Stored before a message first leaves, since from then on the server may have it. */
  hasLeft: z.boolean(),
  intent: intentSchema,
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const photoOf = ({intent}: OutboxItem) =>
  intent.kind === 'message' ? intent.photo : undefined;

export const canDiscard = ({intent, failure, hasLeft}: OutboxItem) =>
  failure !== null || (intent.kind === 'message' && !hasLeft);

/** The message that a queued read mark reaches, or 0 for any other item. */
export const readUpTo = (intent: Intent) =>
  intent.kind === 'read' ? Number(intent.lastReadMessageId) : 0;

/** Read marks have a lane of their own, so that they never wait behind a photo. */
export const laneOf = ({kind, conversationId}: Intent) =>
  kind === 'read' ? `${conversationId}/read` : conversationId;

export function frameFor({
  clientId,
  intent,
  imageKey,
}: OutboxItem): ClientFrame {
  switch (intent.kind) {
    case 'message': {
      const {kind: _, photo: __, ...fields} = intent;
      return {type: 'message.send', clientId, imageKey, ...fields};
    }
    case 'edit': {
      const {messageId, text, mentionIds} = intent;
      return {type: 'message.edit', clientId, messageId, text, mentionIds};
    }
    case 'delete':
      return {type: 'message.delete', clientId, messageId: intent.messageId};
    case 'react': {
      const {messageId, emoji, on} = intent;
      return {type: 'message.react', clientId, messageId, emoji, on};
    }
    case 'read': {
      const {conversationId, lastReadMessageId} = intent;
      return {type: 'read.mark', clientId, conversationId, lastReadMessageId};
    }
  }
}

export type Outcome =
  | {is: 'delivered'}
  | {is: 'postponed'; forMs: number | undefined}
  | {is: 'photoLost'}
  | {is: 'refused'; reason: string};

/** It was there when the item was queued, so its author was removed or the server was restored. */
const OUT_OF_REACH =
  'You are no longer in this chat, or the server no longer has what this belongs to.';

/** What a frame says about a queued item, if anything. */
export function outcomeOf(
  frame: ServerFrame,
  userId: string,
): (Outcome & {clientId: string}) | null {
  if (frame.type === 'message.ack') {
    return {clientId: frame.clientId, is: 'delivered'};
  }
  if (frame.type === 'message.new' && frame.message.senderId === userId) {
    return {clientId: frame.message.clientId, is: 'delivered'};
  }
  if (frame.type !== 'message.error' || frame.clientId === null) {
    return null;
  }
  const {clientId} = frame;
  if (frame.retry) {
    return {clientId, is: 'postponed', forMs: frame.retryAfterMs};
  }
  return frame.field === 'imageKey'
    ? {clientId, is: 'photoLost'}
    : {
        clientId,
        is: 'refused',
        reason: frame.code === 'not_found' ? OUT_OF_REACH : frame.message,
      };
}
