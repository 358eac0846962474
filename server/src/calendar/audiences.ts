import {type CalendarEvent, hasRole} from '@staffroom/protocol';

import type {Change} from '../platform/database/store';
import type {Caller} from '../platform/feature';

export type Viewer = Pick<Caller, 'id' | 'role'>;
type Guests = Pick<CalendarEvent, 'type' | 'inviteeIds' | 'createdBy'>;

const plannerOf = (userId: string) => `planned by ${userId}`;

/** Who sees an event: those invited, its organiser, and for a shift every manager. */
export function audiencesOf({type, inviteeIds, createdBy}: Guests) {
  if (inviteeIds === 'all') return ['everyone'];
  return [
    ...new Set([
      ...inviteeIds,
      ...(type === 'shift' ? ['managers', plannerOf(createdBy)] : [createdBy]),
    ]),
  ];
}

export function audiencesWith(viewer: Viewer, {invitedOnly = false} = {}) {
  const planning = hasRole(viewer, 'manager')
    ? 'managers'
    : plannerOf(viewer.id);
  return ['everyone', viewer.id, ...(invitedOnly ? [] : [planning])];
}

export const canSee = (viewer: Viewer, event: Guests) =>
  audiencesOf(event).some(audience => audiencesWith(viewer).includes(audience));

/** Has those who see any of these copies of an event read it again. */
export async function tellViewers(
  change: Change,
  topic: 'events' | 'rsvps',
  id: string,
  copies: Guests[],
) {
  const audiences = copies.flatMap(audiencesOf);
  if (audiences.includes('everyone'))
    return change.send('everyone', {type: 'changed', topic, id});
  const managers = audiences.includes('managers')
    ? await change.db
        .selectFrom('users')
        .select('id')
        .where('active', '=', 1)
        .where('role', 'in', ['manager', 'superAdmin'])
        .execute()
    : [];
  const viewerIds = new Set([
    ...audiences,
    ...copies.map(copy => copy.createdBy),
    ...managers.map(user => user.id),
  ]);
  change.send([...viewerIds], {type: 'changed', topic, id});
}
