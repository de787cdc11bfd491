import type { Me } from '@rackmates/core/users/contract';
import type { ApiClient } from '../api/client';
import type { Services } from '../services/services';
import { openDisk } from '../storage/disk';
import { startSaver } from './saver';
import { createAppStore, type AppStore } from './store';
import { readLaunchState } from './storedState';

export interface AccountOptions {
  services: Services;
  api: ApiClient;
  me: Me;
  /** The account was created a moment ago, so there is nothing to restore. */
  isNew?: boolean;
}

export interface OpenAccount {
  store: AppStore;
  /** Resolves once the last change has been written. */
  close: () => Promise<void>;
}

/** An account's store as this device last held it, saved from now on. It does not yet talk to the server. */
export async function loadAccount({
  services,
  api,
  me,
  isNew = false,
}: AccountOptions): Promise<OpenAccount> {
  const disk = await openDisk(services.keyValue, me.id);
  const saved = (): Promise<boolean> => saver.save();
  const store = createAppStore(await readLaunchState(disk, me, isNew), {
    services,
    api,
    read: disk.read,
    saved,
  });
  const saver = startSaver(store, disk);
  return { store, close: () => saver.stop() };
}
