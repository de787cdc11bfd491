import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import type { ExerciseSession, Workout } from '@rackmates/core/workouts/workout';
import type { AppThunk } from '../store';
import { allChunks, chunksWithExercise } from './chunks';
import { loadAround, loadDigests, loadWorkouts } from './loading';
import { joinChunks, selectIndex, findWorkout, sessionsOf } from './selectors';

export const loadWorkout =
  (id: string): AppThunk<Promise<Workout | null>> =>
  async (dispatch, getState) => {
    await dispatch(loadAround([id]));
    return findWorkout(getState().history, id) ?? null;
  };

/** Newest first. */
export const loadExerciseSessions =
  (exerciseId: string, limit = Infinity): AppThunk<Promise<ExerciseSession[]>> =>
  async (dispatch, getState) => {
    const chunks = chunksWithExercise(selectIndex(getState()), exerciseId, limit);
    await dispatch(loadWorkouts(chunks));
    return sessionsOf(joinChunks(getState().history.workouts, chunks) ?? [], exerciseId, limit);
  };

/** Newest first. */
export const loadAllDigests = (): AppThunk<Promise<WorkoutDigest[]>> => async (dispatch, getState) => {
  const chunks = allChunks(selectIndex(getState()));
  await dispatch(loadDigests(chunks));
  return joinChunks(getState().history.digests, chunks) ?? [];
};

/** Every finished workout, newest first. */
export const loadAllWorkouts = (): AppThunk<Promise<Workout[]>> => async (dispatch, getState) => {
  const chunks = allChunks(selectIndex(getState()));
  await dispatch(loadWorkouts(chunks));
  return joinChunks(getState().history.workouts, chunks) ?? [];
};
