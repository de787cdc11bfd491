import type { Workout } from '@rackmates/core/workouts/workout';
import { loadAllWorkouts } from '../history/reading';
import type { AppThunk } from '../store';

/** The finished workouts and the live one, sent or not. */
export const loadEveryWorkout = (): AppThunk<Promise<Workout[]>> => async (dispatch, getState) => {
  const filed = await dispatch(loadAllWorkouts());
  const { open } = getState().history;
  return [...filed.filter(({ id }) => !open[id]), ...Object.values(open)].filter(
    ({ state }) => state !== 'discarded',
  );
};
