import {
  type ServerFrame,
  type SyncPage,
  type Topic,
  topicSchema,
} from '@staffroom/protocol';

import {createCatchUp} from './catchUp';
import {createConnection} from './connection';
import {type OutboxEvents, createOutbox} from './outbox';
import type {Ports} from './ports';
import type {InTurn} from './storage';
import {TIMING, createAlarm} from './timing';

export type ConnectionStatus =
  'connecting' | 'catchingUp' | 'online' | 'unreachable';

/** A live frame or a catch-up page. Only a page and a heartbeat bring a cursor. */
export interface Delivery {
  frames: ServerFrame[];
  reset?: SyncPage['reset'];
  cursor?: string;
}

export type FrameSource = 'live' | 'catchUp';

interface EngineOptions {
  userId: string;
  inTurn: InTurn;
  cursor: () => string | null;
  onDelivery(delivery: Delivery, source: FrameSource): void;
  outboxEvents: OutboxEvents;
  onStatus(status: ConnectionStatus): void;
  onStale(topics: Topic[]): void;
}

/** The socket, catch-up and outbox of one signed-in user. It connects on the first `wake`. */
export function createEngine(ports: Ports, options: EngineOptions) {
  const refetch = createAlarm(ports.schedule);
  const staleTopics = new Set<Topic>();

  const connection = createConnection(ports, {
    onReady() {
      options.onStatus('catchingUp');
      recover();
      void outbox.resume();
    },
    onFrame: frame => deliver({frames: [frame]}, 'live'),
    onHeartbeat({cursor, intact}) {
      if (!intact) {
        recover();
      } else if (catchUp.isCaughtUp()) {
        deliver({frames: [], cursor}, 'live');
      } else {
        catchUp.request();
      }
    },
    onLost() {
      catchUp.suspend();
      outbox.suspend();
      options.onStatus('connecting');
    },
    onUnreachable: () => options.onStatus('unreachable'),
  });

  const catchUp = createCatchUp(ports, {
    cursor: options.cursor,
    onPage: ({frames, reset, cursor}) =>
      deliver({frames, reset, cursor}, 'catchUp'),
    onCaughtUp: () => options.onStatus('online'),
    onFailed: () => options.onStatus('unreachable'),
  });

  const outbox = createOutbox(ports, {
    userId: options.userId,
    inTurn: options.inTurn,
    send: connection.send,
    onUnanswered: connection.probe,
    isConnected: connection.isReady,
    ...options.outboxEvents,
  });

  // Records first, then the outbox: a sent message is on screen before its pending bubble goes.
  function deliver(delivery: Delivery, source: FrameSource) {
    options.onDelivery(delivery, source);
    for (const frame of delivery.frames) {
      outbox.settle(frame);
      if (frame.type === 'changed') {
        markStale([frame.topic]);
      } else if (frame.type === 'sync') {
        catchUp.request();
      }
    }
  }

  /** After any time in which frames may have been missed. */
  function recover() {
    markStale(topicSchema.options);
    catchUp.request();
  }

  function markStale(topics: Topic[]) {
    topics.forEach(topic => staleTopics.add(topic));
    if (!refetch.isSet()) {
      refetch.set(TIMING.refetchAfterMs, () => {
        options.onStale([...staleTopics]);
        staleTopics.clear();
      });
    }
  }

  return {
    outbox,
    send: connection.send,
    wake: () => {
      connection.wake();
      outbox.hurry();
    },
    stop() {
      connection.stop();
      catchUp.suspend();
      outbox.stop();
      refetch.clear();
    },
  };
}
export type Engine = ReturnType<typeof createEngine>;
