import { z } from 'zod';
import { defineRoutes } from '../api/contract';
import { splitSchema } from '../splits/splitSchema';
import { meSchema } from '../users/contract';
import { MAX_ITEMS_PER_PUSH } from './limits';
import { changeSchema } from './readChange';
import {
  entrySchema,
  exerciseSchema,
  exerciseSettingsSchema,
  headerSchema,
  preferencesSchema,
  setSchema,
} from './schemas';

const itemSchema = z.object({
  id: z.uuid().describe('An item is applied once, however often it arrives'),
  change: changeSchema.or(z.unknown().describe('Anything else is refused by itself, and the batch goes on')),
});

const verdictSchema = z.object({
  id: z.uuid(),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type Verdict = z.infer<typeof verdictSchema>;

const workoutSchema = headerSchema.extend({
  id: z.uuid(),
  provisional: z.boolean(),
  sets: z.array(setSchema),
});

const changesPageSchema = z.object({
  cursor: z.int().describe('Everything stamped up to here has now been given'),
  more: z.boolean(),
  me: meSchema,
  preferences: preferencesSchema,
  exercises: z.array(exerciseSchema),
  exerciseSettings: z.record(z.string(), exerciseSettingsSchema),
  splits: z.array(splitSchema),
  entries: z.array(entrySchema),
  workouts: z.array(workoutSchema),
  deletedWorkoutIds: z.array(z.uuid()),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;

const historyPageSchema = z.object({
  workouts: z.array(workoutSchema),
  remaining: z.int().describe('How many finished workouts are older than this page'),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

const wholeNumber = z.coerce.number<number>().int().min(0);

export const syncRoutes = defineRoutes({
  push: {
    method: 'POST',
    url: '/sync/workouts',
    summary: 'Apply queued writes in order, each once, and give a verdict on each',
    body: z.object({ items: z.array(itemSchema).max(MAX_ITEMS_PER_PUSH) }),
    reply: z.object({ verdicts: z.array(verdictSchema) }),
  },
  changes: {
    method: 'GET',
    url: '/sync/changes',
    summary:
      'Read a page of what changed after a cursor; a new phone skips workouts to get its records first',
    query: z.object({ after: wholeNumber, workouts: z.enum(['include', 'skip']).default('include') }),
    reply: changesPageSchema,
  },
  history: {
    method: 'GET',
    url: '/sync/history',
    summary: 'Read a page of finished workouts, newest first, that come after the one named',
    query: z.object({
      beforeStartedAt: wholeNumber.pipe(headerSchema.shape.startedAt).optional(),
      beforeId: z.uuid().optional(),
    }),
    reply: historyPageSchema,
  },
});
