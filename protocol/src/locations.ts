import {z} from 'zod';

import type {Endpoint} from './endpoint';
import {pageOf, timeField} from './fields';

/** A shift that nobody ends stops by itself. */
export const LONGEST_SHIFT_MS = 12 * 3_600_000;

const sharingStatusSchema = z.enum(['sharing', 'offShift', 'noPermission']);
export type SharingStatus = z.infer<typeof sharingStatusSchema>;

const pingInputSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(1e7),
  at: timeField,
});
export type PingInput = z.infer<typeof pingInputSchema>;

/** The position is null for someone on shift who has sent none in 24 hours. */
const whereaboutsSchema = z.object({
  userId: z.string(),
  status: sharingStatusSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  at: z.string().nullable(),
});
export type Whereabouts = z.infer<typeof whereaboutsSchema>;

/** Comes with a status, and with the refusal of a ping's time, so that a phone can allow for its own clock. */
export const serverTimeSchema = z.object({serverTime: z.string()});

export const locationEndpoints = {
  ping: {
    method: 'POST',
    path: '/locations',
    summary:
      'Send your position, as field staff. One from the future or over 24 hours old is refused',
    access: 'employee',
    body: pingInputSchema,
    reply: pingInputSchema.extend({userId: z.string()}),
  },
  setStatus: {
    method: 'PUT',
    path: '/locations/status',
    summary:
      'Say whether you are sharing, as field staff. Sign-out, or 12 hours, ends a shift',
    access: 'employee',
    body: z.object({status: sharingStatusSchema}),
    reply: serverTimeSchema.extend({status: sharingStatusSchema}),
  },
  latest: {
    method: 'GET',
    path: '/locations/latest',
    summary:
      'Active field staff who are on shift or have sent a position in 24 hours',
    access: 'superAdmin',
    reply: pageOf(whereaboutsSchema).extend(serverTimeSchema.shape),
  },
} as const satisfies Record<string, Endpoint>;
