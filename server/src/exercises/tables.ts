import { EQUIPMENT, LOAD_TYPES, MAX_EXERCISE_NAME, MUSCLES } from '@rackmates/core/exercises/exercise';
import { MAX_REST_SECONDS } from '@rackmates/core/users/preferences';
import { MAX_NOTE } from '@rackmates/core/workouts/workout';
import { boolean, check, integer, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { inRange, instant, lengthInRange, stamp } from '../db/columns';
import { userReference } from '../users/tables';

export const muscleEnum = pgEnum('muscle', MUSCLES);
export const equipmentEnum = pgEnum('equipment', EQUIPMENT);
export const loadTypeEnum = pgEnum('load_type', LOAD_TYPES);

/** Lifters' own exercises. The built-in ones are the catalogue in core. */
export const exercises = pgTable(
  'exercises',
  {
    ownerId: userReference(),
    /** A UUID, held as text so that it joins to a set's `exerciseId`. */
    id: text().notNull(),
    name: text().notNull(),
    primaryMuscle: muscleEnum().notNull(),
    secondaryMuscles: muscleEnum().array().notNull(),
    equipment: equipmentEnum().notNull(),
    loadType: loadTypeEnum().notNull(),
    historyOnly: boolean().notNull(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
    stamp: stamp(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    check('exercises_name_length', lengthInRange(table.name, 1, MAX_EXERCISE_NAME)),
  ],
);

export const exerciseSettings = pgTable(
  'exercise_settings',
  {
    userId: userReference(),
    exerciseId: text().notNull(),
    note: text().notNull(),
    restSeconds: integer(),
    stamp: stamp(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.exerciseId] }),
    check('exercise_settings_note_length', lengthInRange(table.note, 0, MAX_NOTE)),
    check('exercise_settings_rest_range', inRange(table.restSeconds, 0, MAX_REST_SECONDS)),
  ],
);
