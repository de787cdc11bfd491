import type { RecordEntry } from '@rackmates/core/records/record';
import { entriesDocument } from '../../storage/entriesDocument';
import type { AppThunk } from '../store';
import { entriesLoaded } from './recordsSlice';
import { selectRecordEntries } from './selectors';

/** Oldest first. */
export const loadRecordEntries =
  (): AppThunk<Promise<RecordEntry[]>> =>
  async (dispatch, getState, { read }) => {
    if (!getState().records.filed) dispatch(entriesLoaded((await read(entriesDocument)) ?? []));
    return selectRecordEntries(getState()) ?? [];
  };
