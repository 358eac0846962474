import {
  differenceInCalendarDays,
  format,
  isSameDay,
  isSameYear,
} from 'date-fns';

import {clockTime} from './clockTime';

export function dayLabel(at: string, now = Date.now()) {
  const days = differenceInCalendarDays(now, at);
  if (days === 0) return 'Today';
  if (days === 1) return 'Yesterday';
  if (days > 1 && days < 7) return format(at, 'EEEE');
  return format(at, isSameYear(at, now) ? 'd MMM' : 'd MMM yyyy');
}

/** The time for today, and the day for anything older. */
export const recencyLabel = (at: string, now = Date.now()) =>
  isSameDay(at, now) ? clockTime(at) : dayLabel(at, now);
