import { RECORD_KINDS } from '@rackmates/core/records/record';
import { MAX_REPS, MAX_WEIGHT_KG, MIN_REPS } from '@rackmates/core/workouts/workout';
import { check, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { inRange, instant, kilograms, stamp } from '../db/columns';
import { userReference } from '../users/tables';

export const recordKindEnum = pgEnum('record_kind', RECORD_KINDS);

/**
 * One row for each kind that a set raised. Rows are only ever added, and the record is their maximum, so it
 * cannot fall. They outlive their set and workout, and so have no foreign key to either.
 */
export const personalRecords = pgTable(
  'personal_records',
  {
    userId: userReference(),
    id: uuid().notNull(),
    kind: recordKindEnum().notNull(),
    exerciseId: text().notNull(),
    /** Null for `max_reps`, whose value is `reps`. */
    valueKg: kilograms(),
    weightKg: kilograms().notNull(),
    reps: integer().notNull(),
    setEntryId: uuid().notNull(),
    workoutId: uuid().notNull(),
    achievedAt: instant().notNull(),
    stamp: stamp(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.kind] }),
    index('personal_records_by_stamp').on(table.userId, table.stamp),
    index('personal_records_by_workout').on(table.workoutId),
    check('personal_records_reps_range', inRange(table.reps, MIN_REPS, MAX_REPS)),
    check('personal_records_weight_range', inRange(table.weightKg, 0, MAX_WEIGHT_KG)),
  ],
);
