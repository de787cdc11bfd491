import { toWorkout } from '@rackmates/core/live/conversion';
import type { Block, Draft } from '@rackmates/core/live/draft';
import { emptyDraft, planBlock, repeatWorkout, type Planner } from '@rackmates/core/live/planning';
import { SESSIONS_READ } from '@rackmates/core/prediction/situation';
import type { SplitDay } from '@rackmates/core/splits/split';
import type { Workout } from '@rackmates/core/workouts/workout';
import { selectExerciseLookup, selectPreferences } from '../account/selectors';
import { loadExerciseSessions } from '../history/reading';
import { saveWorkout } from '../history/saveWorkout';
import type { AppThunk } from '../store';
import { refreshGuesses } from './editLive';
import { edits } from './editorSlice';
import { pastLoaded } from './liveSlice';
import { selectDraft, selectPast } from './selectors';

const USUAL_SETS = 3;

interface Plan {
  repeat?: Workout;
  splitDay?: SplitDay;
}

/** History that cannot be read costs an exercise its prefill, and must not stop the lifter from logging. */
export const loadPast =
  (exerciseIds: string[]): AppThunk<Promise<Planner>> =>
  async (dispatch, getState, { services }) => {
    const read = await Promise.allSettled(
      [...new Set(exerciseIds)].map(
        async (id) => [id, await dispatch(loadExerciseSessions(id, SESSIONS_READ))] as const,
      ),
    );
    dispatch(
      pastLoaded(Object.fromEntries(read.flatMap((one) => (one.status === 'fulfilled' ? [one.value] : [])))),
    );
    return { past: selectPast(getState()), unit: selectPreferences(getState()).unit, newId: services.newId };
  };

export const planBlocks =
  (exerciseIds: string[]): AppThunk<Promise<Block[]>> =>
  async (dispatch, getState) => {
    const planner = await dispatch(loadPast(exerciseIds));
    // Only after the last exercise does the dock offer one more. Among several, a single row would send it on too soon.
    const emptyRows = exerciseIds.length > 1 ? USUAL_SETS : 1;
    return exerciseIds.map((id) => planBlock(selectExerciseLookup(getState())(id), planner, emptyRows));
  };

const planDraft =
  ({ repeat, splitDay }: Plan): AppThunk<Promise<Draft>> =>
  async (dispatch, getState, { services }) => {
    const draft = emptyDraft(services.newId(), services.now());
    if (splitDay) {
      const blocks = await dispatch(planBlocks(splitDay.exerciseIds));
      return { ...draft, name: splitDay.name, splitDayId: splitDay.id, blocks };
    }
    if (!repeat) return draft;
    const planner = await dispatch(loadPast(repeat.sets.map((set) => set.exerciseId)));
    return repeatWorkout(draft, repeat, selectExerciseLookup(getState()), planner);
  };

/** Never replaces a live workout, so a double tap starts one. */
export const startLive =
  (plan: Plan = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const draft = await dispatch(planDraft(plan));
    if (selectDraft(getState())) return;
    dispatch(edits.opened(draft));
    dispatch(refreshGuesses([]));
    await dispatch(saveWorkout({ workout: toWorkout(draft) }));
  };
