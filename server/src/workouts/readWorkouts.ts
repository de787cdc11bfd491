import { headerOf } from '@rackmates/core/sync/change';
import { bySetOrder, type SyncedWorkout } from '@rackmates/core/sync/mergeWorkout';
import type { SetEntry } from '@rackmates/core/workouts/workout';
import { desc, getTableColumns, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { setEntries, workouts } from './tables';

const { countedAt: _countedAt, ...setColumns } = getTableColumns(setEntries);

const selectSets = prepared('select_sets', (db, slot: Slot<{ ids: string[] }>) =>
  db
    .select(setColumns)
    .from(setEntries)
    .where(isAnyOf(setEntries.workoutId, slot('ids'))),
);

async function withSets(db: Database, rows: (typeof workouts.$inferSelect)[]): Promise<SyncedWorkout[]> {
  if (rows.length === 0) return [];
  const setsOf = new Map(rows.map(({ id }): [string, SetEntry[]] => [id, []]));
  for (const { workoutId, ...set } of await selectSets(db, { ids: [...setsOf.keys()] })) {
    setsOf.get(workoutId)?.push(set);
  }
  return rows.map((row) => ({
    id: row.id,
    ...headerOf(row),
    provisional: row.provisional,
    sets: setsOf.get(row.id)?.sort(bySetOrder) ?? [],
  }));
}

/** Whole workouts with their sets, newest first. */
export async function readWorkouts(db: Database, where: SQL | undefined, limit?: number) {
  const query = db.select().from(workouts).where(where).orderBy(desc(workouts.startedAt), desc(workouts.id));
  return withSets(db, await (limit === undefined ? query : query.limit(limit)));
}

// By id alone: given the owner too, PostgreSQL may plan a walk through all of that lifter's workouts.
const selectById = prepared('select_workouts', (db, slot: Slot<{ ids: string[] }>) =>
  db
    .select()
    .from(workouts)
    .where(isAnyOf(workouts.id, slot('ids'))),
);

export async function readOwnWorkouts(db: Database, userId: string, ids: string[]) {
  const own = (await selectById(db, { ids })).filter((row) => row.userId === userId);
  return withSets(db, own);
}
