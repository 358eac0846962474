import {mkdir, open, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import type {Config} from '../platform/config';

const SIZES = ['full', 'thumbnail'] as const;
type Size = (typeof SIZES)[number];

export const photoPath = ({DATA_DIR}: Config, key: string, size: Size) =>
  join(DATA_DIR, 'photos', `${key}.${size}.jpg`);

/** Resolves once the files and their names are on disk. */
export async function writePhotoFiles(
  config: Config,
  key: string,
  files: Record<Size, Buffer>,
) {
  const folderPath = dirname(photoPath(config, key, 'full'));
  await mkdir(folderPath, {recursive: true});
  for (const size of SIZES)
    await writeFile(photoPath(config, key, size), files[size], {flush: true});
  const folder = await open(folderPath);
  await folder.sync().finally(() => folder.close());
}

export async function removePhotoFiles(config: Config, key: string) {
  for (const size of SIZES)
    await rm(photoPath(config, key, size), {force: true});
}
