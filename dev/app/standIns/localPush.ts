import type { PushSource } from '@rackmates/mobile/src/services/push/push';

export const localPush: PushSource = {}; // SEED
