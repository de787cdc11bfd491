import type { Me } from '@rackmates/core/users/contract';
import type { SecretStore } from '../services/secrets/secrets';

const KEY = 'rackmates.session.v1';

/** One value, so that no crash can leave one account's token paired with another's data. */
export interface SavedSession {
  token: string;
  me: Me;
}

export async function readSession(secrets: SecretStore): Promise<SavedSession | null> {
  return JSON.parse((await secrets.read(KEY)) ?? 'null') as SavedSession | null;
}

export const saveSession = (secrets: SecretStore, { token, me }: SavedSession) =>
  secrets.write(KEY, JSON.stringify({ token, me }));

export const eraseSession = (secrets: SecretStore) => secrets.erase(KEY);
