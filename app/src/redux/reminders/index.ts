import {shallowEqual} from 'react-redux';
import {reminderScheduler} from 'src/device/reminderScheduler';
import {createTurns} from 'src/socket/storage';

import {selectIsAlertOn} from '../alerts/settings';
import {UPCOMING, calendarApi, eventsIn} from '../calendarApi';
import type {AppStore, RootState} from '../store';
import {type Reminder, planReminders} from './plan';
import {raiseOnce} from './raise';

const selectUpcoming = calendarApi.endpoints.events.select(UPCOMING);

function sourcesOf(state: RootState) {
  const {data, fulfilledTimeStamp} = selectUpcoming(state);
  return {
    userId: state.auth.user?.id,
    isOn: selectIsAlertOn(state, 'calendar'),
    list: data,
    // A read that changed nothing still retries what the system refused, and refills the nearest.
    readAt: fulfilledTimeStamp,
  };
}

/** Keeps the device's reminders equal to the invitations of whoever is signed in. It needs no screen. */
export function startReminders(store: AppStore) {
  const inTurn = createTurns();
  let sources: ReturnType<typeof sourcesOf> | undefined;
  let wanted = new Map<string, Reminder>();

  async function rebuild() {
    const {userId, isOn, list} = sourcesOf(store.getState());
    const planned =
      userId && isOn ? planReminders(eventsIn(list), userId, Date.now()) : [];
    wanted = new Map(planned.map(each => [each.alert.key, each]));

    const pending = await reminderScheduler.pending();
    for (const alert of pending) {
      // With no list to go by, as on an offline start without a cache, one's own stay.
      const isStale =
        alert.userId !== userId || !isOn || (list && !wanted.has(alert.key));
      if (isStale) await reminderScheduler.cancel(alert.key);
    }
    for (const reminder of planned) {
      const {key, title, body} = reminder.alert;
      const isSet = pending.some(
        alert =>
          alert.key === key &&
          alert.userId === userId &&
          alert.title === title &&
          alert.body === body,
      );
      // One whose time has passed has been shown already.
      if (isSet || reminder.at <= Date.now()) continue;
      await reminderScheduler.schedule(reminder.alert, reminder.at, () => {
        raiseOnce(reminder, () => wanted.has(key)).catch(() => undefined);
      });
    }
  }

  function followStore() {
    const before = sources;
    sources = sourcesOf(store.getState());
    if (shallowEqual(before, sources)) return;
    inTurn(rebuild).catch(() => undefined);
    if (sources.userId && sources.userId !== before?.userId) {
      // The subscription has it read at each change, reconnection and return to the front, until sign-out.
      void store.dispatch(
        calendarApi.endpoints.events.initiate(UPCOMING, {forceRefetch: true}),
      );
    }
  }

  store.subscribe(followStore);
  followStore();
}
