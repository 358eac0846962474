import {NOT_AUTHORISED_MESSAGE} from '@staffroom/protocol';
import {persistStore} from 'redux-persist';
import {bindApiClient} from 'src/apis/client';
import {watchForeground} from 'src/device/foreground';
import {watchNetwork} from 'src/device/network';
import {fixedServerUrl} from 'src/device/serverUrl';

import {startAlerts} from './alerts';
import {api} from './api';
import {
  selectServerUrl,
  selectUser,
  sessionExpired,
  signedOut,
  started,
} from './authSlice';
import {startCalls} from './calls';
import {startClosedApp} from './closedApp';
import {startLive} from './live';
import {startSharing} from './location';
import {wipePhotosOnLeaving} from './photoWipe';
import {startReminders} from './reminders';
import {createStore} from './store';
import {sendTaskWork} from './taskWork/sendTaskWork';
import {shareUnsentWork} from './unsentWorkInTabs';

/** The app's store, joined to storage, the server and the device. It needs no screen. */
export function startStore() {
  const store = createStore();
  const {dispatch} = store;

  wipePhotosOnLeaving();
  bindApiClient({
    serverUrl: () => selectServerUrl(store.getState()) ?? '',
    onSignedOut(reason) {
      if (!selectUser(store.getState())) return;
      dispatch(
        reason === 'expired'
          ? sessionExpired()
          : signedOut(NOT_AUTHORISED_MESSAGE),
      );
    },
  });

  const {onOnline, onOffline, onFocus, onFocusLost} = api.internalActions;
  watchNetwork(isConnected => dispatch(isConnected ? onOnline() : onOffline()));
  watchForeground(isInFront => dispatch(isInFront ? onFocus() : onFocusLost()));

  persistStore(store, null, () => {
    dispatch(started(fixedServerUrl));
    startLive(store);
    startCalls(store);
    shareUnsentWork(store);
    sendTaskWork(store);
    const relay = startClosedApp(store);
    startAlerts(store, relay);
    startSharing(store);
    startReminders(store);
  });
  return store;
}
