import type { KeyValueStore } from '../services/keyValue/keyValue';

/** Whatever is stored for an account goes under such a key, so that no other account meets it. */
export const accountKey = (accountId: string, name: string): string => `account/${accountId}/${name}`;

export async function keysUnder(keyValue: KeyValueStore, prefix: string): Promise<string[]> {
  return (await keyValue.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keyValue: KeyValueStore, keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => keyValue.removeItem(key)));
}
