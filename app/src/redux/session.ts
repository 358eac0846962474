import type {Session} from '@staffroom/protocol';
import {apiClient} from 'src/apis/client';

import {signedIn, signedOut} from './authSlice';
import {calls} from './calls';
import type {AppDispatch} from './store';

export const signIn = (session: Session) => async (dispatch: AppDispatch) => {
  void apiClient.finishSignOuts();
  await apiClient.startSession(session);
  dispatch(signedIn(session.user));
};

/** Wipes this device at once, and tells the server if it can be reached. */
export const signOut = () => async (dispatch: AppDispatch) => {
  calls().beforeSignOut();
  const farewell = apiClient.endSession();
  dispatch(signedOut());
  await farewell;
};
