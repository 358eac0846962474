import type {KeyValueStorage} from './ports';

/** Text that is not JSON reads as absent: one damaged value must not keep the app from starting. */
export function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const keysUnder = async (storage: KeyValueStorage, prefix: string) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

export async function removeKeys(storage: KeyValueStorage, keys: string[]) {
  await Promise.all(keys.map(key => storage.removeItem(key)));
}

/** Runs jobs one after another, so that a slow write cannot land after the removal that follows it. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
export type InTurn = ReturnType<typeof createTurns>;
