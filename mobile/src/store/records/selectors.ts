import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';

export const selectBests = (state: RootState) => state.records.bests;

/** Oldest first, and undefined until they are loaded. */
export const selectRecordEntries = createSelector(
  [(state: RootState) => state.records.filed, (state: RootState) => state.records.fresh],
  (filed, fresh) => filed?.concat(fresh).sort((one, other) => one.achievedAt - other.achievedAt),
);
