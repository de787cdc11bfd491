import { digestWorkout, type WorkoutDigest } from '@rackmates/core/workouts/digest';
import type { Workout } from '@rackmates/core/workouts/workout';
import { createSlice, current, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { chunkOf, summarise, type Chunk, type HistoryIndex } from './chunks';

export interface HistoryState {
  /** Workouts that are in no chunk: the live one as last saved, and any that ended and wait to be filed. */
  open: Record<string, Workout>;
  index: HistoryIndex;
  /** Kept so that importing a file again does not bring these back. */
  deletedIds: string[];
  /** The chunks loaded so far, each newest first. The lists are frozen, which stops Immer from walking them. */
  digests: Record<Chunk, WorkoutDigest[]>;
  workouts: Record<Chunk, Workout[]>;
}

/** By id, each workout as it now stands, or null if it is deleted. Only finished ones are kept. */
export type Filing = Record<string, Workout | null>;

const initialState: HistoryState = { open: {}, index: {}, deletedIds: [], digests: {}, workouts: {} };

function newestFirst(one: Workout, other: Workout) {
  if (one.day !== other.day) return one.day < other.day ? 1 : -1;
  return other.startedAt - one.startedAt || (one.id < other.id ? 1 : -1);
}

function changedChunks({ index, workouts }: HistoryState, filing: Filing) {
  const changed: Record<Chunk, Workout[]> = {};
  for (const [chunk, held] of Object.entries(workouts)) {
    const others = held.filter(({ id }) => !(id in filing));
    if (others.length < held.length) changed[chunk] = others;
  }
  for (const workout of Object.values(filing)) {
    if (workout?.state !== 'finished') continue;
    const chunk = chunkOf(workout.day);
    if (index[chunk] && !workouts[chunk]) throw new Error(`${chunk} must be loaded before it is changed`);
    (changed[chunk] ??= [...(workouts[chunk] ?? [])]).push(workout);
  }
  return Object.entries(changed);
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    digestsLoaded(state, { payload }: PayloadAction<(readonly [Chunk, WorkoutDigest[]])[]>) {
      for (const [chunk, digests] of payload) state.digests[chunk] ??= freeze(digests);
    },
    workoutsLoaded(state, { payload }: PayloadAction<(readonly [Chunk, Workout[]])[]>) {
      for (const [chunk, workouts] of payload) state.workouts[chunk] ??= freeze(workouts);
    },
    openWorkoutSaved(state, { payload: workout }: PayloadAction<Workout>) {
      state.open[workout.id] = freeze(workout);
    },
    workoutsFiled(state, { payload: filing }: PayloadAction<Filing>) {
      for (const [chunk, workouts] of changedChunks(current(state), filing)) {
        const digests = workouts.sort(newestFirst).map(digestWorkout);
        const summary = summarise(digests);
        state.workouts[chunk] = freeze(workouts);
        state.digests[chunk] = freeze(digests);
        if (summary) state.index[chunk] = summary;
        else delete state.index[chunk];
      }
      for (const id of Object.keys(state.open)) if (id in filing) delete state.open[id];
      const deletedIds = Object.keys(filing).filter((id) => filing[id] === null);
      if (deletedIds.length > 0) state.deletedIds = [...new Set([...state.deletedIds, ...deletedIds])];
    },
  },
});

export const { digestsLoaded, workoutsLoaded, openWorkoutSaved, workoutsFiled } = historySlice.actions;
