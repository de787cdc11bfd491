import { takesCustomSlot } from '@rackmates/core/premium/gates';
import type { Workout } from '@rackmates/core/workouts/workout';
import { useDialog, useToast } from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { formatNames } from '../../format/words';
import { selectCustomExercises } from '../../store/account/selectors';
import { loadWorkout } from '../../store/history/reading';
import { useAppStore } from '../../store/hooks';
import { useRestoreExercises } from '../exercises/useRestoreExercises';

/** Loads a workout to repeat, without its deleted or history-only exercises unless the lifter restores them. */
export function useRepeatable() {
  const store = useAppStore();
  const dialog = useDialog();
  const toast = useToast();
  const restore = useRestoreExercises();

  async function offerToRestore(workout: Workout): Promise<Workout> {
    const retired = selectCustomExercises(store.getState()).filter(
      (exercise) => !takesCustomSlot(exercise) && workout.sets.some((set) => set.exerciseId === exercise.id),
    );
    if (retired.length === 0) return workout;
    const names = formatNames(retired.map(({ name }) => name));
    const wanted = await dialog.confirm({
      title: `Restore ${formatCount(retired.length, 'exercise')}?`,
      message: `Not in your exercise list: ${names}. Each one restored counts as a custom exercise.`,
      confirmLabel: 'Restore',
      cancelLabel: 'Leave out',
    });
    if (wanted && (await restore(retired))) return workout;
    toast({ message: `Left out ${names}` });
    return {
      ...workout,
      sets: workout.sets.filter((set) => !retired.some(({ id }) => id === set.exerciseId)),
    };
  }

  return async (workoutId: string): Promise<Workout | null> => {
    const workout = await store.dispatch(loadWorkout(workoutId)).catch(() => null);
    if (!workout)
      toast({ kind: 'error', message: 'That workout couldn’t be read from this phone. Try again.' });
    return workout && offerToRestore(workout);
  };
}
