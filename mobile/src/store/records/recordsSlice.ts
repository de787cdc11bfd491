import { raiseBests, type Bests, type RecordEntry } from '@rackmates/core/records/record';
import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

interface RecordsState {
  bests: Record<string, Bests>;
  /** Entries made here that no pull has brought back yet. They are few, so a PR never rewrites the rest. */
  fresh: RecordEntry[];
  /** Every other entry, and null until something needs them. */
  filed: RecordEntry[] | null;
}

const initialState: RecordsState = { bests: {}, fresh: [], filed: null };

function raise({ bests }: RecordsState, entries: RecordEntry[]) {
  for (const entry of entries) bests[entry.exerciseId] = raiseBests(bests[entry.exerciseId] ?? {}, entry);
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsSet(state, { payload: entries }: PayloadAction<RecordEntry[]>) {
      raise(state, entries);
      state.fresh.push(...entries);
    },
    entriesLoaded(state, { payload: entries }: PayloadAction<RecordEntry[]>) {
      state.filed ??= freeze(entries);
    },
    entriesReceived(state, { payload: entries }: PayloadAction<RecordEntry[]>) {
      if (entries.length === 0) return;
      const filed = original(state)?.filed;
      if (!filed) throw new Error('Record entries must be loaded before more are filed');
      const filedIds = new Set(filed.map(({ id }) => id));
      const receivedIds = new Set(entries.map(({ id }) => id));
      const unseen = entries.filter(({ id }) => !filedIds.has(id));
      raise(state, unseen);
      if (unseen.length > 0) state.filed = freeze([...filed, ...unseen]);
      state.fresh = state.fresh.filter(({ id }) => !receivedIds.has(id));
    },
  },
});

export const { recordsSet, entriesLoaded, entriesReceived } = recordsSlice.actions;
