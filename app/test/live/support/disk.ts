import type {PhotoFiles} from 'src/apis/photos';
import type {KeyValueStorage} from 'src/socket/ports';

const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/** A phone's storage, which outlives the app. */
export function createDisk() {
  const accessWhile =
    (isAlive: () => boolean) =>
    async <Result>(act: () => Result) => {
      await disk.beforeAccess();
      return isAlive() ? act() : new Promise<never>(() => {});
    };

  const disk = {
    values: new Map<string, string>(),
    photos: new Map<string, Buffer>(),
    refuses: (_key: string) => false,
    beforeAccess: async (): Promise<unknown> => undefined,

    mountPhotos(isAlive: () => boolean): PhotoFiles {
      const access = accessWhile(isAlive);
      return {
        formPart: id =>
          access(() =>
            disk.photos.has(id) ? new Blob([disk.photos.get(id) as any]) : null,
          ),
        remove: id => access(() => void disk.photos.delete(id)),
      };
    },

    /** One run of the app's view of it. Once that run is dead, nothing it began finishes. */
    mount(isAlive: () => boolean): KeyValueStorage {
      const access = accessWhile(isAlive);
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
