import type {CalendarEvent} from '@staffroom/protocol';
import {addDays, eachDayOfInterval, format, startOfDay} from 'date-fns';

type Times = Pick<CalendarEvent, 'startAt' | 'endAt'>;

export const dayKey = (day: Date | number) => format(day, 'yyyy-MM-dd');

/** The phone's days that an event touches. One that ends at midnight stays out of the next. */
export const daysOf = ({startAt, endAt}: Times) =>
  eachDayOfInterval({start: startAt, end: Date.parse(endAt) - 1});

export const spanOfDays = (first: Date, last = first) => ({
  from: startOfDay(first).toISOString(),
  to: startOfDay(addDays(last, 1)).toISOString(),
});

export function isOnDay({startAt, endAt}: Times, day: Date) {
  const {from, to} = spanOfDays(day);
  return startAt < to && endAt > from;
}
