import type { RecordEntry } from '@rackmates/core/records/record';
import { workoutImport, type WorkoutImport } from '@rackmates/core/sync/change';
import type { Verdict } from '@rackmates/core/sync/contract';
import { loadAround } from '../history/loading';
import { loadRecordEntries } from '../records/loadRecordEntries';
import type { AppThunk } from '../store';
import { importsTaken } from './importsSlice';
import { itemQueued } from './queueSlice';

export const readImports =
  (workoutIds: string[]): AppThunk<Promise<WorkoutImport[]>> =>
  async (dispatch, getState) => {
    const [entries] = await Promise.all([dispatch(loadRecordEntries()), dispatch(loadAround(workoutIds))]);
    const entriesOf = new Map(workoutIds.map((id): [string, RecordEntry[]] => [id, []]));
    for (const entry of entries) entriesOf.get(entry.workoutId)?.push(entry);
    return Object.values(getState().history.workouts).flatMap((chunk) =>
      chunk
        .filter(({ id }) => entriesOf.has(id))
        .map((workout) => workoutImport(workout, entriesOf.get(workout.id) ?? [])),
    );
  };

/** Turns a waiting import into an ordinary queue item. */
export const queueImport =
  (write: WorkoutImport, refusal: Verdict['refusal'] = null): AppThunk =>
  (dispatch, getState, { services }) => {
    if (!getState().imports.includes(write.id)) return;
    dispatch(importsTaken([write.id]));
    dispatch(itemQueued({ id: services.newId(), write, queuedAt: services.now(), sealed: true, refusal }));
  };

/** A change to an imported workout must not reach the server before the workout does. */
export const hurryImport =
  (workoutId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!getState().imports.includes(workoutId)) return;
    for (const write of await dispatch(readImports([workoutId]))) dispatch(queueImport(write));
  };
