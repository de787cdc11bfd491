import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '../../components/ui';
import { useServices } from '../useServices';
import { usePush } from './usePush';

export function usePushMessages(): void {
  const { notifications } = useServices();
  const push = usePush();
  const toast = useToast();
  const linkTo = useLinkTo();

  useEffect(() => notifications.onOpened(linkTo), [notifications, linkTo]);

  useEffect(
    () =>
      push.onMessage(({ topic, title, path }) => {
        // Inside the app, cheers have their banner and rivalries their tab's badge.
        if (topic === 'crew')
          toast({ message: title, action: { label: 'View', onPress: () => linkTo(path) } });
      }),
    [push, toast, linkTo],
  );
}
