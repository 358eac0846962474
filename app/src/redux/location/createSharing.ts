import {CHECK_EVERY_MS, type Fix} from 'src/device/location';
import {locator} from 'src/device/locator';
import {createTurns} from 'src/socket/storage';

import type {AppStore} from '../store';
import {accessRead, selectSharingStatus, selectShift} from './locationSlice';
import {createSender} from './sender';
import {
  hasPassed,
  isOnShift,
  isOverlong,
  isPingDue,
  isReportDue,
} from './shift';
import {keepShift, selectSharerId} from './shiftKeeper';

export const RUN_OUT_NOTICE = 'Your shift ended after 12 hours';

/** A little short of a check, so that the very next one is not turned away. */
const RETRY_AFTER_MS = CHECK_EVERY_MS - 5_000;

const ignore = () => undefined;

/** Keeps the locator and the server in step with the shift of whoever is signed in. */
export function createSharing(store: AppStore) {
  const keeper = keepShift(store);
  const sender = createSender(keeper);
  // Apart, so that ending a shift never waits for a slow network.
  const onDevice = createTurns();
  const onNetwork = createTurns();
  let sharerId = selectSharerId(store.getState());
  let requests = new AbortController();
  let failedAt: number | null = null;
  let newestFix: Fix | undefined;

  function dropRequests() {
    requests.abort();
    requests = new AbortController();
    newestFix = undefined;
    failedAt = null;
  }

  async function endShift(userId: string, hasRunOut: boolean) {
    await keeper.change(userId, () => ({
      startedAt: null,
      lastPlace: null,
      hasRunOut,
    }));
    dropRequests();
  }

  async function alignDevice() {
    const userId = sharerId;
    if (!userId) return locator.stop();
    const access = await locator.access();
    store.dispatch(accessRead(access));
    const shift = await keeper.read(userId);
    if (!isOnShift(shift)) return locator.stop();
    if (isOverlong(shift)) {
      await endShift(userId, true);
      await locator.stop();
      await locator.announce(
        RUN_OUT_NOTICE,
        'Your location is no longer shared.',
      );
    } else if (access === 'granted') {
      await locator.start();
    }
  }

  async function tellServer() {
    const userId = sharerId;
    const {signal} = requests;
    if (!userId || !hasPassed(RETRY_AFTER_MS, failedAt)) return;
    const status = () => selectSharingStatus(store.getState());
    try {
      const before = await keeper.read(userId);
      if (before && isReportDue(before, status()))
        await sender.report(before, status(), signal);

      const shift = await keeper.read(userId);
      const fix = newestFix;
      newestFix = undefined;
      if (!shift || status() !== 'sharing' || isOverlong(shift)) return;
      if (fix && isPingDue(shift, fix)) await sender.ping(shift, fix, signal);
    } catch {
      if (!signal.aborted) failedAt = Date.now();
    }
  }

  /** Whatever fails here is still due at the next check. */
  async function align() {
    await onDevice(alignDevice).catch(ignore);
    await onNetwork(tellServer);
  }

  async function check() {
    await align();
    const shift = selectShift(store.getState());
    const isSharing = selectSharingStatus(store.getState()) === 'sharing';
    if (shift && isSharing && isPingDue(shift))
      await locator.requestFix().catch(ignore);
  }

  function checkNow() {
    failedAt = null;
    void check();
  }

  store.subscribe(() => {
    const userId = selectSharerId(store.getState());
    if (userId === sharerId) return;
    sharerId = userId;
    dropRequests();
    keeper.forget().catch(ignore);
    void check();
  });

  locator.onFix(async fix => {
    // An iPhone gives a fix each second, and nearly all of them end here.
    const shift = selectShift(store.getState());
    if (isOnShift(shift) && !isOverlong(shift)) {
      if (!isPingDue(shift, fix) || !hasPassed(RETRY_AFTER_MS, failedAt))
        return;
    }
    newestFix = fix;
    await align();
  });

  return {
    check,
    checkNow,
    /** Resolves once the choice is stored. The server hears when it can. */
    async setOnShift(isOn: boolean) {
      if (!sharerId) return;
      if (isOn) {
        dropRequests();
        await keeper.change(sharerId, ({startedAt}) => ({
          startedAt: startedAt ?? Date.now(),
          hasRunOut: false,
        }));
      } else {
        await endShift(sharerId, false);
      }
      checkNow();
    },
  };
}
