import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../services/keyValue/keyValue';
import { accountKey } from './accountKeys';

/** The cache shares the phone's storage with workouts, and must never crowd them out. */
export const MAX_CACHE_CHARACTERS = 400_000;

/** Keeps the most recently read queries that fit. */
export function serializeWithinCap(client: PersistedClient): string {
  let room = MAX_CACHE_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function openQueryCache(keyValue: KeyValueStore, accountId: string) {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: accountKey(accountId, 'queries'),
    serialize: serializeWithinCap,
    storage: {
      getItem: (key) => keyValue.getItem(key),
      removeItem: (key) => keyValue.removeItem(key),
      // Writes are throttled, and a late one must not bring back an erased account's data.
      setItem: (key, value) => open && keyValue.setItem(key, value),
    },
  });
  return { persister, close: () => void (open = false) };
}
