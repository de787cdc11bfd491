import { z } from 'zod';
import type { Refusal } from '../api/contract';
import { splitSchema } from '../splits/splitSchema';
import { MAX_SETS_PER_WORKOUT } from '../workouts/workout';
import { isWorkoutChange, type Change } from './change';
import { MAX_ENTRIES_PER_CHANGE } from './limits';
import {
  entrySchema,
  exerciseIdSchema,
  exerciseSchema,
  exerciseSettingsSchema,
  headerSchema,
  idSchema as id,
  preferencesSchema,
  setSchema,
} from './schemas';

const UNREADABLE = 'Rackmates could not read this change. Update the app, then retry.';

export const TOO_MANY_SETS: Refusal = {
  code: 'too_many_sets',
  message: `A workout holds at most ${MAX_SETS_PER_WORKOUT} sets`,
};

const edited = z.array(z.string().max(40)).max(40);
const sets = z.array(setSchema).max(MAX_SETS_PER_WORKOUT, TOO_MANY_SETS.message);
const entries = z.array(entrySchema).max(MAX_ENTRIES_PER_CHANGE);

function isAboutOneThing(change: Change) {
  if (isWorkoutChange(change)) return change.entries.every((entry) => entry.workoutId === change.id);
  return change.kind === 'exercise' || change.kind === 'split' ? change.value.id === change.id : true;
}

export const changeSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('workout'),
      id,
      value: headerSchema,
      edited,
      addedSets: sets,
      editedSets: sets,
      removedSetIds: z.array(id).max(10 * MAX_SETS_PER_WORKOUT),
      entries,
    }),
    z.object({ kind: z.literal('import'), id, value: headerSchema, addedSets: sets, entries }),
    z.object({ kind: z.literal('deletion'), id, entries }),
    z.object({ kind: z.literal('exercise'), id, value: exerciseSchema, edited }),
    z.object({
      kind: z.literal('exerciseSettings'),
      id: exerciseIdSchema,
      value: exerciseSettingsSchema,
      edited,
    }),
    z.object({ kind: z.literal('split'), id, value: splitSchema, edited }),
    z.object({ kind: z.literal('preferences'), value: preferencesSchema, edited }),
  ])
  .refine(isAboutOneThing);

/** Each change of a batch is checked by itself, so that a bad one is refused alone. */
export function readChange(sent: unknown): { change: Change } | { refusal: Refusal } {
  const { data, error } = changeSchema.safeParse(sent, { error: () => UNREADABLE });
  if (data) return { change: data };
  return { refusal: { code: 'invalid_change', message: error.issues[0]?.message ?? UNREADABLE } };
}
