import { writeAccountJson } from '@rackmates/core/export/accountJson';
import { writeSetsCsv } from '@rackmates/core/export/setsCsv';
import { withUnsent } from '@rackmates/core/export/withUnsent';
import type { Pace } from '@rackmates/core/import/pace';
import { fetchAccountExport } from '../../api/accountExport';
import { selectExerciseLookup } from '../account/selectors';
import { holdsChange } from '../queue/queueItem';
import { selectUnsentChanges } from '../queue/selectors';
import { readImports } from '../queue/unsentImports';
import type { AppThunk } from '../store';
import { loadEveryWorkout } from './everyWorkout';

export type Exporter = (pace: Pace) => AppThunk<Promise<string>>;

export const exportSets: Exporter = (pace) => async (dispatch, getState) =>
  writeSetsCsv(await dispatch(loadEveryWorkout()), selectExerciseLookup(getState()), pace);

export const exportAccount: Exporter =
  (pace) =>
  async (dispatch, getState, { api }) => {
    // The queue is read first: what it delivers meanwhile is then in both copies, never in neither.
    const state = getState();
    const unsent = [...(await dispatch(readImports(state.imports))), ...selectUnsentChanges(state)];
    const unsentPostsAndMessages = state.queue.filter((item) => !holdsChange(item)).map(({ write }) => write);
    const account = withUnsent(await fetchAccountExport(api), unsent);
    return writeAccountJson({ ...account, unsentPostsAndMessages }, pace);
  };
