import { findNewRecords } from '@rackmates/core/records/detection';
import { dropSuspectedSlips } from '@rackmates/core/records/slips';
import { saveLoadedWorkout } from '../history/saveWorkout';
import { syncedSetsReceived } from '../live/liveSlice';
import type { AppThunk } from '../store';
import { selectBests } from './selectors';

/**
 * Finds the PRs among the sets that a new phone logged before it had the account's records. Those are all the
 * workouts that it holds, since the others are restored afterwards. Their chunks must be loaded.
 */
export const judgeWaitingSets =
  (): AppThunk =>
  (dispatch, getState, { services }) => {
    const { open, workouts } = getState().history;
    const logged = [...Object.values(workouts).flat(), ...Object.values(open)]
      .filter((workout) => !workout.imported)
      .sort((one, other) => one.startedAt - other.startedAt);
    for (const workout of logged) {
      const asLifted = [...workout.sets].sort(
        (one, other) => (one.completedAt ?? 0) - (other.completedAt ?? 0),
      );
      const bests = selectBests(getState());
      const entries = findNewRecords(
        { ...workout, sets: [] },
        { ...workout, state: 'finished', sets: dropSuspectedSlips(asLifted, bests) },
        { bests, now: services.now(), newId: services.newId },
      ).map(({ entry }) => entry);
      const sets = workout.sets.map((set) =>
        entries.some(({ setId }) => setId === set.id) ? { ...set, isPr: true } : set,
      );
      dispatch(saveLoadedWorkout({ workout: { ...workout, sets }, entries }));
      const flagged = sets.filter((set) => set.isPr);
      dispatch(syncedSetsReceived({ workoutId: workout.id, sets: flagged, removedSetIds: [] }));
    }
  };
