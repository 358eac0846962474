// What a phone keeps between runs of the app. A run that was killed can no longer reach it.
export const lasting = ((globalThis as any).lasting ??= {
  run: 0,
  disk: new Map<string, string>(),
  keychain: false as object | false,
  isKeychainBroken: false,
});

export const wipeLasting = () =>
  Object.assign(lasting, {
    disk: new Map(),
    keychain: false,
    isKeychainBroken: false,
  });

function whileAlive(methods: Record<string, (...args: any[]) => unknown>) {
  const {run} = lasting;
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async (...args: any[]) =>
        run === lasting.run ? method(...args) : new Promise(() => {}),
    ]),
  );
}

export const asyncStorage = () =>
  whileAlive({
    getItem: key => lasting.disk.get(key) ?? null,
    setItem: (key, value) => lasting.disk.set(key, value),
    removeItem: key => lasting.disk.delete(key),
    getAllKeys: () => [...lasting.disk.keys()],
  });

export const keychain = () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  ...whileAlive({
    getGenericPassword() {
      if (lasting.isKeychainBroken) throw new Error('The keychain is locked');
      return lasting.keychain;
    },
    setGenericPassword: (_, password) => (lasting.keychain = {password}),
    resetGenericPassword: () => (lasting.keychain = false),
  }),
});
