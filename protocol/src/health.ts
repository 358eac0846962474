import {z} from 'zod';

import type {Endpoint} from './endpoint';

export const healthEndpoint = {
  method: 'GET',
  path: '/health',
  summary: 'Whether the server and its database answer',
  access: 'public',
  reply: z.object({product: z.literal('staffroom'), status: z.literal('ok')}),
} as const satisfies Endpoint;
