import {TZDate} from '@date-fns/tz';
import type {RepeatRhythm} from '@staffroom/protocol';
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {isWeekend} from 'date-fns/isWeekend';

import {DAY} from '../platform/clock';

const STEPS = {
  daily: {add: addDays, longestMs: DAY},
  weekdays: {add: addDays, longestMs: DAY},
  weekly: {add: addWeeks, longestMs: 7 * DAY},
  monthly: {add: addMonths, longestMs: 31 * DAY},
};

/**
 * The first time in a series that comes after `after`. Each is counted from the first, so neither a
 * short month nor an hour that the clocks skip shifts those that follow.
 */
export function nextInSeries(
  first: number,
  rhythm: RepeatRhythm,
  after: number,
  timeZone: string,
) {
  const {add, longestMs} = STEPS[rhythm];
  for (
    let steps = Math.max(1, Math.floor((after - first) / longestMs) - 1);
    ;
    steps++
  ) {
    const time = add(new TZDate(first, timeZone), steps);
    if (time.getTime() > after && !(rhythm === 'weekdays' && isWeekend(time)))
      return time.getTime();
  }
}
