import { randomUUID } from 'node:crypto';
import type { Me } from '@rackmates/core/users/contract';
import { createMovableClock } from '@rackmates/dev/server/movableClock';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import type { KeyValueStore } from '@rackmates/mobile/src/services/keyValue/keyValue';
import type { Services } from '@rackmates/mobile/src/services/services';
import { createSignal } from '@rackmates/mobile/src/services/signals/signal';
import { loadAccount, type OpenAccount } from '@rackmates/mobile/src/store/loadAccount';
import { startSync } from '@rackmates/mobile/src/store/sync/engine';
import { exchangeWithServer } from '@rackmates/mobile/src/store/sync/exchange';
import { pushImports } from '@rackmates/mobile/src/store/sync/push';
import { syncRequested } from '@rackmates/mobile/src/store/sync/syncSlice';
import { getAdapter, type AxiosAdapter } from 'axios';
import { createMemoryKeyValue } from './memoryKeyValue';
import { working } from './networks';

/** The real server's address, or the in-memory routes. */
export type Backend = { url?: string; adapter?: AxiosAdapter };

const never = new Promise<never>(() => {});

/**
 * The app's real store, storage and queue without its screens. `launch` starts the sync engine only when
 * `autoSync` is true; otherwise the test calls `sync`.
 */
export function createPhone(
  { url = '', adapter = getAdapter('http') }: Backend,
  extras: Partial<Services> = {},
) {
  let running: OpenAccount | undefined;
  let stopSync: (() => void) | undefined;
  let life = { isOver: true };

  const phone = {
    storage: createMemoryKeyValue(),
    clock: createMovableClock(),
    online: createSignal(true),
    foreground: createSignal(true),
    network: working,

    get isRunning() {
      return running !== undefined;
    },
    get store() {
      if (!running) throw new Error('The app is not running');
      return running.store;
    },
    get dispatch() {
      return phone.store.dispatch;
    },
    get state() {
      return phone.store.getState();
    },

    async launch({ me, token }: { me: Me; token: string }, { isNew = false, autoSync = false } = {}) {
      phone.kill();
      const thisLife = (life = { isOver: false });
      const whileAlive = <Value>(act: () => Promise<Value>) => (thisLife.isOver ? never : act());
      const { storage, online, foreground, clock } = phone;
      const keyValue: KeyValueStore = {
        ...storage,
        setItem: (key, value) => whileAlive(() => storage.setItem(key, value)),
        removeItem: (key) => whileAlive(() => storage.removeItem(key)),
      };
      const services = {
        keyValue,
        online,
        foreground,
        now: clock.now,
        newId: randomUUID,
        ...extras,
      } as Services;
      const api = createApiClient({
        baseUrl: url,
        token,
        adapter: (request) => whileAlive(() => phone.network(() => adapter(request), request)),
      });
      running = await loadAccount({ services, api, me, isNew });
      stopSync = autoSync ? startSync(running.store, services) : undefined;
    },

    /** From this moment the app writes and sends nothing. */
    kill() {
      life.isOver = true;
      stopSync?.();
      void running?.close();
      running = undefined;
    },

    saved: (): Promise<boolean> => phone.dispatch((_dispatch, _getState, { saved }) => saved()),

    /** Sends all that waits and pulls all that is new. */
    async sync() {
      while (await phone.dispatch(pushImports()));
      phone.dispatch(syncRequested());
      while (await phone.dispatch(exchangeWithServer()));
      await phone.saved();
    },
  };
  return phone;
}

export type Phone = ReturnType<typeof createPhone>;
