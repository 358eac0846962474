import AsyncStorage from '@react-native-async-storage/async-storage';
import {isInForeground} from 'src/device/foreground';
import {notifier} from 'src/device/notifier';

import {live} from '../live';
import type {LiveStore} from '../live/createLive';
import {type PushGateway, createPushGateway} from './createPushGateway';

let started: PushGateway | undefined;

export function startAlerts(store: LiveStore) {
  started = createPushGateway(store, live(), {
    notifier,
    storage: AsyncStorage,
    isInFront: isInForeground,
  });
}

export function pushGateway() {
  if (!started) {
    throw new Error('Alerts have not been started');
  }
  return started;
}
