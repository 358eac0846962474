import {
  type Conversation,
  type Message,
  UNREAD_IDS_CAP,
  countsAsUnread,
} from '@staffroom/protocol';

export type ConversationDetails = Omit<
  Conversation,
  'lastMessage' | 'unreadCount' | 'unreadIds'
>;

/** What this device knows of one conversation. The functions that change it take an Immer draft. */
export interface Thread {
  /** Null while its messages have arrived ahead of it. */
  conversation: ConversationDetails | null;
  messages: Record<string, Message>;
  /** Every message above this id is known. Others may be held, but listing them would hide a gap. */
  completeAfterId: number;
  /** Newest first. */
  unreadIds: number[];
}

export const emptyThread = (completeAfterId: number): Thread => ({
  conversation: null,
  messages: {},
  completeAfterId,
  unreadIds: [],
});

const memberOf = (thread: Thread, userId: string) =>
  thread.conversation?.members.find(member => member.userId === userId);

const joinedAfterId = (thread: Thread, viewerId: string) =>
  Number(memberOf(thread, viewerId)?.joinedAfterId ?? 0);

/** Oldest first. */
export const listedIds = (thread: Thread) =>
  Object.keys(thread.messages)
    .map(Number)
    .filter(id => id > thread.completeAfterId)
    .sort((a, b) => a - b);

export const hasOlder = (thread: Thread, viewerId: string) =>
  thread.completeAfterId > joinedAfterId(thread, viewerId);

function mergeUnread(thread: Thread, viewerId: string, ids: number[] = []) {
  const readUpTo = Number(memberOf(thread, viewerId)?.lastReadMessageId ?? 0);
  thread.unreadIds = [...new Set([...thread.unreadIds, ...ids])]
    .filter(id => id > readUpTo)
    .sort((a, b) => b - a)
    .slice(0, UNREAD_IDS_CAP);
}

export function takeMessage(
  thread: Thread,
  viewerId: string,
  message: Message,
) {
  const id = Number(message.id);
  const knownVersion = thread.messages[id]?.version ?? -1;
  if (
    id <= joinedAfterId(thread, viewerId) ||
    message.version <= knownVersion
  ) {
    return;
  }
  thread.messages[id] = message;
  if (countsAsUnread(message, viewerId)) {
    mergeUnread(thread, viewerId, [id]);
  } else if (message.deletedAt) {
    thread.unreadIds = thread.unreadIds.filter(unread => unread !== id);
  }
}

export function advanceReadMark(
  thread: Thread,
  viewerId: string,
  mark: {userId: string; lastReadMessageId: string; readAt: string | null},
) {
  const member = memberOf(thread, mark.userId);
  if (
    member &&
    Number(mark.lastReadMessageId) > Number(member.lastReadMessageId)
  ) {
    member.lastReadMessageId = mark.lastReadMessageId;
    member.readAt = mark.readAt;
    mergeUnread(thread, viewerId);
  }
}

export function takeSummary(
  thread: Thread,
  viewerId: string,
  summary: Conversation,
) {
  const {lastMessage, unreadIds, unreadCount: _, ...details} = summary;
  const known = thread.conversation;
  const isNewer = !known || details.version >= known.version;
  if (isNewer) {
    thread.conversation = {
      ...details,
      members: details.members.map(member => ({...member})),
    };
  }
  // Read marks move without the version, so the older copy may hold the later mark.
  (isNewer ? known : details)?.members.forEach(member =>
    advanceReadMark(thread, viewerId, member),
  );
  dropUpTo(thread, joinedAfterId(thread, viewerId));

  // With messages already listed, trimming may have left a gap between them and this one.
  if (listedIds(thread).length === 0) {
    const belowLast = lastMessage ? Number(lastMessage.id) - 1 : 0;
    thread.completeAfterId = Math.min(thread.completeAfterId, belowLast);
  }
  if (lastMessage) {
    takeMessage(thread, viewerId, lastMessage);
  }
  mergeUnread(
    thread,
    viewerId,
    unreadIds.filter(id => !thread.messages[id]?.deletedAt).map(Number),
  );
}

function dropUpTo(thread: Thread, lastDroppedId: number) {
  for (const id of Object.keys(thread.messages)) {
    if (Number(id) <= lastDroppedId) {
      delete thread.messages[id];
    }
  }
}

/** Keeps the newest `count` messages. The rest can be paged from history again. */
export function trim(thread: Thread, count: number) {
  thread.completeAfterId =
    listedIds(thread).at(-count - 1) ?? thread.completeAfterId;
  dropUpTo(thread, thread.completeAfterId);
}
