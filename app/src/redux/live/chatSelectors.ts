import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {Message} from '@staffroom/protocol';
import type {OutboxItem} from 'src/socket/outboxItems';

import type {LiveState} from './reducers';
import {
  type ConversationDetails,
  type Thread,
  hasOlder,
  listedIds,
} from './thread';

/** A message as it is shown, whether the server has it yet or not. */
export interface ChatEntry {
  /** Stays the same from pending to sent. */
  key: string;
  clientId: string;
  /** Null until it is sent. */
  id: string | null;
  senderId: string;
  text: string;
  at: string;
  status: 'pending' | 'sent' | 'failed';
  failure: string | null;
}

export interface ChatSummary {
  conversation: ConversationDetails;
  latest: ChatEntry | undefined;
  activeAt: string;
  unreadCount: number;
  hasFailed: boolean;
}

const keyOf = (senderId: string, clientId: string) => `${senderId}/${clientId}`;

// Memoised by record, so that an entry keeps its identity and its bubble is not drawn again.
const sentEntry = weakMapMemoize(
  ({id, clientId, senderId, text, sentAt}: Message): ChatEntry => ({
    key: keyOf(senderId, clientId),
    clientId,
    id,
    senderId,
    text: text ?? '',
    at: sentAt,
    status: 'sent',
    failure: null,
  }),
);

const unsentEntry = weakMapMemoize(
  (
    {clientId, intent, queuedAt, failure}: OutboxItem,
    viewerId: string,
  ): ChatEntry => ({
    key: keyOf(viewerId, clientId),
    clientId,
    id: null,
    senderId: viewerId,
    text: intent.text,
    at: queuedAt,
    status: failure === null ? 'pending' : 'failed',
    failure,
  }),
);

const sentEntries = weakMapMemoize((thread: Thread) =>
  listedIds(thread).flatMap(id => {
    const message = thread.messages[id];
    return message ? [sentEntry(message)] : [];
  }),
);

function entriesOf(
  thread: Thread | undefined,
  items: OutboxItem[],
  viewerId: string,
  id: string,
) {
  const sent = thread ? sentEntries(thread) : [];
  const queued = items.filter(item => item.intent.conversationId === id);
  if (queued.length === 0) {
    return sent;
  }
  const sentKeys = new Set(sent.map(entry => entry.key));
  const unsent = queued.map(item => unsentEntry(item, viewerId));
  return [...sent, ...unsent.filter(entry => !sentKeys.has(entry.key))];
}

const selectThread = (state: LiveState, id: string) => state.chat.threads[id];
const selectItems = (state: LiveState) => state.outbox.items;
const selectViewerId = (state: LiveState) => state.chat.viewerId;

export const selectConversation = (state: LiveState, id: string) =>
  selectThread(state, id)?.conversation ?? null;

export function selectHasOlder(state: LiveState, id: string) {
  const thread = selectThread(state, id);
  return thread ? hasOlder(thread, selectViewerId(state)) : false;
}

/** Oldest first, in the server's order, with what is unsent below. */
export const selectEntries = createSelector(
  [selectThread, selectItems, selectViewerId, (_: LiveState, id: string) => id],
  entriesOf,
);

/** Most recently active first. */
export const selectChats = createSelector(
  [(state: LiveState) => state.chat.threads, selectItems, selectViewerId],
  (threads, items, viewerId) =>
    Object.values(threads)
      .flatMap((thread): ChatSummary[] => {
        const {conversation} = thread;
        if (!conversation) {
          return [];
        }
        const entries = entriesOf(thread, items, viewerId, conversation.id);
        const latest = entries.at(-1);
        return [
          {
            conversation,
            latest,
            activeAt: latest?.at ?? conversation.lastMessageAt,
            unreadCount: thread.unreadIds.length,
            hasFailed: entries.some(entry => entry.status === 'failed'),
          },
        ];
      })
      .sort((a, b) => Date.parse(b.activeAt) - Date.parse(a.activeAt)),
);

export const selectUnreadTotal = createSelector([selectChats], chats =>
  chats.reduce((total, chat) => total + chat.unreadCount, 0),
);

export const selectDirectChat = (state: LiveState, colleagueId: string) =>
  selectChats(state).find(
    ({conversation}) =>
      conversation.type === 'direct' &&
      conversation.memberIds.includes(colleagueId),
  )?.conversation;
