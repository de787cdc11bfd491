import {
  MAX_NOTE,
  MAX_REPS,
  MAX_WEIGHT_KG,
  MAX_WORKOUT_NAME,
  MIN_REPS,
  SET_LABELS,
  WORKOUT_STATES,
} from '@rackmates/core/workouts/workout';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { inRange, instant, kilograms, lengthInRange, stamp } from '../db/columns';
import { unitEnum, userReference } from '../users/tables';

export const workoutStateEnum = pgEnum('workout_state', WORKOUT_STATES);
export const setLabelEnum = pgEnum('set_label', SET_LABELS);

/** The `counted…` times are for the board and rivalries: the device's time, or its arrival if that was earlier. */
export const workouts = pgTable(
  'workouts',
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    name: text().notNull(),
    note: text().notNull().default(''),
    day: date().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    countedStartedAt: instant().notNull(),
    countedEndedAt: instant(),
    state: workoutStateEnum().notNull(),
    provisional: boolean().notNull().default(false),
    splitDayId: uuid(),
    imported: boolean().notNull().default(false),
    volumeKg: kilograms().notNull().default(0),
    setCount: integer().notNull().default(0),
    prCount: integer().notNull().default(0),
    xpEarned: integer().notNull().default(0),
    stamp: stamp(),
  },
  (table) => [
    index('workouts_by_stamp').on(table.userId, table.stamp),
    index('workouts_history')
      .on(table.userId, table.startedAt, table.id)
      .where(sql`${table.state} = 'finished'`),
    index('workouts_by_counted_start').on(table.userId, table.countedStartedAt, table.xpEarned),
    index('workouts_live')
      .on(table.userId)
      .where(sql`${table.state} = 'live'`),
    check('workouts_name_length', lengthInRange(table.name, 0, MAX_WORKOUT_NAME)),
    check('workouts_note_length', lengthInRange(table.note, 0, MAX_NOTE)),
    check(
      'workouts_xp_when_earned',
      sql`${table.xpEarned} = 0 or (${table.xpEarned} > 0 and ${table.state} = 'finished' and not ${table.imported})`,
    ),
  ],
);

export const setEntries = pgTable(
  'set_entries',
  {
    workoutId: uuid()
      .notNull()
      .references(() => workouts.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    /** No foreign key: the catalogue ships in code, and a set may arrive before its custom exercise. */
    exerciseId: text().notNull(),
    block: integer().notNull(),
    order: integer().notNull(),
    superset: integer(),
    reps: integer().notNull(),
    weightKg: kilograms().notNull(),
    assistKg: kilograms(),
    typedIn: unitEnum().notNull(),
    completedAt: instant(),
    countedAt: instant(),
    isPr: boolean().notNull().default(false),
    label: setLabelEnum(),
    rpe: doublePrecision(),
    note: text().notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.workoutId, table.id] }),
    check('set_entries_reps_range', inRange(table.reps, MIN_REPS, MAX_REPS)),
    check('set_entries_weight_range', inRange(table.weightKg, 0, MAX_WEIGHT_KG)),
    check('set_entries_assist_range', inRange(table.assistKg, 0, MAX_WEIGHT_KG)),
    check('set_entries_assisted_has_no_weight', sql`${table.assistKg} is null or ${table.weightKg} = 0`),
    check('set_entries_rpe_range', inRange(table.rpe, 0, 10)),
    check('set_entries_note_length', lengthInRange(table.note, 0, MAX_NOTE)),
  ],
);

/** All that is left of a deleted workout, so that no stale copy can bring it back. */
export const deletedWorkouts = pgTable(
  'deleted_workouts',
  { userId: userReference(), id: uuid().notNull(), stamp: stamp() },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('deleted_workouts_by_stamp').on(table.userId, table.stamp),
  ],
);
