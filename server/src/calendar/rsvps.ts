import {type RsvpAnswer, rsvpProblem} from '@staffroom/protocol';

import {isoTime} from '../platform/clock';
import type {Change} from '../platform/database/store';
import {Refusal} from '../platform/refusal';
import {type Viewer, tellViewers} from './audiences';
import {getEvent} from './readEvents';

export async function answerInvitation(
  change: Change,
  guest: Viewer,
  {eventId, answer}: {eventId: string; answer: RsvpAnswer},
) {
  const {db, now} = change;
  const event = await getEvent(db, guest, eventId);
  const problem = rsvpProblem(event, guest.id, now);
  if (problem) throw new Refusal('refused', problem);

  const row = {eventId, userId: guest.id, answer, at: now};
  await db
    .insertInto('rsvps')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['eventId', 'userId']).doUpdateSet(row),
    )
    .execute();
  change.send([guest.id], {type: 'changed', topic: 'events', id: eventId});
  await tellViewers(change, 'rsvps', eventId, [event]);
  return {...row, at: isoTime(now)};
}
