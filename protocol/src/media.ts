import {z} from 'zod';

import type {Endpoint} from './endpoint';
import {idField} from './fields';
import {LIMITS} from './limits';

export const PHOTO_TOO_LARGE = `The photo is larger than ${LIMITS.photoBytes / 1024 / 1024} MB`;
export const PHOTO_TOO_MANY_PIXELS = `The photo has more than ${LIMITS.photoPixels / 1e6} million pixels`;

export const photoSizeSchema = z.object({
  width: z.number(),
  height: z.number(),
});
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const photoSchema = photoSizeSchema.extend({key: z.string()});
export type Photo = z.infer<typeof photoSchema>;

export const mediaEndpoints = {
  upload: {
    method: 'POST',
    path: '/media',
    summary:
      'Store the photo in the multipart field "file". Only you can see or attach it',
    access: 'employee',
    reply: photoSchema,
  },
  download: {
    method: 'GET',
    path: '/media/:key',
    summary: 'A photo as JPEG, if you can see something that it is attached to',
    access: 'employee',
    params: z.object({key: idField}),
    query: z.object({size: z.enum(['full', 'thumbnail']).default('full')}),
  },
} as const satisfies Record<string, Endpoint>;
