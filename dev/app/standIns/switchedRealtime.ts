import type { Realtime } from '@rackmates/mobile/src/services/realtime/realtime';

export const switchedRealtime: Realtime = {}; // SEED
