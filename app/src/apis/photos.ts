import {
  type Photo,
  mediaEndpoints,
  pathTo,
  photoSchema,
  photoSizeSchema,
} from '@staffroom/protocol';
import {z} from 'zod';

import {ApiError} from './ApiError';
import type {ApiClient} from './createApiClient';
import {type TransferOptions, transfer} from './transfer';

/** A photo on this device that the server does not have yet. */
export const localPhotoSchema = photoSizeSchema.extend({id: z.string()});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

export type PhotoQuality = z.infer<
  typeof mediaEndpoints.download.query
>['size'];

/** A phone sends a file from its address, without reading it into memory. */
export type FormPart = Blob | {uri: string; name: string; type: string};

export interface PhotoFiles {
  /** Null when the file is gone. */
  formPart(id: string): Promise<FormPart | null>;
  /** Does nothing when the file is already gone. */
  remove(id: string): Promise<void>;
  /** Told the photo's key, so that its sender need not download it again. */
  uploaded?(id: string, key: string): Promise<void>;
}

function storageFailed(): never {
  throw new ApiError({
    code: 'unavailable',
    message: 'The photo could not be read from this device. Try again.',
  });
}

/** Fails with an `ApiError`, and leaves the local file alone either way. */
export async function uploadPhoto(
  api: Pick<ApiClient, 'send'>,
  files: PhotoFiles,
  {id}: LocalPhoto,
  options?: TransferOptions,
): Promise<Photo> {
  const part = await files.formPart(id).catch(storageFailed);
  if (!part) {
    throw new ApiError({
      code: 'refused',
      message: 'The photo is no longer on this device. Add it again.',
    });
  }
  const form = new FormData();
  form.append('file', part as Blob);
  const {method, path: url} = mediaEndpoints.upload;
  const {data} = await transfer(
    api,
    {method, url, data: form, headers: {'Content-Type': 'multipart/form-data'}},
    options,
  );
  const photo = photoSchema.safeParse(data).data;
  if (!photo) {
    throw new ApiError({
      code: 'server_error',
      message: 'The server did not confirm the photo. Try again.',
    });
  }
  await files.uploaded?.(id, photo.key).catch(() => undefined);
  return photo;
}

export async function downloadPhoto(
  api: Pick<ApiClient, 'send'>,
  key: string,
  size: PhotoQuality,
) {
  const {data} = await transfer<ArrayBuffer>(api, {
    url: pathTo(mediaEndpoints.download, {key}),
    params: {size},
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}
