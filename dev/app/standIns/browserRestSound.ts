import type { RestSound } from '@rackmates/mobile/src/services/restSound/restSound';

export const browserRestSound: RestSound = {}; // SEED
