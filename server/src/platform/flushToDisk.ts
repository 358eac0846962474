import {open} from 'node:fs/promises';

/** For a folder, this makes the names in it durable. */
export async function flushToDisk(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}
