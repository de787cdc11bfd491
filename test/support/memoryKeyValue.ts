import type { KeyValueStore } from '@rackmates/mobile/src/services/keyValue/keyValue';

const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

export function breakDown(): never {
  throw new Error('Disk I/O error');
}

/** A phone's storage, with Android's cap on a value. Its hooks run before each access, and may throw. */
export function createMemoryKeyValue(values = new Map<string, string>()) {
  const hooks = { beforeRead: (_key: string) => {}, beforeWrite: (_key: string, _value?: string) => {} };

  function read(key: string) {
    hooks.beforeRead(key);
    return values.get(key) ?? null;
  }

  const keyValue: KeyValueStore = {
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)] as const),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      hooks.beforeWrite(key, value);
      // As in SQLite, text is held as UTF-8.
      const bytes = Buffer.from(value);
      if (bytes.length > ANDROID_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
      values.set(key, bytes.toString());
    },
    async removeItem(key) {
      hooks.beforeWrite(key);
      values.delete(key);
    },
  };
  return Object.assign(hooks, keyValue, { values });
}
