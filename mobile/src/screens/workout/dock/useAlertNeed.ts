import { useNotificationPermission } from '../../../hooks/query/notificationPermission';
import { useServices } from '../../../hooks/useServices';

export interface AlertNeed {
  kind: 'ask' | 'denied' | 'exact';
  message: string;
  action: { label: string; onPress: () => Promise<void> };
}

/** What stands between the lifter and an alert that comes on time, with the way to clear it. */
export function useAlertNeed(): AlertNeed | null {
  const { notifications } = useServices();
  const { permission, ask } = useNotificationPermission();
  if (permission === 'unasked') {
    const message = 'Get an alert when rest is over, even with your phone locked.';
    return { kind: 'ask', message, action: { label: 'Allow', onPress: ask } };
  }
  if (permission === 'denied') {
    const message = 'Notifications are off, so a locked phone won’t alert you.';
    return {
      kind: 'denied',
      message,
      action: { label: 'Turn on', onPress: () => notifications.openSettings() },
    };
  }
  const onPress = notifications.openExactAlarmSettings;
  if (!permission || !onPress) return null;
  const message = 'Android delays rest alerts unless “Alarms & reminders” is on.';
  return { kind: 'exact', message, action: { label: 'Open', onPress } };
}
