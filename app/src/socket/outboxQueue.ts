import {type Intent, type OutboxItem, canDiscard, photoOf} from './outboxItems';
import {outboxStorage} from './outboxStorage';
import type {Ports} from './ports';
import type {InTurn} from './storage';

interface QueueOptions {
  userId: string;
  inTurn: InTurn;
  onChange: () => void;
}

type Progress = Partial<Pick<OutboxItem, 'failure' | 'imageKey' | 'hasLeft'>>;

const ignore = () => undefined;

/** The queued items, in memory and in storage. Storage decides, since another browser tab shares it. */
export function createQueue(ports: Ports, options: QueueOptions) {
  const {inTurn, onChange} = options;
  const stored = outboxStorage(ports.storage, options.userId);
  const items = new Map<string, OutboxItem>();
  /** Finished with, but still in storage, where a reload must not find them again. */
  const finished = new Set<string>();

  async function append(clientId: string, intent: Intent) {
    const item: OutboxItem = {
      clientId,
      intent,
      order: await stored.nextOrder(),
      queuedAt: ports.now().toISOString(),
      failure: null,
      imageKey: null,
      hasLeft: false,
    };
    await stored.write(item);
    items.set(clientId, item);
    onChange();
  }

  /** With what another tab has done to it. Undefined once either has sent or discarded it. */
  async function latest(clientId: string) {
    const theirs = await stored.read(clientId).catch(() => items.get(clientId));
    const ours = items.get(clientId);
    if (ours && theirs) {
      return {
        ...ours,
        imageKey: ours.imageKey ?? theirs.imageKey,
        hasLeft: ours.hasLeft || theirs.hasLeft,
      };
    }
    items.delete(clientId);
    onChange();
  }

  async function removePhoto(item: OutboxItem) {
    const photo = photoOf(item);
    if (photo) {
      await ports.photos.remove(photo.id).catch(ignore);
    }
  }

  return {
    get: (clientId: string) => items.get(clientId),
    all: () => [...items.values()].sort((a, b) => a.order - b.order),
    latest: (clientId: string) => inTurn(() => latest(clientId)),
    add: (intent: Intent) => inTurn(() => append(ports.newId(), intent)),

    reload: () =>
      inTurn(async () => {
        // What could not be read now is read on the next connection.
        const found = await stored.readAll().catch(() => [...items.values()]);
        const known = new Map(items);
        items.clear();
        found
          .filter(({clientId}) => !finished.has(clientId))
          .forEach(item =>
            items.set(item.clientId, known.get(item.clientId) ?? item),
          );
        onChange();
      }),

    /** Full storage does not hold an item up: at worst, a restart repeats a step. */
    note: (clientId: string, progress: Progress) =>
      inTurn(async () => {
        const item = await latest(clientId);
        if (item) {
          const noted = {...item, ...progress};
          items.set(clientId, noted);
          await stored.write(noted).catch(ignore);
          onChange();
        }
        return items.get(clientId);
      }),

    /** If storage keeps it, it is sent again after a restart and gets the same answer. */
    finish: (item: OutboxItem) => {
      items.delete(item.clientId);
      finished.add(item.clientId);
      void inTurn(async () => {
        await removePhoto(item);
        await stored.remove(item.clientId);
        finished.delete(item.clientId);
      }).catch(ignore);
      onChange();
    },

    retry: (clientId: string) =>
      inTurn(async () => {
        const item = await latest(clientId);
        if (item && item.failure !== null) {
          await append(clientId, item.intent);
        }
      }),

    discard: (clientId: string) =>
      inTurn(async () => {
        const item = await latest(clientId);
        if (!item || !canDiscard(item)) {
          return false;
        }
        await stored.remove(clientId);
        items.delete(clientId);
        onChange();
        await removePhoto(item);
        return true;
      }),
  };
}
