import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {ConnectionStatus} from 'src/socket/engine';

import {cacheRestored, framesReceived, isSessionEnd} from './actions';

export interface SyncState {
  status: ConnectionStatus;
  /** The store holds every change up to here. */
  cursor: string | null;
  /** False until the records are known to be whole, so that "nothing here" is not said too soon. */
  hasCaughtUp: boolean;
}

const initialState: SyncState = {
  status: 'connecting',
  cursor: null,
  hasCaughtUp: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    statusChanged(sync, {payload: status}: PayloadAction<ConnectionStatus>) {
      sync.status = status;
      sync.hasCaughtUp ||= status === 'online';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(framesReceived, (sync, {payload}) => {
        sync.cursor = payload.cursor ?? sync.cursor;
        sync.hasCaughtUp &&= !payload.reset;
      })
      .addCase(cacheRestored, (sync, {payload}) => {
        sync.cursor = payload.cursor;
        sync.hasCaughtUp = payload.cursor !== null;
      })
      .addMatcher(isSessionEnd, () => initialState),
});

export const {statusChanged} = syncSlice.actions;

export const selectServerUnreachable = (state: {sync: SyncState}) =>
  state.sync.status === 'unreachable';

export const selectHasCaughtUp = (state: {sync: SyncState}) =>
  state.sync.hasCaughtUp;
