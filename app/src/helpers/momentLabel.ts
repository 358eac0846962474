import {differenceInCalendarDays, format, isSameYear} from 'date-fns';

import {clockTime} from './clockTime';

const NEAR_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Tomorrow, 17:00", by the phone's own day. */
export function momentLabel(time: string, now: number) {
  const day =
    NEAR_DAYS[differenceInCalendarDays(time, now)] ??
    format(time, isSameYear(time, now) ? 'EEE d MMM' : 'd MMM yyyy');
  return `${day}, ${clockTime(time)}`;
}
