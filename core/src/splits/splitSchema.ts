import { z } from 'zod';
import { typedText } from '../api/text';
import { MAX_DAY_EXERCISES, MAX_SPLIT_NAME, SCHEDULE_WEEKS, type Split } from './split';

const daySchema = z.object({
  id: z.uuid(),
  name: typedText(MAX_SPLIT_NAME).min(1, 'Name this day'),
  weekday: z.int().min(0).max(6),
  exerciseIds: z
    .array(z.string().regex(/^[a-z0-9-]{1,80}$/))
    .min(1, 'Add at least one exercise')
    .max(MAX_DAY_EXERCISES, `Keep it to ${MAX_DAY_EXERCISES} exercises`),
});

/** What a lifter fills in when building a split. */
export const splitFormSchema = z.object({
  name: typedText(MAX_SPLIT_NAME).min(1, 'Name your split'),
  days: z
    .array(daySchema)
    .min(1, 'Train on at least one day')
    .refine(
      (days) => new Set(days.map((day) => day.weekday)).size === days.length,
      'Give each day its own weekday',
    ),
});
export type SplitForm = z.infer<typeof splitFormSchema>;

export const splitSchema = splitFormSchema.extend({
  id: z.uuid(),
  weeks: z.int().min(1).max(SCHEDULE_WEEKS),
  startDate: z.iso.date().nullable(),
  timeOfDay: z
    .int()
    .min(0)
    .lt(24 * 60),
  calendarDeviceId: z.uuid().nullable(),
  deletedAt: z.int().min(0).nullable(),
}) satisfies z.ZodType<Split>;
