import { sql, type Column, type SQL } from 'drizzle-orm';
import { incomingRow, manyRows, type ByColumn } from '../db/bulk';
import { prepared, type Slot } from '../db/prepared';
import { setEntries, workouts } from './tables';

/** A future time counts as its first arrival, so the counted time moves only when the time itself is edited. */
const keptWhileSame = (
  time: Column,
  newTime: SQL | undefined,
  counted: Column,
  newCounted: SQL | undefined,
) => sql`case when ${time} = ${newTime} then ${counted} else ${newCounted} end`;

/** A workout that belongs to someone else is left alone, and is missing from the row count. */
export const upsertWorkouts = prepared('upsert_workouts', (db, slot: Slot<ByColumn>) => {
  const { id, userId, startedAt, endedAt, countedStartedAt, countedEndedAt } = workouts;
  const row = incomingRow(workouts);
  const set = {
    ...row,
    countedStartedAt: keptWhileSame(startedAt, row.startedAt, countedStartedAt, row.countedStartedAt),
    countedEndedAt: keptWhileSame(endedAt, row.endedAt, countedEndedAt, row.countedEndedAt),
  };
  return db
    .insert(workouts)
    .select(manyRows(workouts, slot))
    .onConflictDoUpdate({ target: id, set, setWhere: sql`${userId} = ${row.userId}` });
});

export const upsertSets = prepared('upsert_sets', (db, slot: Slot<ByColumn>) => {
  const { workoutId, id, completedAt, countedAt } = setEntries;
  const row = incomingRow(setEntries);
  const set = { ...row, countedAt: keptWhileSame(completedAt, row.completedAt, countedAt, row.countedAt) };
  return db
    .insert(setEntries)
    .select(manyRows(setEntries, slot))
    .onConflictDoUpdate({ target: [workoutId, id], set });
});
