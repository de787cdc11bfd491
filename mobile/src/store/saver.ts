import { SECOND } from '@rackmates/core/time/spans';
import type { Disk } from '../storage/disk';
import type { AppStore } from './store';
import { contentsOf } from './storedState';
import { saveAttempted } from './sync/syncSlice';

const RETRY_MS = 3 * SECOND;

/**
 * Writes the store to the device after every change. All that is dispatched in one tick lands in one commit,
 * so a checked set, its record and its queue item are stored together or not at all.
 */
export function startSaver(store: AppStore, disk: Disk) {
  let latest = Promise.resolve(true);
  let isWaiting = false;
  let isStopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function write() {
    isWaiting = false;
    clearTimeout(retry);
    const succeeded = await disk.write(contentsOf(store.getState())).then(
      () => true,
      () => false,
    );
    if (!succeeded && !isStopped) retry = setTimeout(() => void save(), RETRY_MS);
    if (succeeded === store.getState().sync.cannotSave) store.dispatch(saveAttempted({ succeeded }));
    return succeeded;
  }

  function save() {
    if (isStopped) return Promise.resolve(false);
    if (!isWaiting) {
      isWaiting = true;
      latest = latest.then(write);
    }
    return latest;
  }

  store.subscribe(() => void save());

  return {
    save,
    async stop() {
      const last = save();
      isStopped = true;
      await last;
    },
  };
}
