import {differenceInCalendarDays, isSameDay, isSameYear} from 'date-fns';

// Made for each call, since a kept formatter would stay in the time zone that the phone has left.
const format = (at: string, options: Intl.DateTimeFormatOptions) =>
  new Date(at).toLocaleString(undefined, options);

export const clockTime = (at: string) => format(at, {timeStyle: 'short'});

export function dayLabel(at: string, now = Date.now()) {
  const days = differenceInCalendarDays(now, at);
  if (days === 0) return 'Today';
  if (days === 1) return 'Yesterday';
  if (days > 1 && days < 7) return format(at, {weekday: 'long'});
  return format(at, {
    day: 'numeric',
    month: 'short',
    year: isSameYear(at, now) ? undefined : 'numeric',
  });
}

/** The time for today, and the day for anything older. */
export const recencyLabel = (at: string, now = Date.now()) =>
  isSameDay(at, now) ? clockTime(at) : dayLabel(at, now);
