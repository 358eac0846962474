import type {ParsedInputOf, userEndpoints} from '@staffroom/protocol';

import type {Change} from '../platform/database/store';
import {flag} from '../platform/database/tables';
import {Refusal} from '../platform/refusal';
import type {UserRow} from './tables';
import {saveUser, superAdminIds} from './users';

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

  if ((await superAdminIds(change.db)).length === 0) {
    throw new Refusal(
      'refused',
      'This is the last super admin. Make someone else one first',
    );
  }

  return user;
}
