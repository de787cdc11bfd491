import type { Workout } from '@rackmates/core/workouts/workout';
import { useNavigation } from '@react-navigation/native';
import { useDialog, useToast } from '../../../components/ui';
import { deleteWorkout } from '../../../store/history/deleteWorkout';
import { useAppDispatch } from '../../../store/hooks';

export function useDeleteWorkout({ id, name }: Workout) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  return async function remove(beforeLeaving?: () => void) {
    const isSure = await dialog.confirm({
      title: `Delete ${name}?`,
      message: 'Its sets, XP, posts and cheers go with it. Your records stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await dispatch(deleteWorkout(id)).then(
      () => {
        beforeLeaving?.();
        navigation.goBack();
      },
      ({ message }: Error) => toast({ kind: 'error', message }),
    );
  };
}
