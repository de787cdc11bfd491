import type { CustomExercise, ExerciseSettings } from '@rackmates/core/exercises/exercise';
import { admitCustomExercise } from '@rackmates/core/premium/gates';
import { applyEdit, type Edit } from '@rackmates/core/sync/edit';
import { and, eq, getTableColumns, isNull, ne, not, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { User } from '../users/tables';
import { exercises, exerciseSettings } from './tables';

const { ownerId, stamp: _stamp, ...exerciseColumns } = getTableColumns(exercises);

export const readExercises = (db: Database, where: SQL | undefined): Promise<CustomExercise[]> =>
  db.select(exerciseColumns).from(exercises).where(where).orderBy(exercises.stamp);

/** Resolves to whether its sets now count for another muscle than before. */
export async function saveExercise(
  tx: Database,
  user: User,
  edit: Edit<CustomExercise>,
  { stamp, now }: { stamp: number; now: number },
): Promise<boolean> {
  const { id } = edit.value;
  const owned = eq(ownerId, user.id);
  const [stored] = await readExercises(tx, and(owned, eq(exercises.id, id)));
  const slotsTaken = await tx.$count(
    exercises,
    and(owned, ne(exercises.id, id), isNull(exercises.deletedAt), not(exercises.historyOnly)),
  );
  const exercise = admitCustomExercise(applyEdit(stored, edit), { account: user, slotsTaken, stored, now });
  const row = { ...exercise, ownerId: user.id, stamp };
  await tx
    .insert(exercises)
    .values(row)
    .onConflictDoUpdate({ target: [ownerId, exercises.id], set: row });
  return stored?.primaryMuscle !== exercise.primaryMuscle;
}

/** Keyed by exercise id. */
export async function readExerciseSettings(
  db: Database,
  where: SQL | undefined,
): Promise<Record<string, ExerciseSettings>> {
  const rows = await db.select().from(exerciseSettings).where(where);
  return Object.fromEntries(
    rows.map(({ exerciseId, note, restSeconds }) => [exerciseId, { note, restSeconds }]),
  );
}

export async function saveExerciseSettings(
  tx: Database,
  userId: string,
  edit: Edit<ExerciseSettings> & { id: string },
  stamp: number,
): Promise<void> {
  const target = [exerciseSettings.userId, exerciseSettings.exerciseId];
  const ofExercise = and(eq(exerciseSettings.userId, userId), eq(exerciseSettings.exerciseId, edit.id));
  const [stored] = Object.values(await readExerciseSettings(tx, ofExercise));
  const row = { ...applyEdit(stored, edit), userId, exerciseId: edit.id, stamp };
  await tx.insert(exerciseSettings).values(row).onConflictDoUpdate({ target, set: row });
}
