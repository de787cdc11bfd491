import type { Workout } from '@rackmates/core/workouts/workout';
import { useToast } from '../../components/ui';
import { loadWorkout } from '../../store/history/reading';
import { useAppStore } from '../../store/hooks';

/** Loads a workout to repeat. */
export function useRepeatable() {
  const store = useAppStore();
  const toast = useToast();

  return async (workoutId: string): Promise<Workout | null> => {
    const workout = await store.dispatch(loadWorkout(workoutId)).catch(() => null);
    if (!workout)
      toast({ kind: 'error', message: 'That workout couldn’t be read from this phone. Try again.' });
    return workout;
  };
}
