import {Refusal} from '../refusal';
import type {Change, Store} from './store';

// Keeps a batch within both databases' limits on parameters, and keeps other writers' wait short.
const LARGEST_BATCH = 500;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Lets items that arrive together share one transaction, and so one wait for the disk.
 * `writeAll` answers each item in turn, with a refusal for one that fails alone.
 */
export function groupCommit<Item, Result>(
  store: Store,
  writeAll: (change: Change, items: Item[]) => Promise<(Result | Refusal)[]>,
) {
  const waiting: Waiting<Item, Result>[] = [];
  let isDraining = false;

  async function commit(batch: Waiting<Item, Result>[]) {
    try {
      const items = batch.map(({item}) => item);
      const results = await store.write(change => writeAll(change, items));
      results.forEach((result, index) => {
        if (result instanceof Refusal) batch[index]?.reject(result);
        else batch[index]?.resolve(result);
      });
    } catch (error) {
      // The database may object to just one item, so each gets a try of its own.
      if (batch.length === 1) batch[0]?.reject(error);
      else for (const one of batch) await commit([one]);
    }
  }

  async function drain() {
    await commit(waiting.splice(0, LARGEST_BATCH));
    isDraining = false;
    drainSoon();
  }

  function drainSoon() {
    if (isDraining || waiting.length === 0) return;
    isDraining = true;
    setImmediate(() => void drain());
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({item, resolve, reject});
      drainSoon();
    });
}
