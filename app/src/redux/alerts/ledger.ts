import type {KeyValueStorage} from 'src/socket/ports';
import {keysUnder, parseJson, removeKeys} from 'src/socket/storage';
import {z} from 'zod';

const ROOT = 'alerts/';
const IDS_KEPT = 500;

/** Frames come out of order, so the latest ids are listed. Those up to `floor` all count as heard. */
const heardSchema = z
  .object({floor: z.number(), ids: z.array(z.number())})
  .catch({floor: 0, ids: []});

export const alertsKey = (userId: string, name: string) =>
  `${ROOT}${userId}/${name}`;

export async function wipeLedgers(
  storage: KeyValueStorage,
  keptUserId?: string,
) {
  const keys = await keysUnder(storage, ROOT);
  await removeKeys(
    storage,
    keys.filter(
      key => !keptUserId || !key.startsWith(alertsKey(keptUserId, '')),
    ),
  );
}

/**
 * Notes ids of the server's counter as heard on this device, and gives those that were not already.
 * It is kept apart from the cache, which may be behind, lost or another tab's.
 */
export async function claim(
  storage: KeyValueStorage,
  userId: string,
  ids: number[],
) {
  const key = alertsKey(userId, 'heard');
  const heard = heardSchema.parse(parseJson(await storage.getItem(key)));
  const known = new Set(heard.ids);
  const fresh = new Set(ids.filter(id => id > heard.floor && !known.has(id)));
  if (fresh.size > 0) {
    const all = [...known, ...fresh].sort((a, b) => a - b);
    const next: typeof heard = {
      floor: all.at(-IDS_KEPT - 1) ?? heard.floor,
      ids: all.slice(-IDS_KEPT),
    };
    // With storage full, the risk of a second alert is better than none.
    await storage.setItem(key, JSON.stringify(next)).catch(() => undefined);
  }
  return fresh;
}
