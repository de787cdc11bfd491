import type { SecretStore } from '@rackmates/mobile/src/services/secrets/secrets';
import { createDevState } from '../devState';

const secrets = createDevState<Record<string, string | null>>('secrets', {});

export const browserSecrets: SecretStore = {
  read: async (key) => secrets.get()[key] ?? null,
  write: async (key, value) => secrets.change({ [key]: value }),
  erase: async (key) => secrets.change({ [key]: null }),
};
