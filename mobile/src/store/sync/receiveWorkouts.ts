import { isWorkoutChange, workoutEdit } from '@rackmates/core/sync/change';
import { mergeWorkout, workoutOf, type HeldWorkout } from '@rackmates/core/sync/mergeWorkout';
import type { SetEntry, Workout } from '@rackmates/core/workouts/workout';
import { openWorkoutSaved, workoutsFiled, type Filing } from '../history/historySlice';
import { loadAround } from '../history/loading';
import { syncedSetsReceived, workoutEndedElsewhere } from '../live/liveSlice';
import { importsTaken } from '../queue/importsSlice';
import { selectUnsentChanges } from '../queue/selectors';
import type { AppThunk, RootState } from '../store';

type Pulled = Map<string, HeldWorkout>;

/** The server's copies as they will be once this device's unsent changes have reached them. */
function withUnsent(state: RootState, pulled: Pulled): Pulled {
  const merged = new Map(pulled);
  for (const change of selectUnsentChanges(state).filter(isWorkoutChange)) {
    if (merged.has(change.id)) merged.set(change.id, mergeWorkout(merged.get(change.id), change));
  }
  return merged;
}

export const prepareToReceive =
  (pulled: Pulled): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const days = [...withUnsent(getState(), pulled).values()].flatMap((held) => workoutOf(held)?.day ?? []);
    return dispatch(loadAround([...pulled.keys()], days));
  };

/** The server can know sets that the live workout lacks: those sent while this device could not save. */
const updateLiveWorkout =
  (live: Workout, sets: SetEntry[]): AppThunk =>
  (dispatch) => {
    const { addedSets, editedSets, removedSetIds } = workoutEdit({ ...live, sets }, [], live);
    const changedSets = [...addedSets, ...editedSets];
    if (changedSets.length === 0) return;
    const onlyHere = live.sets.filter(({ id }) => removedSetIds.includes(id));
    dispatch(openWorkoutSaved({ ...live, sets: [...sets, ...onlyHere] }));
    dispatch(syncedSetsReceived({ workoutId: live.id, sets: changedSets, removedSetIds: [] }));
  };

/** A live workout stays with the phone that started it. Other phones show it once it is finished. */
export const receiveWorkouts =
  (pulled: Pulled): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const filing: Filing = {};
    for (const [id, held] of withUnsent(state, pulled)) {
      const open = state.history.open[id];
      const isLiveHere = open?.state === 'live';
      if (isLiveHere && held !== 'deleted' && (held.state === 'live' || held.provisional)) {
        dispatch(updateLiveWorkout(open, held.sets));
        continue;
      }
      if (isLiveHere) dispatch(workoutEndedElsewhere(id));
      filing[id] = workoutOf(held);
    }
    dispatch(workoutsFiled(filing));
    // An import that comes back has arrived, even if the reply that said so was lost.
    if (state.imports.some((id) => pulled.has(id))) dispatch(importsTaken([...pulled.keys()]));
  };
