import {
  type PayloadAction,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';
import {type OutboxItem, readUpTo} from 'src/socket/outboxItems';

import {sessionExpired, signedOut} from '../authSlice';

/** The screens' view of the outbox, which itself lives in `socket/`. */
export interface OutboxState {
  items: OutboxItem[];
  uploads: Record<string, number>;
  /** How the last session ended: only an expired one leaves its items in storage. */
  outlivesSession: boolean;
}

const initialState: OutboxState = {
  items: [],
  uploads: {},
  outlivesSession: false,
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxChanged(outbox, {payload: items}: PayloadAction<OutboxItem[]>) {
      outbox.items = items;
    },
    uploadProgressed(
      {uploads},
      {payload}: PayloadAction<{clientId: string; fraction: number | null}>,
    ) {
      if (payload.fraction === null) {
        delete uploads[payload.clientId];
      } else {
        uploads[payload.clientId] = payload.fraction;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(sessionExpired, () => ({
        ...initialState,
        outlivesSession: true,
      })),
});

export const {outboxChanged, uploadProgressed} = outboxSlice.actions;

type State = {outbox: OutboxState};

const selectItems = (state: State) => state.outbox.items;

/** What the user would miss if it were lost, which a read mark is not. */
const selectUnsent = createSelector([selectItems], items =>
  items.filter(item => item.intent.kind !== 'read'),
);

export const selectUnsentCount = (state: State) => selectUnsent(state).length;

export const selectUnsentByChat = createSelector([selectUnsent], items => {
  const byChat: Record<string, OutboxItem[]> = {};
  items.forEach(item => (byChat[item.intent.conversationId] ??= []).push(item));
  return byChat;
});

export const selectQueuedMarks = createSelector([selectItems], items => {
  const marks: Record<string, number> = {};
  for (const {intent} of items.filter(item => item.intent.kind === 'read')) {
    const id = intent.conversationId;
    marks[id] = Math.max(marks[id] ?? 0, readUpTo(intent));
  }
  return marks;
});

/** From 0 to 1 while the item's photo is being uploaded. */
export const selectUploadProgress = (state: State, clientId: string) =>
  state.outbox.uploads[clientId];
