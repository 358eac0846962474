import type {CalendarEvent, EventType, RsvpAnswer} from '@staffroom/protocol';

import type {Flag} from '../platform/database/tables';

export interface EventRow {
  id: string;
  type: EventType;
  title: string;
  startAt: number;
  endAt: number;
  location: string | null;
  reminderMinutes: CalendarEvent['reminderMinutes'];
  createdBy: string;
  cancelled: Flag;
  /** JSON: `"all"` or a list. */
  inviteeIds: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    events: EventRow;
    /** An event in the calendar of one of its audiences, so that nobody's month reads through others' shifts. */
    eventListings: {
      eventId: string;
      audience: string;
      startAt: number;
      endAt: number;
    };
    rsvps: {eventId: string; userId: string; answer: RsvpAnswer; at: number};
  }
}
