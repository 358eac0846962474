import {z} from 'zod';

import type {Endpoint} from './endpoint';
import {emptyReply} from './fields';

const tokenField = z
  .string()
  .regex(/^[!-~]{1,400}$/, 'Not a valid token')
  .nullish();

export const deviceEndpoints = {
  register: {
    method: 'PUT',
    path: '/me/device',
    summary:
      "Store this device's push tokens, taking them from whoever had them before",
    access: 'employee',
    body: z.object({
      platform: z.enum(['ios', 'android', 'web']),
      pushToken: tokenField,
      voipToken: tokenField,
    }),
    reply: emptyReply,
  },
  services: {
    method: 'GET',
    path: '/services',
    summary: 'Which of its optional services the company runs',
    access: 'employee',
    reply: z.object({turn: z.boolean(), pushRelay: z.boolean()}),
  },
} as const satisfies Record<string, Endpoint>;
