import { headerOf, workoutEdit } from '@rackmates/core/sync/change';
import type { SyncedWorkout } from '@rackmates/core/sync/mergeWorkout';
import { digestWorkout } from '@rackmates/core/workouts/digest';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { incomingRow, isAnyOf, manyRows } from '../db/bulk';
import type { Database } from '../db/database';
import { Refused } from '../http/Refused';
import { setEntries, workouts } from './tables';

export interface WorkoutWrite {
  before: SyncedWorkout | null;
  after: SyncedWorkout;
  stamp: number;
}

const counted = (instant: number | null, now: number) => (instant === null ? null : Math.min(instant, now));

/** A future time counts as its first arrival, so the counted time moves only when the time itself is edited. */
const keptWhileSame = (incoming: Record<string, SQL>, time: PgColumn, countedTime: PgColumn) =>
  sql`case when ${time} = ${incoming[time.name]} then ${countedTime} else ${incoming[countedTime.name]} end`;

const incomingWorkout = incomingRow(workouts);
const WORKOUT_UPDATE = {
  ...incomingWorkout,
  countedStartedAt: keptWhileSame(incomingWorkout, workouts.startedAt, workouts.countedStartedAt),
  countedEndedAt: keptWhileSame(incomingWorkout, workouts.endedAt, workouts.countedEndedAt),
};

const incomingSet = incomingRow(setEntries);
const SET_UPDATE = {
  ...incomingSet,
  countedAt: keptWhileSame(incomingSet, setEntries.completedAt, setEntries.countedAt),
};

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
  if (rows.length === 0) return;
  await tx
    .insert(setEntries)
    .select(manyRows(setEntries, rows))
    .onConflictDoUpdate({ target: [setEntries.workoutId, setEntries.id], set: SET_UPDATE });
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
  const written = await tx
    .insert(workouts)
    .select(manyRows(workouts, rows))
    .onConflictDoUpdate({ target: workouts.id, set: WORKOUT_UPDATE, setWhere: eq(workouts.userId, userId) });
  if (written.rowCount !== rows.length) {
    throw new Refused(403, { code: 'not_yours', message: 'This workout belongs to another account.' });
  }
  await writeChangedSets(tx, writes, now);
}
