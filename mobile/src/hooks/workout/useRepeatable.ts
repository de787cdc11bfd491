import type { CustomExercise } from '@rackmates/core/exercises/exercise';
import { customSlotsLeft, takesCustomSlot } from '@rackmates/core/premium/gates';
import type { Workout } from '@rackmates/core/workouts/workout';
import { useDialog, useToast } from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { formatNames } from '../../format/words';
import { selectCustomExercises } from '../../store/account/selectors';
import { saveCustomExercise } from '../../store/account/thunks';
import { loadWorkout } from '../../store/history/reading';
import { useAppStore } from '../../store/hooks';
import { usePremium } from '../premium/usePremium';

const namesOf = (exercises: CustomExercise[]) => formatNames(exercises.map(({ name }) => name));

/** Loads a workout to repeat, without any deleted or history-only exercise that the lifter does not restore. */
export function useRepeatable() {
  const store = useAppStore();
  const dialog = useDialog();
  const toast = useToast();
  const { isPremium, unlock } = usePremium();

  async function countToRestore(retired: CustomExercise[]) {
    const wanted = await dialog.confirm({
      title: `Restore ${formatCount(retired.length, 'exercise')}?`,
      message: `Not in your exercise list: ${namesOf(retired)}. Restoring one counts as a custom exercise.`,
      confirmLabel: 'Restore',
      cancelLabel: 'Leave out',
    });
    if (!wanted) return 0;
    const slots = customSlotsLeft(isPremium, selectCustomExercises(store.getState()));
    return slots >= retired.length || (await unlock('customExercises')) ? retired.length : slots;
  }

  async function withoutRetired(workout: Workout): Promise<Workout> {
    const retired = selectCustomExercises(store.getState()).filter(
      (exercise) => !takesCustomSlot(exercise) && workout.sets.some((set) => set.exerciseId === exercise.id),
    );
    if (retired.length === 0) return workout;
    const count = await countToRestore(retired);
    for (const exercise of retired.slice(0, count)) {
      store.dispatch(saveCustomExercise({ ...exercise, deletedAt: null, historyOnly: false }));
    }
    const leftOut = retired.slice(count);
    if (leftOut.length > 0) toast({ message: `Left out ${namesOf(leftOut)}` });
    return {
      ...workout,
      sets: workout.sets.filter((set) => !leftOut.some(({ id }) => id === set.exerciseId)),
    };
  }

  return async (workoutId: string): Promise<Workout | null> => {
    const workout = await store.dispatch(loadWorkout(workoutId)).catch(() => null);
    if (!workout)
      toast({ kind: 'error', message: 'That workout couldn’t be read from this phone. Try again.' });
    return workout && withoutRetired(workout);
  };
}
