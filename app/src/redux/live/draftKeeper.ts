import type {Store} from '@reduxjs/toolkit';
import type {KeyValueStorage} from 'src/socket/ports';
import {
  type InTurn,
  keysUnder,
  parseJson,
  removeKeys,
} from 'src/socket/storage';

import {
  type Draft,
  draftSchema,
  draftsRestored,
  selectDrafts,
} from './draftsSlice';
import type {LiveState} from './reducers';

/** Far more than can be sent. It keeps a huge paste from taking the outbox's room. */
const STORED_CHARACTERS = 50_000;

const prefixFor = (userId: string) => `drafts/${userId}/`;

export const wipeDrafts = async (storage: KeyValueStorage, userId: string) =>
  removeKeys(storage, await keysUnder(storage, prefixFor(userId)));

/** Restores one user's drafts into the store, then stores each change, one key for each chat. */
export function keepDrafts(
  store: Pick<Store<LiveState>, 'getState' | 'dispatch' | 'subscribe'>,
  storage: KeyValueStorage,
  {userId, inTurn}: {userId: string; inTurn: InTurn},
) {
  const prefix = prefixFor(userId);
  const saved: Record<string, Draft> = {};
  let latest: Record<string, Draft> = {};
  let stopped = false;

  async function restore() {
    for (const key of await keysUnder(storage, prefix)) {
      const {data} = draftSchema.safeParse(
        parseJson(await storage.getItem(key)),
      );
      if (data) {
        saved[key.slice(prefix.length)] = data;
      }
    }
    if (!stopped) {
      store.dispatch(draftsRestored({ownerId: userId, byChat: saved}));
    }
  }

  async function save(drafts: Record<string, Draft>) {
    for (const id of Object.keys({...saved, ...drafts})) {
      const draft = drafts[id];
      if (stopped || drafts !== latest) {
        return;
      }
      if (!draft) {
        await storage.removeItem(prefix + id);
        delete saved[id];
      } else if (draft !== saved[id]) {
        const text = draft.text.slice(0, STORED_CHARACTERS);
        await storage.setItem(prefix + id, JSON.stringify({...draft, text}));
        saved[id] = draft;
      }
    }
  }

  // A refused write leaves the draft in memory, and the next change tries again.
  const attempt = (job: () => Promise<void>) =>
    inTurn(job).catch(() => undefined);

  void attempt(restore);
  store.dispatch(draftsRestored({ownerId: userId, byChat: {}}));
  const unsubscribe = store.subscribe(() => {
    const drafts = selectDrafts(store.getState());
    if (drafts !== latest) {
      latest = drafts;
      // Send clears the draft and then queues the message. The message must be stored first.
      void Promise.resolve().then(() => attempt(() => save(drafts)));
    }
  });

  return {
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}
