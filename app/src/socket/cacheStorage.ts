import {z} from 'zod';

import type {Ports} from './ports';
import {keysUnder, parseJson, removeKeys} from './storage';

const CACHE_ROOT = 'cache/';
/** Raise it when a cached record changes shape, or the app learns a new kind of frame. */
const FORMAT = 2;
// Android allows 2 MB a value and 6 MB in all, browsers less, and the outbox must always find room.
const MAX_PIECE_BYTES = 512 * 1024;
const MAX_TOTAL_BYTES = 2 * 1024 * 1024;

const manifestSchema = z.object({
  cursor: z.string().nullable(),
  stamps: z.record(z.string(), z.string()),
});
const storedPieceSchema = z.object({stamp: z.string(), value: z.unknown()});

export interface Piece {
  name: string;
  json: string;
}

const prefixFor = (userId: string) => `${CACHE_ROOT}${userId}/v${FORMAT}/`;

/** Removes every cache on the device, other than the current one of `keptUserId`. */
export async function wipeCaches({storage}: Ports, keptUserId?: string) {
  const keys = await keysUnder(storage, CACHE_ROOT);
  await removeKeys(
    storage,
    keys.filter(key => !keptUserId || !key.startsWith(prefixFor(keptUserId))),
  );
}

/**
 * Records are stored in pieces, each with a unique stamp. The manifest goes last, and lists the
 * stamps that its cursor vouches for. After a kill, a refused write or another tab's write, a stamp
 * differs, so the records are shown but the cursor is not believed.
 */
export function cacheStorage({storage, newId}: Ports, userId: string) {
  const manifestKey = `${prefixFor(userId)}manifest`;
  const piecePrefix = `${prefixFor(userId)}piece/`;
  const written = new Map<
    string,
    {json: string; bytes: number; stamp: string}
  >();
  const byteLength = (json: string) => new TextEncoder().encode(json).length;

  async function read() {
    const manifest = manifestSchema.safeParse(
      parseJson(await storage.getItem(manifestKey)),
    ).data;
    const values = new Map<string, unknown>();
    await Promise.all(
      (await keysUnder(storage, piecePrefix)).map(async key => {
        const name = key.slice(piecePrefix.length);
        const piece = storedPieceSchema.safeParse(
          parseJson(await storage.getItem(key)),
        ).data;
        const json = piece ? JSON.stringify(piece.value) : '';
        written.set(name, {
          json,
          bytes: byteLength(json),
          stamp: piece?.stamp ?? '',
        });
        if (piece) {
          values.set(name, piece.value);
        }
      }),
    );
    const stamps = Object.entries(manifest?.stamps ?? {});
    const intact =
      stamps.length === written.size &&
      stamps.every(([name, stamp]) => written.get(name)?.stamp === stamp);
    return {values, cursor: intact ? (manifest?.cursor ?? null) : null};
  }

  /** `pieces` come most wanted first. Those that do not fit are left out, and so is the cursor. */
  async function write(pieces: Piece[], cursor: string | null) {
    const kept = new Map<string, {json: string; bytes: number}>();
    let total = 0;
    for (const {name, json} of pieces) {
      const before = written.get(name);
      const bytes = before?.json === json ? before.bytes : byteLength(json);
      if (bytes <= MAX_PIECE_BYTES && total + bytes <= MAX_TOTAL_BYTES) {
        total += bytes;
        kept.set(name, {json, bytes});
      }
    }
    for (const name of [...written.keys()].filter(known => !kept.has(known))) {
      await storage.removeItem(piecePrefix + name);
      written.delete(name);
    }
    for (const [name, piece] of kept) {
      if (written.get(name)?.json !== piece.json) {
        const stamp = newId();
        await storage.setItem(
          piecePrefix + name,
          `{"stamp":"${stamp}","value":${piece.json}}`,
        );
        written.set(name, {...piece, stamp});
      }
    }
    const manifest: z.infer<typeof manifestSchema> = {
      cursor: kept.size === pieces.length ? cursor : null,
      stamps: Object.fromEntries(
        [...written].map(([name, {stamp}]) => [name, stamp]),
      ),
    };
    await storage.setItem(manifestKey, JSON.stringify(manifest));
  }

  return {read, write};
}
