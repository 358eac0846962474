import {shorten} from '../notifications/notify';
import type {Change} from '../platform/database/store';
import type {PushRow} from './tables';

const PUSHES_PER_REQUEST = 100;

export const idsOf = (pushes: PushRow[]) => [
  '',
  ...pushes.map(push => push.id),
];

/** The pushes that are due, each with its message if that still waits for its receiver to read it. */
const duePushes = ({db, now}: Change) =>
  db
    .selectFrom('pushes')
    .innerJoin('pushTokens', 'pushTokens.token', 'pushes.token')
    .leftJoin('messages', join =>
      join.onRef('messages.id', '=', 'messageId').on('deletedAt', 'is', null),
    )
    .leftJoin('members as reader', join =>
      join
        .onRef('reader.conversationId', '=', 'messages.conversationId')
        .onRef('reader.userId', '=', 'pushTokens.userId')
        .onRef('reader.lastReadId', '<', 'messages.id'),
    )
    .selectAll('pushes')
    .select(['messages.text', 'reader.userId as readerId'])
    .where('tryAt', '<=', now)
    // A ring expires soonest, so it goes first.
    .orderBy('expiresAt')
    .limit(PUSHES_PER_REQUEST)
    .execute();

/** Holds pushes until `tryAt`, so that no other node sends them meanwhile and a crash only delays them. */
export async function claim(change: Change, tryAt: number) {
  const {db, now} = change;
  await db
    .deleteFrom('pushes')
    .where('tryAt', '<=', now)
    .where('expiresAt', '<=', now)
    .execute();

  const due = await duePushes(change);
  const stale = due.filter(
    push => push.messageId !== null && push.readerId === null,
  );
  const pushes = due.filter(push => !stale.includes(push));
  await db.deleteFrom('pushes').where('id', 'in', idsOf(stale)).execute();
  await db
    .updateTable('pushes')
    .set({tryAt})
    .where('id', 'in', idsOf(pushes))
    .execute();
  return pushes;
}

export type ClaimedPush = Awaited<ReturnType<typeof claim>>[number];

/** Only with previews on does a message's push lack wording of its own, and so take the text. */
export const contentOf = ({content, messageId, text}: ClaimedPush) => ({
  ...(messageId !== null && {message: shorten(text ?? 'Photo')}),
  ...(JSON.parse(content) as object),
});
