import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {OutboxItem} from 'src/socket/outboxItems';

import {sessionExpired, signedOut} from '../authSlice';

/** The screens' view of the outbox, which itself lives in `socket/`. */
export interface OutboxState {
  items: OutboxItem[];
  /** How the last session ended: only an expired one leaves its items in storage. */
  outlivesSession: boolean;
}

const initialState: OutboxState = {items: [], outlivesSession: false};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxChanged(outbox, {payload: items}: PayloadAction<OutboxItem[]>) {
      outbox.items = items;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(sessionExpired, () => ({items: [], outlivesSession: true})),
});

export const {outboxChanged} = outboxSlice.actions;

export const selectUnsentCount = (state: {outbox: OutboxState}) =>
  state.outbox.items.length;
