import type {
  LocalNotifications,
  Notice,
  NotificationPermission,
} from '@rackmates/mobile/src/services/notifications/notifications';
import { createDevState } from '../devState';
import { switches } from '../switches';

const NOTICES_KEPT = 20;

/** What a phone would hold. A notice whose time has passed is one that the phone has shown. */
export const notificationCentre = createDevState('notifications', {
  asked: false,
  notices: [] as (Notice & { at: number })[],
});

const openListeners = new Set<(path: string) => void>();

export const openNotice = (path: string): void => openListeners.forEach((listener) => listener(path));

function permission(): NotificationPermission {
  if (!switches.get().notifications) return 'denied';
  return notificationCentre.get().asked ? 'granted' : 'unasked';
}

const without = (id: string) => notificationCentre.get().notices.filter((notice) => notice.id !== id);

async function schedule(notice: Notice, at: number) {
  if (permission() !== 'granted') return;
  notificationCentre.change({ notices: [{ ...notice, at }, ...without(notice.id)].slice(0, NOTICES_KEPT) });
}

export const browserNotifications: LocalNotifications = {
  permission: async () => permission(),
  async requestPermission() {
    notificationCentre.change({ asked: true });
    return permission();
  },
  async openSettings() {
    notificationCentre.change({ asked: true });
    switches.change({ notifications: true });
  },
  openExactAlarmSettings: null,
  schedule,
  show: (notice) => schedule(notice, Date.now()),
  cancel: async (id) => notificationCentre.change({ notices: without(id) }),
  onOpened(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
};
