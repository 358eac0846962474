import type {ParsedInputOf, authEndpoints} from '@staffroom/protocol';

import type {Db} from '../platform/database/tables';
import type {Platform} from '../platform/feature';
import {Refusal} from '../platform/refusal';
import {invite} from './invitations';
import type {Sessions} from './sessions';
import {keyedDigest} from './tokens';

const SUPER_ADMIN = {role: 'superAdmin', isFieldStaff: false} as const;

const setUpToken = (secret: string) => keyedDigest(secret, 'set-up');

const hasStaff = async (db: Db) =>
  (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;

/** Gives an empty database its super admin, or returns the token with which someone may become it. */
export const prepareFirstAdmin = ({store, config, secret}: Platform) =>
  store.write(async change => {
    if (await hasStaff(change.db)) return undefined;
    if (!config.ADMIN_EMAIL) return setUpToken(secret);
    await invite(change, {email: config.ADMIN_EMAIL, ...SUPER_ADMIN});
    return undefined;
  });

export function claimFirstAdmin(
  {store, secret}: Platform,
  sessions: Sessions,
  {token, ...person}: ParsedInputOf<typeof authEndpoints.setUp>['body'],
) {
  // Digests are compared, so that the time taken tells nothing of the token.
  if (keyedDigest(secret, token) !== keyedDigest(secret, setUpToken(secret))) {
    throw new Refusal(
      'refused',
      'This set-up link is not right. Copy all of it from the server',
    );
  }
  return store.write(async change => {
    if (await hasStaff(change.db)) {
      throw new Refusal(
        'refused',
        'This set-up link has been used. Sign in instead',
      );
    }
    return sessions.start(
      change,
      await invite(change, {...person, ...SUPER_ADMIN}),
    );
  });
}
