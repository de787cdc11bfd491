import type { LocalNotifications } from './notifications';

export const deviceNotifications: LocalNotifications = {}; // SEED
