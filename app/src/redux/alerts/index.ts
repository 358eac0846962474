import AsyncStorage from '@react-native-async-storage/async-storage';
import {apiClient} from 'src/apis/client';
import {isInForeground} from 'src/device/foreground';
import {notifier} from 'src/device/notifier';

import {live} from '../live';
import type {AppStore} from '../store';
import {type PushGateway, createPushGateway} from './createPushGateway';
import type {RelayLink} from './relayLink';
import {followAlertSettings, selectIsAlertOn} from './settings';

let started: PushGateway | undefined;

export function startAlerts(store: AppStore, relay?: RelayLink) {
  followAlertSettings(store);
  started = createPushGateway(store, live(), {
    api: apiClient,
    notifier,
    relay,
    storage: AsyncStorage,
    isInFront: isInForeground,
    isOn: category =>
      category === 'calls' || selectIsAlertOn(store.getState(), category),
  });
}

export function pushGateway() {
  if (!started) {
    throw new Error('Alerts have not been started');
  }
  return started;
}
