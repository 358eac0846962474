import type {CalendarEvent} from '@staffroom/protocol';
import {startOfDay} from 'date-fns';
import {daysOf} from 'src/helpers/eventDays';

/** Without an event, it is the day's heading. */
export type Row = {day: Date; event?: CalendarEvent};

/** Each day from `today` on, with all that touches it. While `hasMore`, it stops at the last start. */
export function agendaRows(
  events: CalendarEvent[],
  today: number,
  hasMore: boolean,
) {
  const last = events.at(-1);
  const lastDay =
    hasMore && last
      ? Math.max(today, startOfDay(last.startAt).getTime())
      : Infinity;
  const byDay = new Map<number, Row[]>();
  for (const event of events) {
    for (const day of daysOf(event)) {
      const time = day.getTime();
      if (time < today || time > lastDay) continue;
      const rows = byDay.get(time) ?? [{day}];
      rows.push({day, event});
      byDay.set(time, rows);
    }
  }
  return [...byDay].sort(([a], [b]) => a - b).flatMap(([, rows]) => rows);
}
