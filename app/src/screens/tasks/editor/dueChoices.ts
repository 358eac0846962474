import {addDays, addHours, set} from 'date-fns';

const END_OF_WORKDAY = {hours: 17, minutes: 0, seconds: 0, milliseconds: 0};
const END_OF_DAY = {...END_OF_WORKDAY, hours: 23, minutes: 59};

const workdayEndIn = (days: number, now: number) =>
  set(addDays(now, days), END_OF_WORKDAY);

export const usualDueAt = (now: number) => workdayEndIn(1, now).toISOString();

export function dueChoices(now: number) {
  const isLate = addHours(now, 1) > workdayEndIn(0, now);
  return [
    {
      label: 'Today',
      value: set(now, isLate ? END_OF_DAY : END_OF_WORKDAY).toISOString(),
    },
    {label: 'Tomorrow', value: usualDueAt(now)},
    {label: 'In a week', value: workdayEndIn(7, now).toISOString()},
  ];
}
