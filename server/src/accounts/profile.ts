import type {ParsedInputOf, userEndpoints} from '@staffroom/protocol';

import {replacePhoto} from '../media/attachments';
import type {Change} from '../platform/database/store';
import {getUser, saveUser} from './users';

export async function changeProfile(
  change: Change,
  userId: string,
  wanted: ParsedInputOf<typeof userEndpoints.changeMe>['body'],
) {
  const before = await getUser(change.db, userId);
  const photoKey = await replacePhoto(
    change,
    userId,
    {from: before.photoKey, to: wanted.photoKey},
    {kind: 'profile', recordId: userId, field: 'photoKey'},
  );
  return saveUser(change, {
    ...before,
    photoKey,
    displayName: wanted.displayName ?? before.displayName,
  });
}
