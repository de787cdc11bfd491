import { findNewRecords, type NewRecord } from '@rackmates/core/records/detection';
import type { RecordKind } from '@rackmates/core/records/record';
import { suspectedSlip } from '@rackmates/core/records/slips';
import type { Workout } from '@rackmates/core/workouts/workout';
import { selectExerciseUsage } from '../history/selectors';
import { selectBests } from '../records/selectors';
import type { AppThunk } from '../store';
import { selectRecordsKnown } from '../sync/selectors';

export interface Slip extends NewRecord {
  kind: RecordKind;
}

export interface Verdict {
  records: NewRecord[];
  /** The records that must be asked about before they count. */
  slips: Slip[];
}

/** Changes nothing. Sets logged before a new phone has the account's records are judged when those arrive. */
export const judgeChange =
  (before: Workout, after: Workout): AppThunk<Verdict> =>
  (_dispatch, getState, { services: { now, newId } }) => {
    const state = getState();
    if (!selectRecordsKnown(state)) return { records: [], slips: [] };
    const records = findNewRecords(before, after, { bests: selectBests(state), now: now(), newId });
    const slips = records.flatMap(({ entry, beaten }) => {
      const kind = suspectedSlip(beaten, entry, entry.exerciseId in selectExerciseUsage(state));
      return kind ? { entry, beaten, kind } : [];
    });
    return { records, slips };
  };
