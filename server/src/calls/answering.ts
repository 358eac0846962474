import {getMembership} from '../chat/membership';
import type {Change} from '../platform/database/store';
import {Refusal} from '../platform/refusal';
import {currentCalls, getSeat} from './calls';
import {setSeat, settleCall} from './progress';

export async function answerCall(
  change: Change,
  callId: string,
  userId: string,
  peerId: string,
) {
  const {db, now} = change;
  const {call, seat} = await getSeat(db, callId, userId);
  if (seat.state === 'joined' && seat.peerId === peerId) return call;
  if (seat.state === 'joined')
    throw new Refusal('conflict', 'You answered on another device', {call});
  const isRinging = (await currentCalls(db, userId, now)).some(
    ({id}) => id === callId,
  );
  if (!isRinging)
    throw new Refusal('conflict', 'This call is no longer ringing', {call});
  await getMembership(db, call.conversationId, userId);

  await setSeat(change, {callId, userId}, 'joined', peerId);
  return settleCall(change, callId);
}

/** Declining on one phone does not end the call that was just answered on another. */
export async function hangUp(
  change: Change,
  callId: string,
  userId: string,
  peerId: string | undefined,
) {
  const {call, seat} = await getSeat(change.db, callId, userId);
  const isLeaving = seat.state === 'joined' && seat.peerId === (peerId ?? null);
  if (!isLeaving && seat.state !== 'ringing') return call;
  await setSeat(change, {callId, userId}, isLeaving ? 'left' : 'declined');
  return settleCall(change, callId);
}
