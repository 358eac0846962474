import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {
  Conversation,
  Message,
  Page,
  ServerFrame,
} from '@staffroom/protocol';

import {cacheRestored, framesReceived, isSessionEnd} from './actions';
import {
  type Thread,
  advanceReadMark,
  emptyThread,
  takeMessage,
  takeSummary,
  trim,
} from './thread';

/** For each chat that is not on screen. */
const MESSAGES_IN_MEMORY = 500;

export interface ChatState {
  viewerId: string;
  threads: Record<string, Thread>;
  /** Catch-up brings every message above this id. */
  messagesAfterId: number;
  /** Counts resets, so that a reply to a request from before one can be told. */
  generation: number;
  openId: string | null;
}

const initialState: ChatState = {
  viewerId: '',
  threads: {},
  messagesAfterId: 0,
  generation: 0,
  openId: null,
};

const threadOf = (chat: ChatState, id: string) =>
  (chat.threads[id] ??= emptyThread(chat.messagesAfterId));

function applyFrame(chat: ChatState, frame: ServerFrame) {
  switch (frame.type) {
    case 'conversation.update':
      return takeSummary(
        threadOf(chat, frame.conversation.id),
        chat.viewerId,
        frame.conversation,
      );
    case 'message.new':
    case 'message.ack':
      return frame.message && applyMessage(chat, frame.message);
  }
}

function applyMessage(chat: ChatState, message: Message) {
  const thread = threadOf(chat, message.conversationId);
  takeMessage(thread, chat.viewerId, message);
  if (
    chat.openId !== message.conversationId &&
    Object.keys(thread.messages).length > MESSAGES_IN_MEMORY
  ) {
    trim(thread, MESSAGES_IN_MEMORY / 2);
  }
}

interface HistoryReply {
  conversationId: string;
  generation: number;
  /** The page holds the messages from this id downwards. */
  fromId: number;
  page: Page<Message>;
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    conversationReceived(
      chat,
      {payload: conversation}: PayloadAction<Conversation>,
    ) {
      applyFrame(chat, {type: 'conversation.update', conversation});
    },
    historyReceived(chat, {payload}: PayloadAction<HistoryReply>) {
      const {conversationId, generation, fromId, page} = payload;
      const thread = chat.threads[conversationId];
      if (
        !thread ||
        generation !== chat.generation ||
        thread.completeAfterId > fromId
      ) {
        return;
      }
      page.items.forEach(message =>
        takeMessage(thread, chat.viewerId, message),
      );
      const oldest = page.next === null ? undefined : page.items.at(-1);
      thread.completeAfterId = Math.min(
        thread.completeAfterId,
        oldest ? Number(oldest.id) - 1 : 0,
      );
    },
    chatOpened(chat, {payload: id}: PayloadAction<string>) {
      chat.openId = id;
    },
    chatClosed(chat, {payload: id}: PayloadAction<string>) {
      if (chat.openId === id) {
        chat.openId = null;
      }
    },
    /** Clears the unread count on this device. */
    messageSeen(
      chat,
      {payload}: PayloadAction<{conversationId: string; id: string}>,
    ) {
      const thread = chat.threads[payload.conversationId];
      if (thread) {
        advanceReadMark(thread, chat.viewerId, {
          userId: chat.viewerId,
          lastReadMessageId: payload.id,
          readAt: null,
        });
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(framesReceived, (chat, {payload: {reset, frames}}) => {
        if (reset) {
          chat.threads = {};
          chat.messagesAfterId = Number(reset.messagesAfterId);
          chat.generation++;
        }
        frames.forEach(frame => applyFrame(chat, frame));
      })
      .addCase(cacheRestored, (chat, {payload}) => {
        chat.viewerId = payload.viewerId;
        chat.threads = payload.threads;
        chat.messagesAfterId = payload.messagesAfterId;
      })
      .addMatcher(isSessionEnd, chat => ({
        ...initialState,
        generation: chat.generation + 1,
      })),
});

export const {
  conversationReceived,
  historyReceived,
  chatOpened,
  chatClosed,
  messageSeen,
} = chatSlice.actions;
