import type {Change} from '../platform/database/store';
import {type Db, flag} from '../platform/database/tables';
import {notFound} from '../platform/refusal';

export async function getMembership(
  db: Db,
  conversationId: string,
  userId: string,
) {
  const member = await db
    .selectFrom('members')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!member) throw notFound('chat');
  return member;
}

/** The members' ids for each of these conversations, in one query. */
export async function memberIdsOf(db: Db, conversationIds: string[]) {
  const rows = await db
    .selectFrom('members')
    .select(eb => [
      'conversationId',
      eb.fn.agg<string>('string_agg', ['userId', eb.val(' ')]).as('userIds'),
    ])
    .where('conversationId', 'in', [...new Set(conversationIds)])
    .groupBy('conversationId')
    .execute();
  return new Map(rows.map(row => [row.conversationId, row.userIds.split(' ')]));
}

/** Every message that a user may see: those of their conversations, from when they joined. */
export const messagesVisibleTo = (db: Db, userId: string) =>
  db
    .selectFrom('members')
    .innerJoin('messages', 'messages.conversationId', 'members.conversationId')
    .where('members.userId', '=', userId)
    .whereRef('messages.id', '>', 'members.joinedAfterId');

export async function join(
  change: Change,
  conversationId: string,
  userIds: string[],
  adminId?: string,
) {
  const version = change.nextVersion();
  await change.db
    .insertInto('members')
    .values(
      userIds.map(userId => ({
        conversationId,
        userId,
        isAdmin: flag(userId === adminId),
        muted: 0 as const,
        joinedAt: change.now,
        joinedAfterId: version,
        lastReadId: version,
        version,
      })),
    )
    .execute();
  change.send(userIds, {type: 'sync'});
}
