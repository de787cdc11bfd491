import type { KeepAwake } from './keepAwake';

export const deviceKeepAwake: KeepAwake = {}; // SEED
