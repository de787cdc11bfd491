import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { NotificationPermission } from '../../services/notifications/notifications';

/** Read again on each return to the app, since it is changed in the phone's own settings. */
export function useNotificationPermission() {
  const { notifications, foreground } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const read = () => void notifications.permission().then(setPermission);
    read();
    return foreground.subscribe(read);
  }, [notifications, foreground]);
  return { permission, request: () => notifications.requestPermission().then(setPermission) };
}
