import {createHash} from 'node:crypto';

import {DAY, HOUR} from './clock';
import type {Change, Store} from './database/store';
import type {Job} from './jobs';
import {Refusal} from './refusal';

const KEPT_MS = 30 * DAY;

interface KeyedRequest {
  userId: string;
  key: string | undefined;
  request: unknown;
}

/** Acts on the first request with a key, and gives each repeat of it the first one's reply. */
export async function once<Reply>(
  {db, now}: Change,
  {userId, key, request}: KeyedRequest,
  act: () => Promise<Reply>,
): Promise<Reply> {
  if (key === undefined) return act();
  const requestHash = createHash('sha256')
    .update(JSON.stringify(request))
    .digest('base64url');
  const first = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'reply'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (first?.requestHash === requestHash)
    return JSON.parse(first.reply) as Reply;
  if (first)
    throw new Refusal(
      'conflict',
      'This key was already used for a different request',
    );

  const reply = await act();
  await db
    .insertInto('idempotencyKeys')
    .values({
      userId,
      key,
      requestHash,
      reply: JSON.stringify(reply ?? null),
      at: now,
    })
    .execute();
  return reply;
}

export const forgetOldKeys = (store: Store): Job => ({
  name: 'forget old idempotency keys',
  everyMs: HOUR,
  run: () =>
    store.write(({db, now}) =>
      db
        .deleteFrom('idempotencyKeys')
        .where('at', '<', now - KEPT_MS)
        .execute(),
    ),
});
