import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';
import {apiClient} from 'src/apis/client';

import {api} from './api';
import {ownRecordChanged, sessionExpired, signedOut} from './authSlice';
import {selectPeopleById} from './live/peopleSlice';
import type {rootReducer} from './rootReducer';

type State = ReturnType<typeof rootReducer>;

export const sessionListener = createListenerMiddleware<State>();

sessionListener.startListening({
  matcher: isAnyOf(signedOut, sessionExpired),
  effect(_, {dispatch}) {
    dispatch(api.util.resetApiState());
  },
});

sessionListener.startListening({
  matcher: isAnyOf(api.internalActions.onOnline, api.internalActions.onFocus),
  effect: () => apiClient.finishSignOuts(),
});

const selectOwnRecord = (state: State) =>
  state.auth.user && selectPeopleById(state)[state.auth.user.id];

// A change of one's own name or role arrives like any colleague's.
sessionListener.startListening({
  predicate: (_, state, before) =>
    selectPeopleById(state) !== selectPeopleById(before) &&
    selectOwnRecord(state) !== selectOwnRecord(before),
  effect(_, store) {
    const user = selectOwnRecord(store.getState());
    if (user) store.dispatch(ownRecordChanged(user));
  },
});
