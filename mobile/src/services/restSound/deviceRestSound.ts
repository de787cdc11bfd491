import type { RestSound } from './restSound';

export const deviceRestSound: RestSound = {}; // SEED
