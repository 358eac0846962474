import AsyncStorage from '@react-native-async-storage/async-storage';
import {apiClient} from 'src/apis/client';
import {uploadPhoto} from 'src/apis/photos';
import {watchForeground} from 'src/device/foreground';
import {watchNetwork} from 'src/device/network';
import {newId} from 'src/device/newId';
import {photoCache} from 'src/device/photoCache';
import {photoFiles} from 'src/device/photoFiles';
import {
  listenTo,
  scheduleWithTimeout,
  socketUrl,
} from 'src/socket/platformPorts';
import type {Ports} from 'src/socket/ports';

import {api} from '../api';
import {type Live, type LiveStore, createLive} from './createLive';

export {selectUnsentCount} from './outboxSlice';
export {liveReducers} from './reducers';
export {selectServerUnreachable} from './syncSlice';

const ports: Ports = {
  api: apiClient,
  openSocket: (token, handlers) =>
    listenTo(new WebSocket(socketUrl(apiClient.serverUrl(), token)), handlers),
  storage: AsyncStorage,
  photos: {
    upload: (photo, options) =>
      uploadPhoto(apiClient, photoFiles, photo, options),
    remove: id => photoFiles.remove(id),
    forget: key => photoCache.forget(key),
  },
  schedule: scheduleWithTimeout,
  now: () => new Date(),
  newId,
};

let started: Live | undefined;

export function startLive(store: LiveStore) {
  const {wake, saveNow} = (started = createLive(store, ports, topics =>
    store.dispatch(api.util.invalidateTags(topics)),
  ));
  watchNetwork(isConnected => isConnected && wake());
  watchForeground(isInFront => (isInFront ? wake() : void saveNow()));
}

/** The app's socket, outbox and chat history. */
export function live() {
  if (!started) {
    throw new Error('The live connection has not been started');
  }
  return started;
}
