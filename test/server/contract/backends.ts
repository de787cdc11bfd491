import { createMovableClock, type MovableClock } from '@rackmates/dev/server/movableClock';
import { signUp, type SignedUp } from '@rackmates/dev/server/signUp';
import { createApiClient, type ApiClient } from '@rackmates/mobile/src/api/client';
import { users } from '@rackmates/server/users/tables';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe } from 'vitest';
import { createMemoryRoutes } from '../../memoryRoutes/memoryRoutes';
import { startTestServer } from '../../support/testServer';

interface Backend {
  clock: MovableClock;
  clientFor: (token?: string) => ApiClient;
  codeFor: (email: string) => string;
  signUp: () => Promise<SignedUp>;
  setPremiumUntil: (email: string, premiumUntil: number) => unknown;
  close?: () => Promise<void>;
}

const BACKENDS: Record<string, () => Promise<Backend>> = {
  async 'the server'() {
    const server = await startTestServer();
    return {
      clock: server.clock,
      clientFor: (token) => createApiClient({ baseUrl: server.url, token }),
      codeFor: server.inbox.codeFor,
      signUp: () => signUp(server),
      setPremiumUntil: (email, premiumUntil) =>
        server.context.db.update(users).set({ premiumUntil }).where(eq(users.email, email)),
      close: server.close,
    };
  },
  async 'the in-memory routes'() {
    const clock = createMovableClock();
    return { clock, ...createMemoryRoutes(clock.now) };
  },
};

/** Runs the same tests against the server and against its stand-in. */
export function onBothBackends(defineTests: (backend: Backend) => void) {
  describe.each(Object.entries(BACKENDS))('%s', (_name, start) => {
    const backend = {} as Backend;
    beforeAll(async () => void Object.assign(backend, await start()));
    afterAll(() => backend.close?.());
    defineTests(backend);
  });
}
