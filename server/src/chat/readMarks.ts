import type {ServerFrame} from '@staffroom/protocol';
import {sql} from 'kysely';

import {isoTime} from '../platform/clock';
import type {Change} from '../platform/database/store';
import {notFound} from '../platform/refusal';
import {conversationsOfMessages, memberIdsOf} from './membership';
import type {MemberRow} from './tables';

export interface ReadMark {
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

async function advance(change: Change, marks: ReadMark[]) {
  if (marks.length === 0) return [];
  const values = marks.map(
    mark =>
      sql`(${mark.conversationId}, ${mark.userId}, cast(${Number(mark.lastReadMessageId)} as bigint), cast(${change.nextVersion()} as bigint))`,
  );
  const {rows} = await sql<MarkColumns>`
    with "marks" ("chat", "reader", "message", "markVersion") as (values ${sql.join(values)})
    update "members" set "lastReadId" = "message", "readVersion" = "markVersion", "readAt" = ${change.now}
    from "marks"
    where "conversationId" = "chat" and "userId" = "reader" and "lastReadId" < "message"
    returning "conversationId", "userId", "lastReadId", "readAt"`.execute(
    change.db,
  );
  return rows;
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
    change.send(members.get(row.conversationId) ?? [], toReadUpdate(row));
  }
  return results;
}
