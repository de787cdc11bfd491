import type { LocalNotifications } from '@rackmates/mobile/src/services/notifications/notifications';

export const browserNotifications: LocalNotifications = {}; // SEED
