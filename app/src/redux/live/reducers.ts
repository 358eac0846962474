import type {StateFromReducersMapObject} from '@reduxjs/toolkit';

import {chatSlice} from './chatSlice';
import {draftsSlice} from './draftsSlice';
import {outboxSlice} from './outboxSlice';
import {peopleSlice} from './peopleSlice';
import {syncSlice} from './syncSlice';
import {typingSlice} from './typingSlice';

export const liveReducers = {
  people: peopleSlice.reducer,
  chat: chatSlice.reducer,
  drafts: draftsSlice.reducer,
  outbox: outboxSlice.reducer,
  sync: syncSlice.reducer,
  typing: typingSlice.reducer,
};

export type LiveState = StateFromReducersMapObject<typeof liveReducers>;
