import { MAX_LIVE_MS } from '@rackmates/core/workouts/forgotten';
import { signUp } from '@rackmates/dev/server/signUp';
import fc from 'fast-check';
import { test } from 'vitest';
import { createMemoryRoutes } from '../../memoryRoutes/memoryRoutes';
import { startTestServer } from '../../support/testServer';
import { play, schedules } from './schedule';

const SCHEDULES = Number(process.env.SCHEDULES ?? 6);

test(
  'three phones and the server agree and lose nothing, whatever goes wrong',
  { timeout: 0 },
  async (context) => {
    const server = await startTestServer();
    context.onTestFinished(() => server.close());
    async function passFourHoursOnServer() {
      server.clock.advance(MAX_LIVE_MS);
      await server.runJobs();
    }
    await fc.assert(
      fc.asyncProperty(schedules, async (schedule) => {
        server.clock.set(Date.now());
        await play(schedule, { backend: server, lifter: await signUp(server), passFourHoursOnServer });
      }),
      { numRuns: SCHEDULES },
    );
  },
);

test('so do three phones and the in-memory routes', { timeout: 0 }, () =>
  fc.assert(
    fc.asyncProperty(schedules, async (schedule) => {
      const backend = createMemoryRoutes();
      await play(schedule, {
        backend,
        lifter: await backend.signUp(),
        passFourHoursOnServer: async () => backend.closeLiveWorkouts(),
      });
    }),
    { numRuns: 5 * SCHEDULES },
  ),
);
