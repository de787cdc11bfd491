import type { Files } from './files';

export const deviceFiles: Files = {}; // SEED
