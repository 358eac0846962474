import {differenceInCalendarDays, isThisYear} from 'date-fns';

// Made for each call, since a kept formatter would stay in the time zone that the phone has left.
const format = (at: string, options: Intl.DateTimeFormatOptions) =>
  new Date(at).toLocaleString(undefined, options);

const daysAgo = (at: string) => differenceInCalendarDays(new Date(), at);

export const clockTime = (at: string) => format(at, {timeStyle: 'short'});

export function dayLabel(at: string) {
  const days = daysAgo(at);
  if (days === 0) return 'Today';
  if (days === 1) return 'Yesterday';
  if (days > 1 && days < 7) return format(at, {weekday: 'long'});
  return format(at, {
    day: 'numeric',
    month: 'short',
    year: isThisYear(at) ? undefined : 'numeric',
  });
}

/** The time for today, and the day for anything older. */
export const recencyLabel = (at: string) =>
  daysAgo(at) === 0 ? clockTime(at) : dayLabel(at);
