import { recentChunks } from './history/chunks';
import { loadDigests } from './history/loading';
import { loadAccount, type AccountOptions, type OpenAccount } from './loadAccount';

/** Rejects with a `StorageError`, leaving the device's data as it is, when that data cannot be used. */
export async function openAccount(options: AccountOptions): Promise<OpenAccount> {
  const { store, close } = await loadAccount(options);
  // Log can then paint once, with its rows. If this read fails, Log repeats it and says so.
  await store.dispatch(loadDigests(recentChunks(store.getState().history.index))).catch(() => undefined);
  return { store, close };
}
