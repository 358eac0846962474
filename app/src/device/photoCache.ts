import type {PhotoQuality} from 'src/apis/photos';

import type {Bytes} from './fileShelf';
import {cacheShelf} from './shelves';

const MAX_BYTES = 100 * 1024 * 1024;
// Trimming reads the whole folder, so it runs once for this many new bytes.
const TRIM_EVERY_BYTES = MAX_BYTES / 20;

let untrimmedBytes = TRIM_EVERY_BYTES;

const nameOf = (key: string, quality: PhotoQuality) =>
  `${encodeURIComponent(key)}.${quality}.jpg`;

/** Removes the oldest photos until the rest fit. */
async function trimTo(room: number) {
  const newestFirst = (await cacheShelf.list()).sort(
    (a, b) => b.savedAt - a.savedAt,
  );
  for (const {name, size} of newestFirst) {
    room -= size;
    if (room <= 0) await cacheShelf.remove(name);
  }
}

/** The server's photos that this person has seen, so that they read offline. */
export const photoCache = {
  peek: (key: string, quality: PhotoQuality) =>
    cacheShelf.peek(nameOf(key, quality)),
  locate: (key: string, quality: PhotoQuality) =>
    cacheShelf.locate(nameOf(key, quality)),
  async save(key: string, quality: PhotoQuality, bytes: Bytes) {
    await cacheShelf.write(nameOf(key, quality), bytes);
    untrimmedBytes += bytes.length;
    if (untrimmedBytes >= TRIM_EVERY_BYTES) {
      untrimmedBytes = 0;
      await trimTo(MAX_BYTES - TRIM_EVERY_BYTES);
    }
  },
  async forget(key: string) {
    await cacheShelf.remove(nameOf(key, 'full'));
    await cacheShelf.remove(nameOf(key, 'thumbnail'));
  },
  clear: () => trimTo(0),
};
