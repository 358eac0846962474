import {toPage} from '../platform/database/paging';
import type {Db} from '../platform/database/tables';
import {getMembership} from './membership';
import {toMessage} from './messages';

export async function readHistory(
  db: Db,
  viewerId: string,
  conversationId: string,
  {cursor, limit}: {cursor?: string; limit: number},
) {
  const {joinedAfterId} = await getMembership(db, conversationId, viewerId);
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('id', '>', joinedAfterId)
    .where('id', '<', Number(cursor ?? Number.MAX_SAFE_INTEGER))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toMessage, row => String(row.id));
}
