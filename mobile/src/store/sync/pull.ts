import type { HeldWorkout, SyncedWorkout } from '@rackmates/core/sync/mergeWorkout';
import { fetchChanges, fetchHistory } from '../../api/sync';
import { meReceived, setupPulled } from '../account/accountSlice';
import { loadAllWorkouts } from '../history/reading';
import { selectUnsentChanges } from '../queue/selectors';
import { judgeWaitingSets } from '../records/judgeWaitingSets';
import { loadRecordEntries } from '../records/loadRecordEntries';
import { entriesReceived } from '../records/recordsSlice';
import type { AppThunk } from '../store';
import { prepareToReceive, receiveWorkouts } from './receiveWorkouts';
import { selectRecordsKnown } from './selectors';
import { changesPulled, historyPulled, pullFailed, pullStarted } from './syncSlice';

const byId = (workouts: SyncedWorkout[], deletedIds: string[] = []) =>
  new Map<string, HeldWorkout>([
    ...workouts.map((workout) => [workout.id, workout] as const),
    ...deletedIds.map((id) => [id, 'deleted'] as const),
  ]);

// Both pulls first read all that they need and then dispatch in one tick, so a page and its cursor are one commit.

const pullChanges =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const before = getState();
    const hadRecords = selectRecordsKnown(before);
    const after = before.sync.position.cursor;
    const page = await fetchChanges(api, { after, workouts: hadRecords ? 'include' : 'skip' });
    const workouts = byId(page.workouts, page.deletedWorkoutIds);
    const completesRecords = !hadRecords && !page.more;
    if (page.entries.length > 0) await dispatch(loadRecordEntries());
    if (completesRecords) await dispatch(loadAllWorkouts());
    await dispatch(prepareToReceive(workouts));

    // A profile that arrived meanwhile, say after a purchase, may be newer than this page's.
    if (getState().account.me === before.account.me) dispatch(meReceived(page.me));
    dispatch(setupPulled({ page, unsent: selectUnsentChanges(getState()) }));
    dispatch(entriesReceived(page.entries));
    dispatch(receiveWorkouts(workouts));
    dispatch(changesPulled({ cursor: page.cursor, more: page.more }));
    if (completesRecords) dispatch(judgeWaitingSets());
  };

const pullHistory =
  (oldest?: Pick<SyncedWorkout, 'id' | 'startedAt'>): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api }) => {
    const page = await fetchHistory(api, { beforeStartedAt: oldest?.startedAt, beforeId: oldest?.id });
    const workouts = byId(page.workouts);
    await dispatch(prepareToReceive(workouts));
    dispatch(receiveWorkouts(workouts));
    dispatch(historyPulled(page));
  };

/** Reads one page from the server, and tells whether one was due. */
export const pullNextPage = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const { isPullDue, position } = getState().sync;
  if (isPullDue) {
    dispatch(pullStarted());
    await dispatch(pullChanges()).catch((error: unknown) => {
      dispatch(pullFailed());
      throw error;
    });
    return true;
  }
  if (position.restore?.stage !== 'workouts') return false;
  await dispatch(pullHistory(position.restore.oldest));
  return true;
};
