import {differenceInCalendarDays, isSameDay, isSameYear} from 'date-fns';

const formatters = new Map<string, Intl.DateTimeFormat>();

// Making a formatter costs more than drawing a bubble. A kept one stays in its time zone, so the
// key has the offset, for a phone that travels.
function format(at: string, options: Intl.DateTimeFormatOptions) {
  const date = new Date(at);
  const key = JSON.stringify([options, date.getTimezoneOffset()]);
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  formatters.set(key, formatter);
  return formatter.format(date);
}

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
