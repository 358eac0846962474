import type {Store} from '@reduxjs/toolkit';
import {cacheStorage, wipeCaches} from 'src/socket/cacheStorage';
import type {Ports} from 'src/socket/ports';
import type {InTurn} from 'src/socket/storage';
import {TIMING, createAlarm} from 'src/socket/timing';

import {cacheRestored} from './actions';
import {fromPieces, toPieces} from './cachePieces';
import type {LiveState} from './reducers';

const cachedParts = ({people, chat, sync}: LiveState) => [
  people,
  chat.threads,
  sync.cursor,
];

/** Restores one user's cached records into the store, then keeps storage up with it. */
export function keepCache(
  store: Pick<Store<LiveState>, 'getState' | 'dispatch' | 'subscribe'>,
  ports: Ports,
  {userId, inTurn}: {userId: string; inTurn: InTurn},
) {
  const stored = cacheStorage(ports, userId);
  const nextSave = createAlarm(ports.schedule);
  let savedParts: unknown[] = [];
  let isRestored = false;
  let stopped = false;

  const isBehind = () =>
    isRestored &&
    !stopped &&
    cachedParts(store.getState()).some(
      (part, index) => part !== savedParts[index],
    );

  const save = () =>
    inTurn(async () => {
      if (isBehind()) {
        const state = store.getState();
        savedParts = cachedParts(state);
        await stored.write(toPieces(state), state.sync.cursor);
      }
      // A refused write only costs a longer catch-up, and the next change tries again.
    }).catch(() => undefined);

  const restored = inTurn(async () => {
    const {values, cursor} = await wipeCaches(ports, userId)
      .then(stored.read)
      .catch(() => ({values: new Map<string, unknown>(), cursor: null}));
    if (!stopped) {
      store.dispatch(
        cacheRestored({...fromPieces(values, cursor), viewerId: userId}),
      );
      savedParts = cachedParts(store.getState());
      isRestored = true;
    }
  });

  const unsubscribe = store.subscribe(() => {
    if (!nextSave.isSet() && isBehind()) {
      nextSave.set(TIMING.saveCacheAfterMs, () => void save());
    }
  });

  return {
    restored,
    isRestored: () => isRestored,
    save,
    stop() {
      stopped = true;
      unsubscribe();
      nextSave.clear();
    },
  };
}
