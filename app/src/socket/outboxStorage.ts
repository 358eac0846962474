import {type OutboxItem, outboxItemSchema} from './outboxItems';
import type {KeyValueStorage} from './ports';
import {keysUnder, parseJson, removeKeys} from './storage';

/** One key for each item: no value grows, and two browser tabs never write over each other. */
export function outboxStorage(storage: KeyValueStorage, userId: string) {
  const root = `outbox/${userId}/`;
  const counterKey = `${root}counter`;
  const itemPrefix = `${root}v1/`;
  const readKey = async (key: string) =>
    outboxItemSchema.safeParse(parseJson(await storage.getItem(key))).data;

  return {
    read: (clientId: string) => readKey(itemPrefix + clientId),
    async readAll() {
      const keys = await keysUnder(storage, itemPrefix);
      return (await Promise.all(keys.map(readKey))).flatMap(item => item ?? []);
    },
    async nextOrder() {
      const order = (Number(await storage.getItem(counterKey)) || 0) + 1;
      await storage.setItem(counterKey, String(order));
      return order;
    },
    write: (item: OutboxItem) =>
      storage.setItem(itemPrefix + item.clientId, JSON.stringify(item)),
    remove: (clientId: string) => storage.removeItem(itemPrefix + clientId),
    wipe: async () => removeKeys(storage, await keysUnder(storage, root)),
  };
}
