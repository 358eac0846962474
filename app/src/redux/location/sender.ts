import {
  type SharingStatus,
  locationEndpoints,
  serverTimeSchema,
} from '@staffroom/protocol';
import {failureOf} from 'src/apis/ApiError';
import {apiClient} from 'src/apis/client';
import type {Fix} from 'src/device/location';

import {type Shift, isOnShift, pingOf} from './shift';
import type {ShiftKeeper} from './shiftKeeper';

const offsetFrom = (serverTime: string) => Date.parse(serverTime) - Date.now();

/** Tells the server, and notes what arrived. `signal` fires when the shift or the session ends. */
export function createSender(keeper: ShiftKeeper) {
  async function report(
    {userId}: Shift,
    status: SharingStatus,
    signal: AbortSignal,
  ) {
    // If the reply is lost, the server may have heard or not.
    await keeper.change(userId, () => ({reported: null}));
    const {serverTime} = await apiClient.request(
      locationEndpoints.setStatus,
      {body: {status}},
      {signal},
    );
    await keeper.change(userId, () => ({
      reported: {status, at: Date.now()},
      clockOffsetMs: offsetFrom(serverTime),
    }));
  }

  async function pingOnce(
    {userId, clockOffsetMs}: Shift,
    fix: Fix,
    signal: AbortSignal,
  ) {
    const body = pingOf(fix, clockOffsetMs);
    if (!body) return;
    await apiClient.request(locationEndpoints.ping, {body}, {signal});
    await keeper.change(userId, shift => ({
      clockOffsetMs,
      lastSentAt: Date.now(),
      lastPlace: isOnShift(shift) ? {lat: fix.lat, lng: fix.lng} : null,
    }));
  }

  const ping = (shift: Shift, fix: Fix, signal: AbortSignal) =>
    pingOnce(shift, fix, signal).catch((error: unknown) => {
      const {data} = serverTimeSchema.safeParse(failureOf(error).body);
      if (!data) throw error;
      const clockOffsetMs = offsetFrom(data.serverTime);
      return pingOnce({...shift, clockOffsetMs}, fix, signal);
    });

  return {report, ping};
}
