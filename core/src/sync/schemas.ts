import { z } from 'zod';
import { typedText } from '../api/text';
import { EQUIPMENT, LOAD_TYPES, MAX_EXERCISE_NAME, MUSCLES } from '../exercises/exercise';
import { RECORD_KINDS } from '../records/record';
import { MAX_REST_SECONDS } from '../users/preferences';
import { roundKg, UNITS } from '../weights/units';
import {
  MAX_NOTE,
  MAX_REPS,
  MAX_WEIGHT_KG,
  MAX_WORKOUT_NAME,
  MIN_REPS,
  SET_LABELS,
  WORKOUT_STATES,
} from '../workouts/workout';

const REPS_RANGE = `Reps must be ${MIN_REPS}–${MAX_REPS}`;
const WEIGHT_RANGE = `Weight must be 0–${MAX_WEIGHT_KG} kg`;
const DATE_RANGE = 'Its date is not a real one';

/** Any time that a phone's clock can show, however wrong. */
const instant = z.number().min(0, DATE_RANGE).max(Date.UTC(9999, 0), DATE_RANGE).overwrite(Math.round);
const reps = z.int(REPS_RANGE).min(MIN_REPS, REPS_RANGE).max(MAX_REPS, REPS_RANGE);
const weightKg = z
  .number(WEIGHT_RANGE)
  .min(0, WEIGHT_RANGE)
  .max(MAX_WEIGHT_KG, WEIGHT_RANGE)
  .overwrite(roundKg);
const place = z.int32().min(0);
const restSeconds = z.int().min(0).max(MAX_REST_SECONDS);

/** PostgreSQL gives ids back in lower case, and they must still match. */
export const idSchema = z.uuid().toLowerCase();

export const exerciseIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);

export const setSchema = z
  .object({
    id: idSchema,
    exerciseId: exerciseIdSchema,
    block: place,
    order: place,
    superset: place.nullable(),
    reps,
    weightKg,
    assistKg: weightKg.nullable(),
    typedIn: z.enum(UNITS),
    completedAt: instant.nullable(),
    isPr: z.boolean(),
    label: z.enum(SET_LABELS).nullable(),
    rpe: z.number().min(0).max(10).nullable(),
    note: typedText(MAX_NOTE),
  })
  .refine((set) => set.assistKg === null || set.weightKg === 0, 'An assisted set carries no weight');

export const headerSchema = z.object({
  name: typedText(MAX_WORKOUT_NAME),
  note: typedText(MAX_NOTE),
  day: z.iso.date(DATE_RANGE),
  startedAt: instant,
  endedAt: instant.nullable(),
  state: z.enum(WORKOUT_STATES),
  splitDayId: idSchema.nullable(),
  imported: z.boolean(),
});

export const entrySchema = z.object({
  id: idSchema,
  setId: idSchema,
  workoutId: idSchema,
  exerciseId: exerciseIdSchema,
  weightKg,
  reps,
  achievedAt: instant,
  kinds: z.array(z.enum(RECORD_KINDS)).min(1).max(RECORD_KINDS.length),
});

export const exerciseSchema = z.object({
  id: idSchema,
  name: typedText(MAX_EXERCISE_NAME).min(1, 'It needs a name'),
  primaryMuscle: z.enum(MUSCLES),
  secondaryMuscles: z.array(z.enum(MUSCLES)).max(MUSCLES.length),
  equipment: z.enum(EQUIPMENT),
  loadType: z.enum(LOAD_TYPES),
  historyOnly: z.boolean(),
  createdAt: instant,
  deletedAt: instant.nullable(),
});

export const exerciseSettingsSchema = z.object({
  note: typedText(MAX_NOTE),
  restSeconds: restSeconds.nullable(),
});

const plateWeight = z.number().min(0).max(MAX_WEIGHT_KG);
const barSetup = z.object({ bar: plateWeight, plates: z.array(plateWeight).max(50) });

export const preferencesSchema = z.object({
  unit: z.enum(UNITS),
  restSeconds,
  restSound: z.boolean(),
  kgBar: barSetup,
  lbBar: barSetup,
  notifyRest: z.boolean(),
  notifyCheers: z.boolean(),
  notifyCrew: z.boolean(),
  notifyRivalries: z.boolean(),
  calendarSync: z.boolean(),
  activeSplitId: idSchema.nullable(),
});
