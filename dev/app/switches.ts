import { createDevState } from './devState';

export const PERMISSIONS = ['camera', 'contacts', 'calendar', 'notifications'] as const;
type Permission = (typeof PERMISSIONS)[number];

export type Switches = Record<Permission, boolean> & {
  /** Off is airplane mode. */
  network: boolean;
  socket: boolean;
  /** Off makes every write to the device's storage fail, as a full phone would. */
  storage: boolean;
  /** Off is a locked phone, or another app in front. */
  awake: boolean;
};

export const switches = createDevState<Switches>('switches', {
  network: true,
  socket: true,
  storage: true,
  awake: true,
  camera: true,
  contacts: true,
  calendar: true,
  notifications: true,
});
