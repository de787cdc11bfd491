import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { LocalNotifications, Notice, NotificationPermission } from './notifications';

const ANDROID_12 = 31;

let prepared: Promise<unknown> | undefined;

/** Android asks for permission only once a channel exists. */
function prepare() {
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  return Promise.all([
    setNotificationChannelAsync('rest', {
      name: 'Rest timer',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      vibrationPattern: [0, 400, 200, 400],
    }),
    setNotificationChannelAsync('crew', { name: 'Crew', importance: AndroidImportance.DEFAULT }),
  ]);
}

/** Android can hold the permission while all of the app's notifications are off, and only the status tells. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'unasked' : 'denied';
}

async function post({ id, channel, title, body, path }: Notice, trigger: NotificationTriggerInput) {
  await (prepared ??= prepare());
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: path ? { path } : {},
      // iOS Focus modes delay notifications below the time-sensitive level.
      interruptionLevel: channel === 'rest' ? 'timeSensitive' : 'active',
    },
    trigger,
  });
}

export const deviceNotifications: LocalNotifications = {
  permission: async () => toPermission(await getPermissionsAsync()),
  async requestPermission() {
    await (prepared ??= prepare());
    return toPermission(await requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  schedule: (notice, at) =>
    post(notice, { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: notice.channel }),
  show: (notice) => post(notice, { channelId: notice.channel }),
  async cancel(id) {
    await Promise.all([cancelScheduledNotificationAsync(id), dismissNotificationAsync(id)]);
  },
  onOpened(listener) {
    function open(response: NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      clearLastNotificationResponse();
      listener(path);
    }
    // A tap that launches the app comes before anything listens.
    open(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
