import type {FileShelf} from './fileShelf';

const STORE = 'files';

const resultOf = <Result>(request: IDBRequest<Result>) =>
  new Promise<Result>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error('Not stored'));
  });

function openShelf(database: string): FileShelf {
  const addresses = new Map<string, string>();

  /** Resolves when the change is on disk, which is later than the request's own success. */
  async function run<Result>(
    mode: IDBTransactionMode,
    ask: (store: IDBObjectStore) => IDBRequest<Result>,
  ) {
    const opening = indexedDB.open(database);
    opening.onupgradeneeded = () =>
      opening.result.createObjectStore(STORE, {keyPath: 'name'});
    const connection = await resultOf(opening);
    const transaction = connection.transaction(STORE, mode);
    const request = ask(transaction.objectStore(STORE));
    connection.close();
    return new Promise<Result>((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () =>
        reject(transaction.error ?? new Error('Not stored'));
    });
  }

  const find = async (name: string) =>
    (await run<File | undefined>(
      'readonly',
      store => store.get(name) as IDBRequest<File | undefined>,
    )) ?? null;

  function addressOf(file: File) {
    const address = addresses.get(file.name) ?? URL.createObjectURL(file);
    addresses.set(file.name, address);
    return address;
  }

  return {
    async write(name, bytes) {
      const file = new File([bytes], name, {type: 'image/jpeg'});
      await run('readwrite', store => store.put(file));
      addressOf(file);
    },
    async read(name) {
      const file = await find(name);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    async locate(name) {
      const file = await find(name);
      return file && addressOf(file);
    },
    peek: name => addresses.get(name) ?? null,
    formPart: find,
    async remove(name) {
      await run('readwrite', store => store.delete(name));
      URL.revokeObjectURL(addresses.get(name) ?? '');
      addresses.delete(name);
    },
    async list() {
      const files = await run(
        'readonly',
        store => store.getAll() as IDBRequest<File[]>,
      );
      return files.map(({name, size, lastModified}) => ({
        name,
        size,
        savedAt: lastModified,
      }));
    },
  };
}

export const keptShelf = openShelf('staffroom.keptPhotos');
export const cacheShelf = openShelf('staffroom.cachedPhotos');
