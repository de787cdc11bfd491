import type { ChangesPage } from '@rackmates/core/sync/contract';
import { ENTRIES_PER_PAGE, WORKOUTS_PER_PAGE } from '@rackmates/core/sync/limits';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { readExercises, readExerciseSettings } from '../exercises/queries';
import { exercises, exerciseSettings } from '../exercises/tables';
import { signedOut } from '../http/Refused';
import { readRecordEntries } from '../records/queries';
import { personalRecords } from '../records/tables';
import { readSplits } from '../splits/queries';
import { splits } from '../splits/tables';
import { preferencesOf, toMe } from '../users/lifter';
import { users, type User } from '../users/tables';
import { readDeletedIds } from '../workouts/deleteWorkouts';
import { readWorkouts } from '../workouts/readWorkouts';
import { deletedWorkouts, workouts } from '../workouts/tables';

interface PageRequest {
  after: number;
  workouts: 'include' | 'skip';
}

/** The page for a device that has missed nothing. */
export const emptyPage = (user: User, now: number): ChangesPage => ({
  cursor: user.lastStamp,
  more: false,
  me: toMe(user, now),
  preferences: preferencesOf(user),
  exercises: [],
  exerciseSettings: {},
  splits: [],
  entries: [],
  workouts: [],
  deletedWorkoutIds: [],
});

/** The page ends at the first stamp that fills it with workouts or with records. */
async function readPageEnd(tx: Database, userId: string, request: PageRequest) {
  const nthStamp = (table: typeof workouts | typeof personalRecords, nth: number) =>
    tx
      .select({ stamp: table.stamp })
      .from(table)
      .where(and(eq(table.userId, userId), gt(table.stamp, request.after)))
      .orderBy(table.stamp)
      .offset(nth - 1)
      .limit(1);
  const byWorkouts = request.workouts === 'skip' ? users.lastStamp : nthStamp(workouts, WORKOUTS_PER_PAGE);
  const cursor = sql`least(${users.lastStamp}, ${byWorkouts}, ${nthStamp(personalRecords, ENTRIES_PER_PAGE)})`;
  const [end] = await tx
    .select({ user: users, cursor: cursor.mapWith(Number) })
    .from(users)
    .where(eq(users.id, userId));
  if (!end) throw signedOut();
  return end;
}

/** `tx` must be a snapshot, so that the rows, the XP and the cursor agree. */
export async function readChanges(
  tx: Database,
  userId: string,
  request: PageRequest,
  now: number,
): Promise<ChangesPage> {
  const { user, cursor } = await readPageEnd(tx, userId, request);
  const onPage = (table: { userId: PgColumn; stamp: PgColumn }) =>
    and(eq(table.userId, userId), gt(table.stamp, request.after), lte(table.stamp, cursor));
  return {
    ...emptyPage(user, now),
    cursor,
    more: cursor < user.lastStamp,
    exercises: await readExercises(tx, onPage({ userId: exercises.ownerId, stamp: exercises.stamp })),
    exerciseSettings: await readExerciseSettings(tx, onPage(exerciseSettings)),
    splits: await readSplits(tx, onPage(splits)),
    entries: await readRecordEntries(tx, onPage(personalRecords)),
    workouts: request.workouts === 'skip' ? [] : await readWorkouts(tx, onPage(workouts)),
    deletedWorkoutIds: await readDeletedIds(tx, onPage(deletedWorkouts)),
  };
}
