import {type ClientFrame, type ServerFrame} from '@staffroom/protocol';
import {failureOf, mayPass} from 'src/apis/ApiError';
import type {LocalPhoto} from 'src/apis/photos';

import {
  type Intent,
  type OutboxItem,
  type Outcome,
  frameFor,
  laneOf,
  outcomeOf,
  photoOf,
  readUpTo,
} from './outboxItems';
import {createLanes} from './outboxLanes';
import {createQueue} from './outboxQueue';
import type {Ports} from './ports';
import type {InTurn} from './storage';

export interface OutboxEvents {
  onChange(items: OutboxItem[]): void;
  /** From 0 to 1, and null once the upload has ended either way. */
  onUploadProgress(clientId: string, fraction: number | null): void;
  /** Told before the item leaves the outbox. */
  onDelivered(intent: Intent): void;
}

interface OutboxOptions extends OutboxEvents {
  userId: string;
  inTurn: InTurn;
  isConnected(): boolean;
  send: (frame: ClientFrame) => boolean;
  onUnanswered: () => void;
}

function outcomeOfUpload(error: unknown): Outcome {
  const {message, body} = failureOf(error);
  return mayPass(error)
    ? {is: 'postponed', forMs: body?.retryAfterMs}
    : {is: 'refused', reason: message};
}

/** What one user has sent and the server has not yet acknowledged. */
export function createOutbox(ports: Ports, options: OutboxOptions) {
  const {userId, inTurn, send, onUnanswered} = options;
  const queue = createQueue(ports, {userId, inTurn, onChange: showAndSend});
  const lanes = createLanes(ports.schedule, {prepare, send, onUnanswered});
  let stopped = false;

  function showAndSend() {
    if (!stopped) {
      const items = queue.all();
      const waiting = items.filter(item => item.failure === null);
      options.onChange(items);
      lanes.keepOnly(waiting);
      if (options.isConnected()) {
        lanes.fill(waiting);
      }
    }
  }

  async function upload(
    item: OutboxItem,
    photo: LocalPhoto,
    signal: AbortSignal,
  ) {
    const {clientId} = item;
    try {
      const {key} = await ports.photos.upload(photo, {
        signal,
        onProgress: fraction => options.onUploadProgress(clientId, fraction),
      });
      return await queue.note(clientId, {imageKey: key});
    } catch (error) {
      if (!signal.aborted) {
        await conclude(item, outcomeOfUpload(error));
      }
    } finally {
      options.onUploadProgress(clientId, null);
    }
  }

  async function prepare(clientId: string, signal: AbortSignal) {
    let item = queue.get(clientId);
    const photo = item && photoOf(item);
    if (photo) {
      item = await queue.latest(clientId);
      if (item?.imageKey === null && !signal.aborted) {
        item = await upload(item, photo, signal);
      }
    }
    const canLeave = () => !signal.aborted && options.isConnected();
    if (item?.intent.kind === 'message' && !item.hasLeft && canLeave()) {
      item = await queue.note(clientId, {hasLeft: true});
    }
    return item && canLeave() ? frameFor(item) : undefined;
  }

  async function conclude(item: OutboxItem, outcome: Outcome) {
    switch (outcome.is) {
      case 'delivered':
        options.onDelivered(item.intent);
        return queue.finish(item);
      case 'postponed':
        return lanes.postpone(item, outcome.forMs);
      case 'photoLost':
        lanes.postpone(item);
        return queue.note(item.clientId, {imageKey: null});
      case 'refused':
        // Nobody asked for a read mark, so nobody is asked what to do about one.
        return item.intent.kind === 'read'
          ? queue.finish(item)
          : queue.note(item.clientId, {failure: outcome.reason});
    }
  }

  /** Only the furthest mark matters. One in flight is left to land, which paces the marks. */
  async function addReadMark(mark: Intent) {
    const marks = () =>
      queue.all().filter(({intent}) => laneOf(intent) === laneOf(mark));
    const furthest = () =>
      Math.max(0, ...marks().map(({intent}) => readUpTo(intent)));
    if (readUpTo(mark) > furthest()) {
      await queue.add(mark);
      marks()
        .filter(item => readUpTo(item.intent) < furthest())
        .filter(item => !lanes.stageOf(item))
        .forEach(queue.finish);
    }
  }

  return {
    settle(frame: ServerFrame) {
      const outcome = outcomeOf(frame, userId);
      const item = outcome && queue.get(outcome.clientId);
      // While an item is being made ready again, a refusal is the answer to an earlier try.
      if (
        item &&
        (outcome.is === 'delivered' || lanes.stageOf(item) !== 'leaving')
      ) {
        void conclude(item, outcome);
      }
    },
    /** Takes up what is stored, including what another browser tab left behind, and sends it. */
    async resume() {
      await queue.reload();
      lanes.hurry();
    },
    /** The socket is gone, and with it the answers to what was in flight. */
    suspend: lanes.suspend,
    /** Ends every backoff. */
    hurry: lanes.hurry,
    /** Resolves once the item is safe in storage. Rejects, with nothing queued, when it is not. */
    add: (intent: Intent) =>
      intent.kind === 'read' ? addReadMark(intent) : queue.add(intent),
    /** Queues a failed item again, behind what was written since. */
    retry: queue.retry,
    discard: queue.discard,
    stop() {
      stopped = true;
      lanes.keepOnly([]);
    },
  };
}
