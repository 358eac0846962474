import Database from 'better-sqlite3';
import {existsSync} from 'node:fs';
import {copyFile, mkdir, mkdtemp, readdir, rename, rm} from 'node:fs/promises';
import {dirname, resolve} from 'node:path';

import {SIZES, photoPath} from '../media/photoFiles';
import {type Config, StartError} from '../platform/config';
import {sqlitePath} from '../platform/database/sqlite';
import {flushToDisk} from '../platform/flushToDisk';
import {secretPath} from '../platform/secret';

async function copyToDisk(from: string, to: string) {
  await copyFile(from, to);
  await flushToDisk(to);
}

/** False for a photo that was deleted after the snapshot, or whose upload had not finished. */
async function copyPhoto(
  config: Config,
  copy: {DATA_DIR: string},
  key: string,
) {
  try {
    for (const size of SIZES)
      await copyToDisk(
        photoPath(config, key, size),
        photoPath(copy, key, size),
      );
    return true;
  } catch (error) {
    if (SIZES.every(size => existsSync(photoPath(config, key, size))))
      throw error;
    return false;
  }
}

async function copyInto(config: Config, folder: string) {
  const live = new Database(sqlitePath(config.DATA_DIR), {readonly: true});
  try {
    live.prepare('vacuum into ?').run(sqlitePath(folder));
  } finally {
    live.close();
  }

  const snapshot = new Database(sqlitePath(folder));
  const copy = {DATA_DIR: folder};
  const photoFolder = dirname(photoPath(copy, '', 'full'));
  const counts = {photos: 0, skipped: 0};
  try {
    await mkdir(photoFolder);
    for (const key of snapshot
      .prepare<[], string>('select key from photos')
      .pluck()
      .all()) {
      const isCopied = await copyPhoto(config, copy, key);
      counts[isCopied ? 'photos' : 'skipped']++;
      // A phone whose key the restored server does not know uploads the photo again.
      if (!isCopied)
        snapshot
          .prepare(
            'update photos set discardAt = 0 where key = ? and discardAt is not null',
          )
          .run(key);
    }
  } finally {
    snapshot.close();
  }
  await copyToDisk(secretPath(config.DATA_DIR), secretPath(folder));
  for (const path of [sqlitePath(folder), photoFolder, folder])
    await flushToDisk(path);
  return counts;
}

/** Copies a server's data, running or not, to a folder that can itself serve as `DATA_DIR`. */
export async function backUp(config: Config, destination: string) {
  const folder = resolve(destination);
  if (config.DATABASE_URL) {
    throw new StartError(
      'This command copies SQLite. For PostgreSQL, run pg_dump and then copy DATA_DIR',
    );
  }
  if (!existsSync(sqlitePath(config.DATA_DIR))) {
    throw new StartError(
      `There is no database in ${config.DATA_DIR}. Set DATA_DIR as the server has it`,
    );
  }
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new StartError(`${folder} is not empty. Name a new folder`);
  }

  // The folder gets its name last, so a backup that was cut short cannot be mistaken for a whole one.
  await mkdir(dirname(folder), {recursive: true});
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    const {photos, skipped} = await copyInto(config, draft);
    await rename(draft, folder);
    await flushToDisk(dirname(folder));
    const note =
      skipped > 0
        ? ` ${skipped} had no files, as happens while one is being uploaded or deleted.`
        : '';
    return `Copied the database and ${photos} photos to ${folder}.${note}`;
  } finally {
    await rm(draft, {recursive: true, force: true});
  }
}
