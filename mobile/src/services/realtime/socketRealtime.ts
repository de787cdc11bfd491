import type { Realtime } from './realtime';

export const socketRealtime: Realtime = {}; // SEED
