import type { PastSessions } from '@rackmates/core/live/planning';
import { combineReducers, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { editorReducer, edits } from './editorSlice';

export const { syncedSetsReceived, workoutEndedElsewhere } = edits;

const initialState: PastSessions = {};

const past = createSlice({
  name: 'livePast',
  initialState,
  reducers: {
    pastLoaded: (state, action: PayloadAction<PastSessions>) => void Object.assign(state, action.payload),
  },
  extraReducers: (builder) => builder.addCase(edits.closed, () => ({})),
});

export const { pastLoaded } = past.actions;

/** `editor` is what the device stores. `past` is read again from history, so that a key press writes little. */
export const liveReducer = combineReducers({ editor: editorReducer, past: past.reducer });
