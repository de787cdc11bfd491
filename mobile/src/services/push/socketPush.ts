import type { PushSource } from './push';

export const socketPush: PushSource = {}; // SEED
