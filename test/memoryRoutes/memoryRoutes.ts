import { randomBytes } from 'node:crypto';
import { authRoutes } from '@rackmates/core/auth/contract';
import { userRoutes } from '@rackmates/core/users/contract';
import { forgottenEnding } from '@rackmates/core/workouts/forgotten';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import { serveAccounts } from './accountRoutes';
import { serveBoard } from './boardRoutes';
import { serveCrew } from './crewRoutes';
import { serveRivalries } from './rivalryRoutes';
import { createRouter } from './router';
import { serveSync } from './syncRoutes';
import { workoutsOf, type World } from './world';

/**
 * The server's main routes with no server, as an axios adapter, for the app's own tests. It runs no jobs and
 * has no rate limits, and answers 404 to any other route unless a test adds it with `serve`.
 */
export function createMemoryRoutes(now: () => number = Date.now) {
  const world: World = { now, accounts: new Map(), codes: new Map(), sessions: new Map() };
  const { serve, adapter } = createRouter(world);
  for (const serveArea of [serveAccounts, serveSync, serveCrew, serveBoard, serveRivalries])
    serveArea(serve, world);

  const clientFor = (token?: string) => createApiClient({ baseUrl: '', token, adapter });
  const codeFor = (email: string) => world.codes.get(email) ?? '';

  async function signUp(handle = `lifter_${randomBytes(5).toString('hex')}`) {
    const email = `${handle}@example.com`;
    await clientFor().call(authRoutes.requestCode, { body: { email } });
    const { token } = await clientFor().call(authRoutes.signIn, { body: { email, code: codeFor(email) } });
    const api = clientFor(token);
    const profile = {
      handle,
      displayName: 'Lifter',
      unit: 'kg',
      timeZone: 'UTC',
      bodyWeightKg: null,
    } as const;
    return { token, api, me: await api.call(userRoutes.onboard, { body: profile }) };
  }

  function setPremiumUntil(email: string, premiumUntil: number) {
    Object.assign(world.accounts.get(email)?.profile ?? {}, { premiumUntil });
  }

  /** What the server's job does to a workout that has been live for four hours. */
  function closeLiveWorkouts() {
    for (const account of world.accounts.values()) {
      for (const live of workoutsOf(account).filter(({ state }) => state === 'live')) {
        const value = { ...live, ...forgottenEnding(live.sets), provisional: true };
        account.workouts.set(live.id, { stamp: (account.stamp += 1), value });
      }
    }
  }

  return { adapter, serve, clientFor, codeFor, signUp, setPremiumUntil, closeLiveWorkouts };
}
