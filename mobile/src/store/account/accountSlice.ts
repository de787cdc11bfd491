import type { CustomExercise, ExerciseSettings } from '@rackmates/core/exercises/exercise';
import type { Split } from '@rackmates/core/splits/split';
import type { Change, SetupChange } from '@rackmates/core/sync/change';
import type { ChangesPage } from '@rackmates/core/sync/contract';
import { applyEdit, editBetween } from '@rackmates/core/sync/edit';
import type { Me } from '@rackmates/core/users/contract';
import { DEFAULT_PREFERENCES, type Preferences } from '@rackmates/core/users/preferences';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

interface AccountState {
  /** Null only in the reducer's own initial state, which a store never starts from. */
  me: Me | null;
  preferences: Preferences;
  exercises: Record<string, CustomExercise>;
  exerciseSettings: Record<string, ExerciseSettings>;
  splits: Record<string, Split>;
}

const initialState: AccountState = {
  me: null,
  preferences: DEFAULT_PREFERENCES,
  exercises: {},
  exerciseSettings: {},
  splits: {},
};

export const firstAccountState = (me: Me): AccountState => ({
  ...initialState,
  me,
  preferences: { ...DEFAULT_PREFERENCES, unit: me.unit },
});

/** Most pulls repeat what is known. Keeping the old object spares a render and a write. */
const newerOrSame = <Value extends object>(held: Value | null, received: Value): Value =>
  held && editBetween(held, received).edited.length === 0 ? held : received;

function apply(state: AccountState, change: Change) {
  const { exercises, exerciseSettings, splits } = state;
  if (change.kind === 'preferences') state.preferences = applyEdit(state.preferences, change);
  if (change.kind === 'exercise') exercises[change.id] = applyEdit(exercises[change.id], change);
  if (change.kind === 'split') splits[change.id] = applyEdit(splits[change.id], change);
  if (change.kind === 'exerciseSettings') {
    exerciseSettings[change.id] = applyEdit(exerciseSettings[change.id], change);
  }
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    meReceived(state, { payload }: PayloadAction<Me>) {
      state.me = newerOrSame(state.me, payload);
    },
    setupChanged: (state, { payload }: PayloadAction<SetupChange>) => apply(state, payload),
    setupPulled(
      state,
      { payload: { page, unsent } }: PayloadAction<{ page: ChangesPage; unsent: Change[] }>,
    ) {
      const heldPreferences = current(state.preferences);
      state.preferences = page.preferences;
      for (const exercise of page.exercises) state.exercises[exercise.id] = exercise;
      for (const split of page.splits) state.splits[split.id] = split;
      Object.assign(state.exerciseSettings, page.exerciseSettings);
      for (const change of unsent) apply(state, change);
      state.preferences = newerOrSame(heldPreferences, state.preferences);
    },
  },
});

export const { meReceived, setupChanged, setupPulled } = accountSlice.actions;
