import { and, eq, type SQL } from 'drizzle-orm';
import { incomingRow, isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { deletedWorkouts, workouts } from './tables';

interface Deletion {
  workoutId: string;
  stamp: number;
}

/** Leaves a tombstone even for a workout that never arrived, since a delayed copy still may. */
export async function deleteWorkouts(tx: Database, userId: string, deletions: Deletion[]): Promise<void> {
  if (deletions.length === 0) return;
  const ids = deletions.map(({ workoutId }) => workoutId);
  await tx.delete(workouts).where(and(eq(workouts.userId, userId), isAnyOf(workouts.id, ids)));
  await tx
    .insert(deletedWorkouts)
    .values(deletions.map(({ workoutId, stamp }) => ({ userId, id: workoutId, stamp })))
    .onConflictDoUpdate({
      target: [deletedWorkouts.userId, deletedWorkouts.id],
      set: incomingRow(deletedWorkouts),
    });
}

export async function readDeletedIds(db: Database, where: SQL | undefined): Promise<string[]> {
  const rows = await db.select({ id: deletedWorkouts.id }).from(deletedWorkouts).where(where);
  return rows.map(({ id }) => id);
}

export const selectTombstones = prepared(
  'select_tombstones',
  (db, slot: Slot<{ userId: string; ids: string[] }>) =>
    db
      .select({ id: deletedWorkouts.id })
      .from(deletedWorkouts)
      .where(and(eq(deletedWorkouts.userId, slot('userId')), isAnyOf(deletedWorkouts.id, slot('ids')))),
);
