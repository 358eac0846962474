import {createAction} from '@reduxjs/toolkit';
import type {ServerFrame, SyncPage} from '@staffroom/protocol';

/** Live frames and catch-up pages alike. A reset comes in the same action, so no screen flashes empty. */
export const framesReceived = createAction<{
  viewerId: string;
  frames: ServerFrame[];
  reset: SyncPage['reset'];
}>('live/framesReceived');
