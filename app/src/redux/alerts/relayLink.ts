import {deviceEndpoints} from '@staffroom/protocol';
import type {ApplePush} from 'src/device/applePush';
import type {Ports} from 'src/socket/ports';
import {createTurns} from 'src/socket/storage';
import {backoffMs, createAlarm} from 'src/socket/timing';

import type {LiveStore} from '../live/createLive';
import {alertsKey} from './ledger';

/** Keeps the server told of an iPhone's tokens, for whoever is signed in. */
export function createRelayLink(
  store: LiveStore,
  apple: ApplePush,
  {api, storage, schedule}: Pick<Ports, 'api' | 'storage' | 'schedule'>,
) {
  const nextTry = createAlarm(schedule);
  const inTurn = createTurns();
  let userId: string | undefined;
  let pushToken: string | undefined;
  let voipToken: string | undefined;
  let failures = 0;

  async function send() {
    const owner = userId;
    if (!owner) return;
    const body = {platform: 'ios' as const, pushToken, voipToken};
    await api.request(deviceEndpoints.register, {body});
    if (!body.pushToken) return;
    const {pushRelay} = await api.request(deviceEndpoints.services, {});
    // Stored, because the next launch catches up before it could ask.
    if (owner === userId)
      await storage.setItem(alertsKey(owner, 'relayed'), String(pushRelay));
  }

  function tryLater() {
    if (userId) nextTry.set(backoffMs(failures++), () => void register());
  }

  /** Gives the device's token, if Apple has. What fails is tried again. */
  async function register() {
    if (!userId) return undefined;
    nextTry.clear();
    try {
      pushToken = await apple.deviceToken();
      await inTurn(send);
      failures = 0;
    } catch {
      tryLater();
    }
    return pushToken;
  }

  function followUser() {
    const leaverId = userId;
    userId = store.getState().auth.user?.id;
    if (userId === leaverId) return;
    if (userId) void register();
    else apple.stopAlerts().catch(() => undefined);
  }

  store.subscribe(followUser);
  followUser();

  return {
    register,
    setVoipToken: (token: string) => {
      if (token === voipToken) return;
      voipToken = token;
      inTurn(send).catch(tryLater);
    },
    isRelayed: async (owner: string) =>
      (await storage.getItem(alertsKey(owner, 'relayed'))) === 'true',
  };
}

export type RelayLink = ReturnType<typeof createRelayLink>;
