import {
  type AlertCategory,
  type AlertSettings,
  alertEndpoints,
} from '@staffroom/protocol';

import {api, call} from '../api';
import {selectUser} from '../authSlice';
import type {AppStore, RootState} from '../store';

export const alertSettingsApi = api.injectEndpoints({
  endpoints: build => ({
    alertSettings: build.query<AlertSettings, void>({
      query: () => call(alertEndpoints.settings, {}),
      providesTags: ['alertSettings'],
    }),
    changeAlertSettings: build.mutation<AlertSettings, Partial<AlertSettings>>({
      query: body => call(alertEndpoints.changeSettings, {body}),
      // A failure may be a lost reply, so the server is asked either way.
      invalidatesTags: ['alertSettings'],
      async onQueryStarted(wanted, {dispatch, queryFulfilled}) {
        const shown = dispatch(
          alertSettingsApi.util.updateQueryData(
            'alertSettings',
            undefined,
            settings => void Object.assign(settings, wanted),
          ),
        );
        await queryFulfilled.catch(shown.undo);
      },
    }),
  }),
});

const {alertSettings} = alertSettingsApi.endpoints;
const selectSettings = alertSettings.select();

/** On until the server has said otherwise: an unwanted alert does less harm than a missed one. */
export const selectIsAlertOn = (state: RootState, category: AlertCategory) =>
  selectSettings(state).data?.[category] ?? true;

/** Keeps the settings fresh for whoever is signed in, since alerts come with no screen open. */
export function followAlertSettings(store: AppStore) {
  let userId: string | undefined;
  function followUser() {
    const leaverId = userId;
    userId = selectUser(store.getState())?.id;
    // Signing out resets the API, which ends the subscription.
    if (userId && userId !== leaverId)
      void store.dispatch(
        alertSettings.initiate(undefined, {forceRefetch: true}),
      );
  }
  store.subscribe(followUser);
  followUser();
}
