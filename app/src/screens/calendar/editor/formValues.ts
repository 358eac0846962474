import {
  type CalendarEvent,
  type EventInput,
  eventEndProblem,
  eventInputSchema,
} from '@staffroom/protocol';
import {
  addHours,
  isToday,
  isValid,
  parseISO,
  setHours,
  startOfHour,
} from 'date-fns';

const USUAL_START_HOUR = 9;

export const formSchema = eventInputSchema.superRefine((values, context) => {
  const message = eventEndProblem(values);
  if (message) context.addIssue({code: 'custom', path: ['endAt'], message});
});

export function blankValues(dayKey = ''): EventInput {
  const day = parseISO(dayKey);
  const start =
    isValid(day) && !isToday(day)
      ? setHours(day, USUAL_START_HOUR)
      : startOfHour(addHours(Date.now(), 1));
  return {
    title: '',
    type: 'shift',
    startAt: start.toISOString(),
    endAt: addHours(start, 1).toISOString(),
    location: '',
    inviteeIds: [],
    reminderMinutes: 15,
  };
}

export const valuesOf = (event: CalendarEvent) =>
  ({
    title: event.title,
    type: event.type,
    startAt: event.startAt,
    endAt: event.endAt,
    location: event.location ?? '',
    inviteeIds: event.inviteeIds,
    reminderMinutes: event.reminderMinutes,
  }) satisfies EventInput;

/** Only what was changed is sent, so that it cannot undo a colleague's change to the rest. */
export const changesFrom = (
  before: EventInput,
  after: EventInput,
): Partial<EventInput> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(before[field as keyof EventInput]),
    ),
  );
