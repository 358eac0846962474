import type {ClientFrame, ServerFrame} from '@staffroom/protocol';

import {type Intent, type OutboxItem, frameFor, outcomeOf} from './outboxItems';
import {createLanes} from './outboxLanes';
import {outboxStorage} from './outboxStorage';
import type {Ports} from './ports';
import type {InTurn} from './storage';

interface OutboxOptions {
  userId: string;
  inTurn: InTurn;
  send(frame: ClientFrame): boolean;
  onUnanswered: () => void;
  onChange(items: OutboxItem[]): void;
}

/** What one user has sent and the server has not yet acknowledged. */
export function createOutbox(ports: Ports, options: OutboxOptions) {
  const {userId, inTurn} = options;
  const stored = outboxStorage(ports.storage, userId);
  const items = new Map<string, OutboxItem>();
  const lanes = createLanes(ports.schedule, {
    transmit: item => options.send(frameFor(item)),
    onUnanswered: options.onUnanswered,
  });
  let stopped = false;

  function showAndSend() {
    if (!stopped) {
      const queue = [...items.values()].sort((a, b) => a.order - b.order);
      options.onChange(queue);
      lanes.fill(queue.filter(item => item.failure === null));
    }
  }

  async function enqueue(clientId: string, intent: Intent) {
    const item: OutboxItem = {
      clientId,
      intent,
      order: await stored.nextOrder(),
      queuedAt: ports.now().toISOString(),
      failure: null,
    };
    await stored.write(item);
    items.set(clientId, item);
    showAndSend();
  }

  // If this write fails, the item is sent again after a restart and gets the same answer.
  const storeOutcome = (write: () => Promise<void>) =>
    void inTurn(write).catch(() => undefined);

  function settle(frame: ServerFrame) {
    const outcome = outcomeOf(frame, userId);
    const item = outcome && items.get(outcome.clientId);
    if (!item) {
      return;
    }
    if (outcome.is === 'postponed') {
      return lanes.postpone(item, outcome.forMs);
    }
    if (outcome.is === 'delivered') {
      items.delete(item.clientId);
      storeOutcome(async () => {
        await stored.remove(item.clientId);
        // A reload that was ahead in the queue may have read it back in.
        if (items.delete(item.clientId)) {
          lanes.release(item);
          showAndSend();
        }
      });
    } else {
      const failed = {...item, failure: outcome.reason};
      items.set(item.clientId, failed);
      storeOutcome(() => stored.write(failed));
    }
    lanes.release(item);
    showAndSend();
  }

  return {
    settle,
    /** Takes up what is stored, including what another browser tab left behind, and sends it. */
    resume: () =>
      inTurn(async () => {
        // What could not be read now is read on the next connection.
        for (const item of await stored.readAll().catch(() => [])) {
          items.set(item.clientId, items.get(item.clientId) ?? item);
        }
        showAndSend();
      }),
    /** The socket is gone, and with it the answers to what was in flight. */
    suspend: lanes.releaseAll,
    /** Resolves once the item is safe in storage. Rejects, with nothing queued, when it is not. */
    add: (intent: Intent) => inTurn(() => enqueue(ports.newId(), intent)),
    /** Queues a failed item again, behind what was written since. */
    retry: (clientId: string) =>
      inTurn(async () => {
        const item = items.get(clientId);
        if (item && item.failure !== null) {
          await enqueue(clientId, item.intent);
        }
      }),
    discard: (clientId: string) =>
      inTurn(async () => {
        const item = items.get(clientId);
        if (item && item.failure !== null) {
          await stored.remove(clientId);
          items.delete(clientId);
          showAndSend();
        }
      }),
    stop() {
      stopped = true;
      lanes.releaseAll();
    },
  };
}
