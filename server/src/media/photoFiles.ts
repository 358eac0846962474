import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import type {Config} from '../platform/config';
import {flushToDisk} from '../platform/flushToDisk';
import {notFound} from '../platform/refusal';

export const SIZES = ['full', 'thumbnail'] as const;
type Size = (typeof SIZES)[number];

export const photoPath = (
  {DATA_DIR}: Pick<Config, 'DATA_DIR'>,
  key: string,
  size: Size,
) => join(DATA_DIR, 'photos', `${key}.${size}.jpg`);

/** A backup lacks the files of a photo that was deleted while it was being made. */
export const readPhotoFile = (config: Config, key: string, size: Size) =>
  readFile(photoPath(config, key, size)).catch((error: unknown) => {
    throw (error as NodeJS.ErrnoException).code === 'ENOENT'
      ? notFound('photo')
      : error;
  });

/** Resolves once the files and their names are on disk. */
export async function writePhotoFiles(
  config: Config,
  key: string,
  files: Record<Size, Buffer>,
) {
  const folderPath = dirname(photoPath(config, key, 'full'));
  await mkdir(folderPath, {recursive: true});
  for (const size of SIZES) {
    // A file gets its name only when it is whole, so a backup never copies half of one.
    const path = photoPath(config, key, size);
    await writeFile(`${path}.part`, files[size], {flush: true});
    await rename(`${path}.part`, path);
  }
  await flushToDisk(folderPath);
}

export async function removePhotoFiles(config: Config, key: string) {
  for (const path of SIZES.map(size => photoPath(config, key, size))) {
    await rm(path, {force: true});
    await rm(`${path}.part`, {force: true});
  }
}
