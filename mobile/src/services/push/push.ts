import type { PushMessage } from '@rackmates/core/realtime/push';
import type { LocalNotifications } from '../notifications/notifications';
import type { RealtimeConnection } from '../realtime/realtime';
import type { Signal } from '../signals/signal';

export interface Push {
  /** Asks for leave to notify, unless the lifter has already answered. */
  register: () => Promise<void>;
  /** Hears messages while the app is in front. Those that come while it is not are raised as notifications. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}

/** Makes the `Push` of one signed-in session. */
export type PushSource = (session: {
  events: Pick<RealtimeConnection, 'on'>;
  notifications: LocalNotifications;
  foreground: Signal;
  wants: (message: PushMessage) => boolean;
}) => Push;
