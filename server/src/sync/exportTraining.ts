import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { readExercises, readExerciseSettings } from '../exercises/queries';
import { exercises, exerciseSettings } from '../exercises/tables';
import { readRecordEntries } from '../records/queries';
import { personalRecords } from '../records/tables';
import { readSplits } from '../splits/queries';
import { splits } from '../splits/tables';
import type { User } from '../users/tables';
import { readWorkouts } from '../workouts/readWorkouts';
import { workouts } from '../workouts/tables';

export const exportTraining = async ({ id }: User, tx: Database) => ({
  workouts: await readWorkouts(tx, eq(workouts.userId, id)),
  records: await readRecordEntries(tx, eq(personalRecords.userId, id)),
  exercises: await readExercises(tx, eq(exercises.ownerId, id)),
  exerciseSettings: await readExerciseSettings(tx, eq(exerciseSettings.userId, id)),
  splits: await readSplits(tx, eq(splits.userId, id)),
});
