import type {KeyValueStorage} from 'src/socket/ports';

const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/** A phone's storage, which outlives the app. */
export function createDisk() {
  const disk = {
    values: new Map<string, string>(),
    refuses: (_key: string) => false,

    /** One run of the app's view of it. Once that run is dead, nothing it began finishes. */
    mount(isAlive: () => boolean): KeyValueStorage {
      async function access<Result>(act: () => Result) {
        await Promise.resolve();
        return isAlive() ? act() : new Promise<never>(() => {});
      }
      return {
        getAllKeys: () => access(() => [...disk.values.keys()]),
        getItem: key => access(() => disk.values.get(key) ?? null),
        removeItem: key => access(() => void disk.values.delete(key)),
        setItem: (key, value) =>
          access(() => {
            if (
              disk.refuses(key) ||
              Buffer.byteLength(value) > ANDROID_VALUE_LIMIT
            ) {
              throw new Error('Storage is full');
            }
            disk.values.set(key, value);
          }),
      };
    },
  };
  return disk;
}

export type Disk = ReturnType<typeof createDisk>;
