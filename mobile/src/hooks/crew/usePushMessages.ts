import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '../../components/ui';
import { useServices } from '../useServices';
import { usePush } from './usePush';

export function usePushMessages(): void {
  const { notifications } = useServices();
  const push = usePush();
  const toast = useToast();
  const linkTo = useLinkTo();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.onOpened((path) => {
        // `linkTo` would push a second LiveWorkout when another screen covers the first.
        if (path === '/workout') navigation.navigate('LiveWorkout', undefined, { pop: true });
        else linkTo(path);
      }),
    [notifications, navigation, linkTo],
  );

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
