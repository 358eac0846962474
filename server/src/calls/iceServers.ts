import type {JoinedCall} from '@staffroom/protocol';
import {createHmac} from 'node:crypto';

import {HOUR, SECOND} from '../platform/clock';
import type {Config} from '../platform/config';

// Long enough to find a new route late in a call.
const CREDENTIAL_LIFE_MS = 2 * HOUR;

/** Credentials in the form that coturn's `use-auth-secret` checks. It also answers STUN. */
export function iceServersFor(
  {TURN_URL, TURN_SECRET}: Config,
  userId: string,
  now: number,
): JoinedCall['iceServers'] {
  if (!TURN_URL || !TURN_SECRET) return [];
  const username = `${Math.floor((now + CREDENTIAL_LIFE_MS) / SECOND)}:${userId}`;
  const credential = createHmac('sha1', TURN_SECRET)
    .update(username)
    .digest('base64');
  const stunUrls = TURN_URL.flatMap(
    url => /^turn:([^?]+)/.exec(url)?.[1] ?? [],
  ).map(host => `stun:${host}`);
  return [
    ...[...new Set(stunUrls)].map(url => ({urls: [url]})),
    {urls: TURN_URL, username, credential},
  ];
}
