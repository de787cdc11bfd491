import type { KeepAwake } from '@rackmates/mobile/src/services/keepAwake/keepAwake';

export const browserKeepAwake: KeepAwake = {}; // SEED
