import type { CustomExercise } from '@rackmates/core/exercises/exercise';
import { describeExercise } from '@rackmates/core/exercises/labels';
import { takesCustomSlot } from '@rackmates/core/premium/gates';
import { useNavigation } from '@react-navigation/native';
import { useDialog, useMenu } from '../../components/ui';
import { useRestoreExercises } from '../../hooks/exercises/useRestoreExercises';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { saveCustomExercise } from '../../store/account/thunks';

export function useExerciseMenu() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const showMenu = useMenu();
  const restore = useRestoreExercises();
  const { now } = useServices();

  async function remove(exercise: CustomExercise) {
    const isSure = await dialog.confirm({
      title: `Delete ${exercise.name}?`,
      message: 'It leaves the picker. Your past workouts and records keep it.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure) dispatch(saveCustomExercise({ ...exercise, deletedAt: now() }));
  }

  return (exercise: CustomExercise) =>
    showMenu({
      title: exercise.name,
      subtitle: describeExercise(exercise),
      items: [
        {
          label: 'Edit exercise',
          icon: 'pencil',
          onPress: () => navigation.navigate('ExerciseForm', { exerciseId: exercise.id }),
        },
        takesCustomSlot(exercise)
          ? { label: 'Delete exercise', icon: 'trash', destructive: true, onPress: () => remove(exercise) }
          : { label: 'Add to the picker', icon: 'add-circle', onPress: () => restore([exercise]) },
      ],
    });
}
