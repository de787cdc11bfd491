import type { Pace } from '@rackmates/core/import/pace';
import { importBatches } from '@rackmates/core/import/plan/batches';
import type { Holdings } from '@rackmates/core/import/plan/holdings';
import type { ImportPlan } from '@rackmates/core/import/plan/planImport';
import { selectCustomExercises, selectMe } from '../account/selectors';
import { saveCustomExercise } from '../account/thunks';
import { importWorkouts } from '../history/importWorkouts';
import { selectDeletedWorkoutIds } from '../history/selectors';
import { loadRecordEntries } from '../records/loadRecordEntries';
import type { AppThunk } from '../store';
import { loadEveryWorkout } from './everyWorkout';

export const loadHoldings = (): AppThunk<Promise<Holdings>> => async (dispatch, getState) => {
  const [workouts, entries] = await Promise.all([
    dispatch(loadEveryWorkout()),
    dispatch(loadRecordEntries()),
  ]);
  const state = getState();
  const me = selectMe(state);
  return {
    // Friends know the account's id, and must not be able to work out and claim the ids of its imports.
    idSeed: `${me.id} ${me.createdAt}`,
    workouts,
    entries,
    deletedWorkoutIds: selectDeletedWorkoutIds(state),
    exercises: selectCustomExercises(state),
  };
};

/** Stores the plan a batch at a time, and gives the number of PRs in it. */
export const carryOutImport =
  (plan: ImportPlan, confirmedRows: readonly number[], pace: Pace): AppThunk<Promise<number>> =>
  async (dispatch, _getState, { services }) => {
    const stored = { workouts: 0, prs: 0 };
    for (const batch of importBatches(plan, confirmedRows, services.now())) {
      await pace(stored.workouts / plan.workouts.length);
      for (const exercise of batch.exercises) dispatch(saveCustomExercise(exercise));
      await dispatch(importWorkouts(batch));
      stored.workouts += batch.workouts.length;
      stored.prs += batch.entries.length;
    }
    return stored.prs;
  };
