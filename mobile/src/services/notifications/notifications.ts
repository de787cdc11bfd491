export interface LocalNotifications {} // SEED
