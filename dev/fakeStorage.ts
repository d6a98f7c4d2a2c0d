import type { KeyValueStorage } from '@/storage/repository';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

/** Passes calls on to `backingStorage` until `faults` makes them fail. */
export function createFakeStorage(backingStorage: KeyValueStorage) {
  const faults = { isReadFailing: false, remainingWriteCount: Infinity };
  function consumeWrite(key: string) {
    if (faults.remainingWriteCount <= 0) throw new Error(`Simulated write failure for ${key}`);
    faults.remainingWriteCount -= 1;
  }
  return {
    faults,
    async getItem(key: string) {
      if (faults.isReadFailing) throw new Error(`Simulated read failure for ${key}`);
      return backingStorage.getItem(key);
    },
    async setItem(key: string, value: string) {
      consumeWrite(key);
      await backingStorage.setItem(key, value);
    },
    getAllKeys: () => backingStorage.getAllKeys(),
    async multiRemove(keys: readonly string[]) {
      consumeWrite(keys.join(', '));
      await backingStorage.multiRemove(keys);
    },
  };
}
