import { headerOf, workoutEdit } from '@rackmates/core/sync/change';
import type { SyncedWorkout } from '@rackmates/core/sync/mergeWorkout';
import { digestWorkout } from '@rackmates/core/workouts/digest';
import { and, eq } from 'drizzle-orm';
import { byColumn, isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { Refused } from '../http/Refused';
import { setEntries, workouts } from './tables';
import { upsertSets, upsertWorkouts } from './upserts';

export interface WorkoutWrite {
  before: SyncedWorkout | null;
  after: SyncedWorkout;
  stamp: number;
}

const counted = (instant: number | null, now: number) => (instant === null ? null : Math.min(instant, now));

function workoutRow(userId: string, { after, stamp }: WorkoutWrite, now: number) {
  const { volumeKg, sets, prs, xp } = digestWorkout(after);
  return {
    id: after.id,
    userId,
    ...headerOf(after),
    countedStartedAt: Math.min(after.startedAt, now),
    countedEndedAt: counted(after.endedAt, now),
    provisional: after.provisional,
    volumeKg,
    setCount: sets,
    prCount: prs,
    xpEarned: xp,
    stamp,
  };
}

async function writeChangedSets(tx: Database, writes: WorkoutWrite[], now: number) {
  const edits = writes.map(({ before, after }) => workoutEdit(after, [], before ?? undefined));
  for (const { id, removedSetIds } of edits.filter((edit) => edit.removedSetIds.length > 0)) {
    await tx
      .delete(setEntries)
      .where(and(eq(setEntries.workoutId, id), isAnyOf(setEntries.id, removedSetIds)));
  }
  const rows = edits.flatMap(({ id, addedSets, editedSets }) =>
    [...addedSets, ...editedSets].map((set) => ({
      ...set,
      workoutId: id,
      countedAt: counted(set.completedAt, now),
    })),
  );
  if (rows.length > 0) await upsertSets(tx, byColumn(setEntries, rows));
}

/** Stores any number of one lifter's workouts in a few statements, with volume and XP worked out here. */
export async function writeWorkouts(
  tx: Database,
  userId: string,
  writes: WorkoutWrite[],
  now: number,
): Promise<void> {
  if (writes.length === 0) return;
  const rows = writes.map((write) => workoutRow(userId, write, now));
  const written = await upsertWorkouts(tx, byColumn(workouts, rows));
  if (written.rowCount !== rows.length) {
    throw new Refused(403, { code: 'not_yours', message: 'This workout belongs to another account.' });
  }
  await writeChangedSets(tx, writes, now);
}
