import {z} from 'zod';

import {errorCodeSchema} from '../errors';
import {idField} from '../fields';
import {LIMITS} from '../limits';
import {optionalText} from '../text';
import {conversationSchema} from './conversations';
import {messageSchema} from './messages';

export const messageTextField = optionalText('A message', LIMITS.messageText);

export const clientIdField = z
  .string()
  .regex(/^[!-~]{1,100}$/, 'Not a valid clientId');

export const chatClientFrames = [
  z.object({
    type: z.literal('message.send'),
    clientId: clientIdField,
    conversationId: idField,
    text: messageTextField.optional(),
  }),
] as const;

export const chatServerFrames = [
  z.object({
    type: z.literal('message.ack'),
    clientId: z.string(),
    id: z.string(),
    /** As it now stands, so that a pending bubble never has to wait for a second frame. */
    message: messageSchema.optional(),
  }),
  z.object({
    type: z.literal('message.error'),
    clientId: z.string().nullable(),
    code: errorCodeSchema,
    message: z.string(),
    retry: z.boolean(),
    retryAfterMs: z.number().optional(),
  }),
  z.object({type: z.literal('message.new'), message: messageSchema}),
  z.object({
    type: z.literal('conversation.update'),
    conversation: conversationSchema,
  }),
] as const;
