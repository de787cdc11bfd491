import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

/** The ids of imported workouts that wait to upload. Their contents stay in history, so the queue stays small. */
export const importsSlice = createSlice({
  name: 'imports',
  initialState: [] as string[],
  reducers: {
    importsAdded: (waiting, { payload: ids }: PayloadAction<string[]>) => [...current(waiting), ...ids],
    importsTaken(waiting, { payload: ids }: PayloadAction<string[]>) {
      const taken = new Set(ids);
      return current(waiting).filter((id) => !taken.has(id));
    },
  },
});

export const { importsAdded, importsTaken } = importsSlice.actions;
