import type {ParsedInputOf, userEndpoints} from '@staffroom/protocol';

import type {Change} from '../platform/database/store';
import {flag} from '../platform/database/tables';
import {Refusal} from '../platform/refusal';
import type {UserRow} from './tables';
import {saveUser} from './users';

export async function changeUser(
  change: Change,
  before: UserRow,
  wanted: ParsedInputOf<typeof userEndpoints.change>['body'],
) {
  const user = await saveUser(change, {
    ...before,
    displayName: wanted.displayName ?? before.displayName,
    role: wanted.role ?? before.role,
    isFieldStaff: flag(wanted.isFieldStaff ?? before.isFieldStaff === 1),
    active: flag(wanted.active ?? before.active === 1),
  });

  const superAdmin = await change.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'superAdmin')
    .where('active', '=', 1)
    .limit(1)
    .executeTakeFirst();
  if (!superAdmin) {
    throw new Refusal(
      'refused',
      'This is the last super admin. Make someone else one first',
    );
  }

  return user;
}
