import type {ClientFrame} from '@staffroom/protocol';

import {type OutboxItem, laneOf} from './outboxItems';
import type {Schedule} from './ports';
import {type Alarm, TIMING, backoffMs, createAlarm} from './timing';

interface Flight {
  item: OutboxItem;
  stage: 'leaving' | 'sent' | 'postponed';
  postponements: number;
  resend: Alarm;
  released: AbortController;
}

interface LaneEvents {
  /** Uploads the item's photo if need be. Undefined when the item cannot go now. */
  prepare(
    clientId: string,
    signal: AbortSignal,
  ): Promise<ClientFrame | undefined>;
  /** False when there is no socket to send it on. */
  send: (frame: ClientFrame) => boolean;
  onUnanswered(): void;
}

/** Keeps one item in flight in each lane, so that a resend can never change the order. */
export function createLanes(schedule: Schedule, events: LaneEvents) {
  const flights = new Map<string, Flight>();

  async function fly(flight: Flight) {
    const {signal} = flight.released;
    flight.stage = 'leaving';
    flight.resend.clear();
    const frame = await events.prepare(flight.item.clientId, signal);
    if (signal.aborted || flight.resend.isSet()) {
      return;
    }
    if (!frame || !events.send(frame)) {
      return postpone(flight.item);
    }
    flight.stage = 'sent';
    flight.resend.set(TIMING.ackWithinMs, () => {
      events.onUnanswered();
      void fly(flight);
    });
  }

  function flightOf({clientId, intent}: OutboxItem) {
    const flight = flights.get(laneOf(intent));
    return flight?.item.clientId === clientId ? flight : undefined;
  }

  function postpone(item: OutboxItem, forMs?: number) {
    const flight = flightOf(item);
    if (flight) {
      flight.stage = 'postponed';
      flight.resend.set(
        forMs ?? backoffMs(flight.postponements++),
        () => void fly(flight),
      );
    }
  }

  function release({item, resend, released}: Flight) {
    resend.clear();
    released.abort();
    flights.delete(laneOf(item.intent));
  }

  const at = (...stages: Flight['stage'][]) =>
    [...flights.values()].filter(({stage}) => stages.includes(stage));

  return {
    postpone,
    stageOf: (item: OutboxItem) => flightOf(item)?.stage,
    /** Frees the lanes of items that no longer wait, and calls off their uploads. */
    keepOnly(waiting: OutboxItem[]) {
      const kept = new Set(waiting.map(flightOf));
      flights.forEach(flight => kept.has(flight) || release(flight));
    },
    /** Sends the first of `waiting` in each lane that is free. */
    fill(waiting: OutboxItem[]) {
      for (const item of waiting) {
        if (!flights.has(laneOf(item.intent))) {
          const flight: Flight = {
            item,
            stage: 'leaving',
            postponements: 0,
            resend: createAlarm(schedule),
            released: new AbortController(),
          };
          flights.set(laneOf(item.intent), flight);
          void fly(flight);
        }
      }
    },
    hurry: () => at('postponed').forEach(flight => void fly(flight)),
    /** An upload does not need the socket, and on a poor network it could never finish if it did. */
    suspend: () => at('sent', 'postponed').forEach(release),
  };
}
