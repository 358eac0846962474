import {createAction, isAnyOf} from '@reduxjs/toolkit';
import type {User} from '@staffroom/protocol';
import type {Delivery} from 'src/socket/engine';

import {sessionExpired, signedOut} from '../authSlice';
import type {Thread} from './thread';

/** Live frames and catch-up pages alike. Records, reset and cursor change in one step. */
export const framesReceived = createAction<Delivery>('live/framesReceived');

export interface Cache {
  cursor: string | null;
  people: User[];
  threads: Record<string, Thread>;
  messagesAfterId: number;
}

export const cacheRestored = createAction<Cache & {viewerId: string}>(
  'live/cacheRestored',
);

export const isSessionEnd = isAnyOf(signedOut, sessionExpired);
