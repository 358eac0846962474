import {getActiveUsers} from '../accounts/users';
import type {Change} from '../platform/database/store';
import {newId} from '../platform/newId';
import {Refusal, invalidField} from '../platform/refusal';
import {writeLine} from './lines';
import {join} from './membership';

/** Returns the conversation's id. Two people have one direct chat, whoever starts it. */
export async function startConversation(
  change: Change,
  creatorId: string,
  {memberIds, name}: {memberIds: string[]; name?: string},
) {
  const {db} = change;
  const everyone = [...new Set([creatorId, ...memberIds])];
  if (everyone.length === 1) {
    throw new Refusal('refused', 'Choose a colleague other than yourself', {
      field: 'memberIds',
    });
  }
  const directPair =
    everyone.length === 2 ? everyone.toSorted().join(' ') : null;
  if (directPair) {
    const existing = await db
      .selectFrom('conversations')
      .select('id')
      .where('directPair', '=', directPair)
      .executeTakeFirst();
    if (existing) return existing.id;
  } else if (!name) {
    throw invalidField('name', 'Group name is required');
  }

  await getActiveUsers(db, everyone, 'memberIds');
  const id = newId();
  await db
    .insertInto('conversations')
    .values({
      id,
      name: directPair ? null : name,
      directPair,
      createdBy: creatorId,
    })
    .execute();
  await join(change, id, everyone, directPair ? undefined : creatorId);
  if (!directPair && name)
    await writeLine(change, id, creatorId, {kind: 'created', name});
  return id;
}
