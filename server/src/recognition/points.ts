import type {AwardInput, PointAward} from '@staffroom/protocol';

import {getActiveUsers} from '../accounts/users';
import {notify} from '../notifications/notify';
import {isoTime} from '../platform/clock';
import {encodeSortKey, numberBelow, toPage} from '../platform/database/paging';
import type {Change} from '../platform/database/store';
import type {Db} from '../platform/database/tables';
import type {Caller} from '../platform/feature';
import {Refusal} from '../platform/refusal';
import {monthAt} from './months';
import type {PointAwardRow} from './tables';

const toAward = (row: PointAwardRow): PointAward => ({
  ...row,
  id: String(row.id),
  at: isoTime(row.at),
});

export async function awardPoints(
  change: Change,
  giver: Pick<Caller, 'id' | 'displayName'>,
  input: AwardInput,
  timeZone: string,
) {
  const {db, now} = change;
  const {toUserId: userId, points, reason} = input;
  if (userId === giver.id)
    throw new Refusal('refused', 'You cannot award points to yourself', {
      field: 'toUserId',
    });
  await getActiveUsers(db, [userId], 'toUserId');

  const row = {
    ...input,
    id: change.nextVersion(),
    fromUserId: giver.id,
    at: now,
  };
  await db.insertInto('pointAwards').values(row).execute();
  await db
    .insertInto('scores')
    .values(
      ['all', monthAt(now, timeZone)].map(period => ({
        period,
        userId,
        points,
        lastAwardId: row.id,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['period', 'userId']).doUpdateSet(eb => ({
        points: eb('scores.points', '+', points),
        lastAwardId: row.id,
      })),
    )
    .execute();

  const award = toAward(row);
  const title = `${giver.displayName} gave you ${points} ${points === 1 ? 'point' : 'points'}`;
  change.send('everyone', {type: 'changed', topic: 'recognition'});
  await notify(change, [userId], {
    category: 'recognition',
    title,
    body: reason,
    target: {kind: 'recognition', id: award.id},
  });
  return award;
}

export async function listAwardsTo(
  db: Db,
  userId: string,
  {cursor, limit}: {cursor?: string; limit: number},
) {
  const rows = await db
    .selectFrom('pointAwards')
    .selectAll()
    .where('toUserId', '=', userId)
    .where('id', '<', numberBelow(cursor))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toAward, row => encodeSortKey(row.id));
}
