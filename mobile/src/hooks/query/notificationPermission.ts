import { useQuery } from '@tanstack/react-query';
import { useAppDispatch } from '../../store/hooks';
import { placeRestAlert } from '../../store/live/restAlerts';
import { useServices } from '../useServices';

/** Read again on each return to the app, since it is changed in the phone's own settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.permission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function ask() {
    await notifications.requestPermission();
    await Promise.all([refetch(), dispatch(placeRestAlert())]);
  }

  return { permission, ask };
}
