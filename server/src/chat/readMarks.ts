import type {ServerFrame} from '@staffroom/protocol';
import {sql} from 'kysely';

import {isoTime} from '../platform/clock';
import type {Change} from '../platform/database/store';
import {notFound} from '../platform/refusal';
import {conversationsOfMessages, memberIdsOf} from './membership';
import type {MemberRow} from './tables';

interface ReadMark {
  userId: string;
  conversationId: string;
  lastReadMessageId: string;
}

type MarkColumns = Pick<
  MemberRow,
  'conversationId' | 'userId' | 'lastReadId' | 'readAt'
>;

export const toReadUpdate = (row: MarkColumns): ServerFrame => ({
  type: 'read.update',
  conversationId: row.conversationId,
  userId: row.userId,
  lastReadMessageId: String(row.lastReadId),
  at: isoTime(row.readAt ?? 0),
});

// Past this many newly read messages it is cheaper to tell every member than to find their senders.
const SENDERS_SOUGHT = 200;

/** Moves the marks that go forwards, and gives the sender of each message that they pass. */
async function advance(change: Change, marks: ReadMark[]) {
  if (marks.length === 0) return [];
  const values = marks.map(
    mark =>
      sql`(${mark.conversationId}, ${mark.userId}, cast(${Number(mark.lastReadMessageId)} as bigint), cast(${change.nextVersion()} as bigint))`,
  );
  const withMarks = sql`with "marks" ("chat", "reader", "message", "markVersion") as (values ${sql.join(values)})`;
  const goesForwards = sql`"members"."conversationId" = "chat" and "userId" = "reader" and "lastReadId" < "message"`;

  const {rows} = await sql<
    Omit<MarkColumns, 'readAt'> & {senders: string}
  >`${withMarks}
    select "conversationId", "userId", "message" as "lastReadId", (
      select string_agg("senderId", ' ') from (
        select "senderId" from "messages"
        where "conversationId" = "chat" and "id" > "lastReadId" and "id" <= "message"
        limit ${sql.lit(SENDERS_SOUGHT)}) as "passed") as "senders"
    from "marks" cross join "members" where ${goesForwards}`.execute(change.db);
  await sql`${withMarks}
    update "members" set "lastReadId" = "message", "readVersion" = "markVersion", "readAt" = ${change.now}
    from "marks" where ${goesForwards}`.execute(change.db);
  return rows.map(row => ({
    ...row,
    readAt: change.now,
    senderIds: row.senders.split(' '),
  }));
}

/** Advances a batch of marks with a fixed number of statements. One that would go back is ignored. */
export async function markRead(change: Change, marks: ReadMark[]) {
  const members = await memberIdsOf(
    change.db,
    marks.map(mark => mark.conversationId),
  );
  const homeOf = await conversationsOfMessages(
    change.db,
    marks.map(mark => mark.lastReadMessageId),
  );
  const furthest = new Map<string, ReadMark>();

  const results = marks.map(mark => {
    const {userId, conversationId, lastReadMessageId} = mark;
    if (!members.get(conversationId)?.includes(userId)) return notFound('chat');
    if (homeOf.get(lastReadMessageId) !== conversationId)
      return notFound('message');
    const key = `${conversationId} ${userId}`;
    if (
      Number(lastReadMessageId) >
      Number(furthest.get(key)?.lastReadMessageId ?? 0)
    )
      furthest.set(key, mark);
    return undefined;
  });

  for (const row of await advance(change, [...furthest.values()])) {
    const {userId, senderIds} = row;
    // Only a sender is shown who has read. Telling all would cost a group of 100 10,000 frames a message.
    const isConcerned = (id: string) =>
      id === userId ||
      senderIds.length === SENDERS_SOUGHT ||
      senderIds.includes(id);
    change.send(
      members.get(row.conversationId)?.filter(isConcerned) ?? [],
      toReadUpdate(row),
    );
  }
  return results;
}
