import AsyncStorage from '@react-native-async-storage/async-storage';
import {incomingCallSchema} from '@staffroom/protocol';
import {apiClient} from 'src/apis/client';
import {type ApplePush, applePush} from 'src/device/applePush';
import {watchForeground} from 'src/device/foreground';
import {standby} from 'src/device/standby';
import {scheduleWithTimeout} from 'src/socket/platformPorts';
import {z} from 'zod';

import {createRelayLink} from '../alerts/relayLink';
import {selectUser} from '../authSlice';
import {live} from '../live';
import type {AppStore} from '../store';
import {followSystemCalls} from './systemCalls';

const voipPushSchema = z.object({
  body: incomingCallSchema.extend({userId: z.string()}),
});

function standByWhileSignedIn(store: AppStore) {
  const follow = () =>
    selectUser(store.getState()) ? standby.start() : standby.stop();
  // Coming to the front changes the store too, so a start that had to wait is made then.
  store.subscribe(follow);
  follow();
}

function linkToApple(
  store: AppStore,
  apple: ApplePush,
  {adopt}: ReturnType<typeof followSystemCalls>,
) {
  const relay = createRelayLink(store, apple, {
    api: apiClient,
    storage: AsyncStorage,
    schedule: scheduleWithTimeout,
  });
  // The company may have switched its relay on or off meanwhile.
  watchForeground(isInFront => isInFront && void relay.register());
  apple.listenForCalls({
    onToken: relay.setVoipToken,
    onPush(payload) {
      const invite = voipPushSchema.safeParse(payload).data?.body;
      if (!invite) return;
      const isMine = invite.userId === selectUser(store.getState())?.id;
      // A suspended app's socket is dead, and the call will need it.
      live().wake();
      void adopt(invite.callId, isMine ? invite : null);
    },
  });
  return relay;
}

/** Lets the phone ring and alert with no screen open. On an iPhone it gives the link to the relay. */
export function startClosedApp(store: AppStore) {
  standByWhileSignedIn(store);
  const systemCalls = followSystemCalls(store);
  return applePush ? linkToApple(store, applePush, systemCalls) : undefined;
}
