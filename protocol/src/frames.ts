import {z} from 'zod';

import {callClientFrames, callServerFrames} from './calls';
import {chatClientFrames, chatServerFrames} from './chat/frames';
import {notificationFrame} from './notifications';
import {userSchema} from './users';

export const SOCKET_PATH = '/ws';

export const SOCKET_CLOSE = {
  /** The session ended or the account was deactivated; any REST request tells which. */
  signedOut: 4401,
  /** The client read too slowly or flooded. It may reconnect and catch up. */
  dropped: 4429,
} as const;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ping')}),
  ...chatClientFrames,
  ...callClientFrames,
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** Records that the app reads over REST, and reads again when they change. */
export const topicSchema = z.enum([
  /** Any task. Everyone hears, so only what is on screen should follow it. */
  'tasks',
  /** A task of which you are, or just were, the creator or assignee. */
  'myTasks',
  'announcements',
  /** An event that you can see, or your own answer to one. */
  'events',
  /** Anyone's answer to an event that you can see. */
  'rsvps',
  'recognition',
  'locations',
  'alertSettings',
]);
export type Topic = z.infer<typeof topicSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  /**
   * `sent` counts the frames before this one on this socket. A client that has caught up since
   * `ready` and has applied that many may take `cursor` as its own; any other must catch up.
   */
  z.object({type: z.literal('pong'), cursor: z.string(), sent: z.number()}),
  /** Something changed that only catch-up tells, such as the members of a conversation. */
  z.object({type: z.literal('sync')}),
  z.object({
    type: z.literal('changed'),
    topic: topicSchema,
    id: z.string().optional(),
  }),
  z.object({type: z.literal('user.update'), user: userSchema}),
  notificationFrame,
  ...chatServerFrames,
  ...callServerFrames,
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

export type FrameOf<
  Frames extends {type: string},
  Type extends Frames['type'],
> = Extract<Frames, {type: Type}>;
