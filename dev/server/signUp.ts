import { randomBytes } from 'node:crypto';
import { authRoutes } from '@rackmates/core/auth/contract';
import { userRoutes, type Me } from '@rackmates/core/users/contract';
import { createApiClient, type ApiClient } from '@rackmates/mobile/src/api/client';
import { signInAttempts } from '@rackmates/server/auth/tables';
import type { DevServer } from './devServer';

export interface SignedUp {
  me: Me;
  token: string;
  api: ApiClient;
}

export type NewLifter = Partial<
  Pick<Me, 'email' | 'handle' | 'displayName' | 'unit' | 'timeZone' | 'bodyWeightKg'>
>;

/** Goes through the real code flow, and through onboarding unless the account exists. */
export async function signUpByCode(
  baseUrl: string,
  codeFor: (email: string) => string,
  lifter: NewLifter = {},
): Promise<SignedUp> {
  const { handle = `lifter_${randomBytes(5).toString('hex')}`, email = `${handle}@example.com` } = lifter;
  const { displayName = 'Lifter', unit = 'kg', timeZone = 'UTC', bodyWeightKg = null } = lifter;
  const visitor = createApiClient({ baseUrl });
  await visitor.call(authRoutes.requestCode, { body: { email } });
  const { token, me } = await visitor.call(authRoutes.signIn, { body: { email, code: codeFor(email) } });
  const api = createApiClient({ baseUrl, token });
  const profile = { handle, displayName, unit, timeZone, bodyWeightKg };
  return { token, api, me: me ?? (await api.call(userRoutes.onboard, { body: profile })) };
}

export async function signUp(server: DevServer, lifter?: NewLifter): Promise<SignedUp> {
  // Seeds and tests sign up more people from one client than the limits allow.
  await server.context.db.delete(signInAttempts);
  return signUpByCode(server.url, server.inbox.codeFor, lifter);
}
