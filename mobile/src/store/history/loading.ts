import type { Day } from '@rackmates/core/time/day';
import { digestsDocument } from '../../storage/digestsDocument';
import type { Disk, StoredDocument } from '../../storage/disk';
import { workoutsDocument } from '../../storage/workoutsDocument';
import type { AppThunk } from '../store';
import { allChunks, chunkOf, type Chunk } from './chunks';
import { digestsLoaded, workoutsLoaded, type HistoryState } from './historySlice';

const readChunks = <Item>(
  read: Disk['read'],
  documentOf: (chunk: Chunk) => StoredDocument<Item[]>,
  chunks: Chunk[],
) => Promise.all(chunks.map(async (chunk) => [chunk, (await read(documentOf(chunk))) ?? []] as const));

export const loadDigests =
  (chunks: Chunk[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { read }) => {
    const { index, digests } = getState().history;
    const missing = chunks.filter((chunk) => index[chunk] && !digests[chunk]);
    if (missing.length > 0) dispatch(digestsLoaded(await readChunks(read, digestsDocument, missing)));
  };

export const loadWorkouts =
  (chunks: Chunk[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { read }) => {
    const { index, workouts } = getState().history;
    const missing = chunks.filter((chunk) => index[chunk] && !workouts[chunk]);
    if (missing.length > 0) dispatch(workoutsLoaded(await readChunks(read, workoutsDocument, missing)));
  };

/** One chunk for each of these workouts that the loaded digests know. */
const locate = ({ digests }: HistoryState, ids: Set<string>) =>
  Object.entries(digests).flatMap(([chunk, held]) => held.filter(({ id }) => ids.has(id)).map(() => chunk));

/** Loads the chunks that hold these workouts and those that cover these days: all that filing them can touch. */
export const loadAround =
  (workoutIds: string[], days: Day[] = []): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { history } = getState();
    const ids = new Set(workoutIds.filter((id) => !history.open[id]));
    if (locate(history, ids).length < ids.size) await dispatch(loadDigests(allChunks(history.index)));
    await dispatch(loadWorkouts([...new Set([...locate(getState().history, ids), ...days.map(chunkOf)])]));
  };
