import type { Files } from '@rackmates/mobile/src/services/files/files';

export const browserFiles: Files = {}; // SEED
