import {
  type CalendarEvent,
  type EventInput,
  type Page,
  type RsvpAnswer,
  calendarEndpoints,
} from '@staffroom/protocol';
import {addDays, max, startOfDay} from 'date-fns';
import {dayKey, daysOf} from 'src/helpers/eventDays';

import {api, byCursor, call} from './api';
import type {AppDispatch, RootState} from './store';

const EVENTS_PER_PAGE = 100;

export type Span = {from: string; to: string};

/** Without a span, all that has not ended. */
export type EventFilter = Partial<Span> & {allShifts?: true};

/** My invitations from now on. Home, the agenda and the reminders share this one read. */
export const UPCOMING: EventFilter = {};

/** A month can hold thousands of shifts, so the rest of a day is skipped once it has been seen. */
async function readShiftDays({from, to}: Span, signal: AbortSignal) {
  const days = new Set<string>();
  for (let day = new Date(from); day < new Date(to);) {
    const {items, next} = (await call(calendarEndpoints.list, {
      query: {from: day.toISOString(), to},
    })(signal)) as Page<CalendarEvent>;
    for (const shift of items.filter(({type}) => type === 'shift'))
      daysOf(shift).forEach(each => days.add(dayKey(each)));
    const last = items.at(-1);
    if (!next || !last) break;
    day = addDays(startOfDay(max([day, last.startAt])), 1);
  }
  return [...days];
}

export const calendarApi = api.injectEndpoints({
  endpoints: build => ({
    events: build.infiniteQuery<
      Page<CalendarEvent>,
      EventFilter,
      string | null
    >({
      infiniteQueryOptions: byCursor,
      query: ({queryArg: {allShifts, ...span}, pageParam}) =>
        call(calendarEndpoints.list, {
          query: {
            ...span,
            invitedOnly: String(!allShifts),
            limit: EVENTS_PER_PAGE,
            cursor: pageParam ?? undefined,
          },
        }),
      providesTags: ['events'],
    }),
    /** Costly, so it has no tag and follows changes only while in view. */
    shiftDays: build.query<string[], Span>({
      query: span => signal => readShiftDays(span, signal),
    }),
    event: build.query<CalendarEvent, string>({
      query: id => call(calendarEndpoints.get, {params: {id}}),
      providesTags: ['events', 'rsvps'],
    }),
    createEvent: build.mutation<
      CalendarEvent,
      {input: EventInput; key: string}
    >({
      query: ({input, key}) =>
        call(calendarEndpoints.create, {body: input}, key),
      invalidatesTags: ['events'],
    }),
    changeEvent: build.mutation<
      CalendarEvent,
      {id: string; changes: Partial<EventInput>}
    >({
      query: ({id, changes}) =>
        call(calendarEndpoints.change, {params: {id}, body: changes}),
      invalidatesTags: ['events'],
    }),
    cancelEvent: build.mutation<CalendarEvent, string>({
      query: id => call(calendarEndpoints.cancel, {params: {id}}),
      invalidatesTags: ['events'],
    }),
    answerEvent: build.mutation<unknown, {eventId: string; answer: RsvpAnswer}>(
      {
        query: body => call(calendarEndpoints.answer, {body}),
        invalidatesTags: ['events'],
      },
    ),
  }),
});

export const eventsIn = (list?: {pages: Page<CalendarEvent>[]}) =>
  list?.pages.flatMap(page => page.items) ?? [];

const cachedFilters = (state: RootState) =>
  calendarApi.util.selectCachedArgsForQuery(state, 'events');

/** Applies a saved change at once, so that no old reminder outlives it if the network then drops. */
export const storeEvent =
  (event: CalendarEvent) =>
  (dispatch: AppDispatch, getState: () => RootState) => {
    for (const filter of cachedFilters(getState())) {
      dispatch(
        calendarApi.util.updateQueryData('events', filter, ({pages}) => {
          for (const {items} of pages) {
            const index = items.findIndex(({id}) => id === event.id);
            if (index >= 0)
              items.splice(index, 1, ...(event.cancelled ? [] : [event]));
          }
        }),
      );
    }
    dispatch(
      calendarApi.util.upsertQueryEntries([
        {endpointName: 'event', arg: event.id, value: event},
      ]),
    );
  };

/** The copy read last, so that an event seen only in a list opens at once, and offline. */
export function selectEvent(state: RootState, id: string) {
  let {data: newest, fulfilledTimeStamp: readAt = 0} =
    calendarApi.endpoints.event.select(id)(state);
  for (const filter of cachedFilters(state)) {
    const {data, fulfilledTimeStamp = 0} =
      calendarApi.endpoints.events.select(filter)(state);
    const copy =
      fulfilledTimeStamp > readAt &&
      eventsIn(data).find(event => event.id === id);
    if (copy) [newest, readAt] = [copy, fulfilledTimeStamp];
  }
  return newest;
}
