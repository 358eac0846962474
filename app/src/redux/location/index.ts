import {watchForeground} from 'src/device/foreground';
import {CHECK_EVERY_MS} from 'src/device/location';
import {watchNetwork} from 'src/device/network';

import type {AppStore} from '../store';
import {createSharing} from './createSharing';
import {selectSharerId} from './shiftKeeper';

let started: ReturnType<typeof createSharing> | undefined;

export function startSharing(store: AppStore) {
  const {check, checkNow} = (started = createSharing(store));
  watchNetwork(isConnected => isConnected && checkNow());
  watchForeground(isInFront => isInFront && checkNow());
  checkNow();

  let timer: ReturnType<typeof setInterval> | undefined;
  function followSharer() {
    if (selectSharerId(store.getState())) {
      timer ??= setInterval(() => void check(), CHECK_EVERY_MS);
    } else {
      clearInterval(timer);
      timer = undefined;
    }
  }
  store.subscribe(followSharer);
  followSharer();
}

export function sharing() {
  if (!started) {
    throw new Error('Location sharing has not been started');
  }
  return started;
}
