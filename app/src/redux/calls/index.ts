import {apiClient} from 'src/apis/client';
import {createMesh} from 'src/device/calls/createMesh';
import {newId} from 'src/device/newId';
import {scheduleWithTimeout} from 'src/socket/platformPorts';

import {live} from '../live';
import type {AppStore} from '../store';
import {type Calls, createCalls} from './createCalls';
import {followAudio} from './followAudio';

let started: Calls | undefined;

export function startCalls(store: AppStore) {
  followAudio(store);
  started = createCalls(store, live(), {
    api: apiClient,
    schedule: scheduleWithTimeout,
    now: () => new Date(),
    newId,
    createService: () => createMesh(scheduleWithTimeout),
  });
}

export function calls() {
  if (!started) {
    throw new Error('Calls have not been started');
  }
  return started;
}
