import {skipToken} from '@reduxjs/toolkit/query';
import type {EventType} from '@staffroom/protocol';
import {endOfMonth, startOfDay, startOfMonth} from 'date-fns';
import {useEffect, useMemo} from 'react';
import {dayKey, daysOf, isOnDay, spanOfDays} from 'src/helpers/eventDays';
import {useFollowTopic} from 'src/hooks/requests/useFollowTopic';
import {UPCOMING, calendarApi, eventsIn} from 'src/redux/calendarApi';

/** The marks of `day`'s month, and the events of `day`. Others' shifts are read a day at a time. */
export function useMonth(day: Date, allShifts: boolean, now: number) {
  const month = spanOfDays(startOfMonth(day), endOfMonth(day));
  const mine = calendarApi.useEventsInfiniteQuery(month);
  const all = calendarApi.useEventsInfiniteQuery(
    allShifts ? {...spanOfDays(day), allShifts} : skipToken,
  );
  const shifts = calendarApi.useShiftDaysQuery(allShifts ? month : skipToken);
  useFollowTopic('events', shifts, allShifts);
  const shiftDays = shifts.currentData;

  const {hasNextPage, isFetching, isError, fetchNextPage} = mine;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  // What is coming is always kept, so a month that was never opened still shows offline.
  const upcoming = calendarApi.endpoints.events.useInfiniteQueryState(UPCOMING);
  const ownList = mine.currentData ?? upcoming.currentData;
  const isOwnKnown = mine.currentData
    ? !hasNextPage
    : !!ownList && !upcoming.hasNextPage && day >= startOfDay(now);

  const marks = useMemo(() => {
    const types = new Map<string, Set<EventType>>();
    const mark = (key: string, type: EventType) =>
      types.set(key, (types.get(key) ?? new Set<EventType>()).add(type));
    for (const event of eventsIn(ownList))
      daysOf(event).forEach(each => mark(dayKey(each), event.type));
    if (allShifts) shiftDays?.forEach(key => mark(key, 'shift'));
    return types;
  }, [ownList, shiftDays, allShifts]);

  const list = allShifts ? all.currentData : ownList;
  const rows = useMemo(
    () =>
      eventsIn(list)
        .filter(event => isOnDay(event, day))
        .map(event => ({day, event})),
    [list, day],
  );

  return {
    marks,
    rows,
    query: allShifts ? all : mine,
    isKnown: allShifts ? !!list : isOwnKnown,
  };
}
