import { headerOf } from '@rackmates/core/sync/change';
import { bySetOrder, type SyncedWorkout } from '@rackmates/core/sync/mergeWorkout';
import type { SetEntry } from '@rackmates/core/workouts/workout';
import { desc, getTableColumns, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { setEntries, workouts } from './tables';

const { workoutId, countedAt: _countedAt, ...setColumns } = getTableColumns(setEntries);

/** Whole workouts with their sets, newest first. */
export async function readWorkouts(
  db: Database,
  where: SQL | undefined,
  limit?: number,
): Promise<SyncedWorkout[]> {
  const query = db.select().from(workouts).where(where).orderBy(desc(workouts.startedAt), desc(workouts.id));
  const rows = await (limit === undefined ? query : query.limit(limit));
  if (rows.length === 0) return [];

  const setsOf = new Map(rows.map(({ id }): [string, SetEntry[]] => [id, []]));
  const sets = await db
    .select({ workoutId, set: setColumns })
    .from(setEntries)
    .where(isAnyOf(workoutId, [...setsOf.keys()]));
  for (const row of sets) setsOf.get(row.workoutId)?.push(row.set);

  return rows.map((row) => ({
    id: row.id,
    ...headerOf(row),
    provisional: row.provisional,
    sets: setsOf.get(row.id)?.sort(bySetOrder) ?? [],
  }));
}
