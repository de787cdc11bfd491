import type { KeyValueStore } from '@rackmates/mobile/src/services/keyValue/keyValue';
import { del, get, getMany, keys, set } from 'idb-keyval';
import { switches } from '../switches';

/** In a browser AsyncStorage is localStorage, which is full at 5 MB. */
export const indexedDbStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) =>
    switches.get().storage ? set(key, value) : Promise.reject(new Error('The disk is full')),
  removeItem: (key) => del(key),
  async multiGet(wanted) {
    const values = await getMany<string>([...wanted]);
    return wanted.map((key, index) => [key, values[index] ?? null] as const);
  },
  getAllKeys: () => keys<string>(),
};
