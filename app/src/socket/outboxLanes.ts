import type {OutboxItem} from './outboxItems';
import type {Schedule} from './ports';
import {type Alarm, TIMING, backoffMs, createAlarm} from './timing';

interface Flight {
  item: OutboxItem;
  postponements: number;
  resend: Alarm;
}

interface LaneEvents {
  /** False when there is no socket to send it on. */
  transmit(item: OutboxItem): boolean;
  onUnanswered(): void;
}

/** Keeps one item in flight for each conversation, so that a resend can never change the order. */
export function createLanes(schedule: Schedule, events: LaneEvents) {
  const flights = new Map<string, Flight>();

  function fly(flight: Flight) {
    const lane = flight.item.intent.conversationId;
    flights.set(lane, flight);
    flight.resend.set(TIMING.ackWithinMs, () => {
      events.onUnanswered();
      fly(flight);
    });
    if (!events.transmit(flight.item)) {
      release(flight.item);
    }
  }

  function flightOf({clientId, intent}: OutboxItem) {
    const flight = flights.get(intent.conversationId);
    return flight?.item.clientId === clientId ? flight : undefined;
  }

  function release(item: OutboxItem) {
    const flight = flightOf(item);
    if (flight) {
      flight.resend.clear();
      flights.delete(item.intent.conversationId);
    }
  }

  return {
    release,
    /** Sends the first of `waiting` in each lane that is free. */
    fill(waiting: OutboxItem[]) {
      for (const item of waiting) {
        if (!flights.has(item.intent.conversationId)) {
          fly({item, postponements: 0, resend: createAlarm(schedule)});
        }
      }
    },
    postpone(item: OutboxItem, forMs: number | undefined) {
      const flight = flightOf(item);
      flight?.resend.set(forMs ?? backoffMs(flight.postponements++), () =>
        fly(flight),
      );
    },
    releaseAll: () => {
      flights.forEach(flight => release(flight.item));
    },
  };
}
