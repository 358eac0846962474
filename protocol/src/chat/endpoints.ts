import {z} from 'zod';

import type {Endpoint} from '../endpoint';
import {idField, idParams, pageOf, pageQuery} from '../fields';
import {LIMITS} from '../limits';
import {requiredLine} from '../text';
import {conversationSchema} from './conversations';
import {messageIdField, messageSchema} from './messages';

export const groupNameField = requiredLine('Group name', LIMITS.groupName);

const colleagueIds = z
  .array(idField)
  .min(1, 'Choose a colleague')
  .max(
    LIMITS.groupColleagues,
    `A group can have at most ${LIMITS.groupColleagues} colleagues`,
  );

export const chatEndpoints = {
  start: {
    method: 'POST',
    path: '/conversations',
    summary: 'Start a group, or open the direct chat with one colleague',
    access: 'employee',
    body: z.object({memberIds: colleagueIds, name: groupNameField.optional()}),
    reply: conversationSchema,
  },
  list: {
    method: 'GET',
    path: '/conversations',
    summary: 'Your conversations, most recently active first',
    access: 'employee',
    query: pageQuery,
    reply: pageOf(conversationSchema),
  },
  history: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary:
      'Messages, newest first. The cursor is a message id, and gives those below it',
    access: 'employee',
    params: idParams,
    query: pageQuery.extend({cursor: messageIdField.optional()}),
    reply: pageOf(messageSchema),
  },
} as const satisfies Record<string, Endpoint>;
