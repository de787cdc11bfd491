import { z } from 'zod';
import { defineRoutes } from '../api/contract';
import { lifterSchema } from '../users/contract';

const boardRowSchema = z.object({
  lifter: lifterSchema,
  xp: z.int(),
  workouts: z.int(),
  rank: z.int(),
  /** Places gained since the same point of the week before, and null for someone new. */
  moved: z.int().nullable(),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

const boardSchema = z.object({
  /** Its Monday. */
  week: z.iso.date(),
  /** The weeks that can be asked for: from the one in which the account was made, to this one. */
  firstWeek: z.iso.date(),
  currentWeek: z.iso.date(),
  endsAt: z.number(),
  rows: z.array(boardRowSchema),
});
export type Board = z.infer<typeof boardSchema>;

export const boardRoutes = defineRoutes({
  read: {
    method: 'GET',
    url: '/board',
    summary: 'Rank you and your friends by the XP of this week, or of the week that holds a day',
    query: z.object({ week: z.iso.date('Pick a week by one of its days').optional() }),
    reply: boardSchema,
  },
  impact: {
    method: 'GET',
    url: '/board/workouts/:workoutId',
    summary: 'Tell whom a workout of yours took you past; `impact` is null until it has arrived, finished',
    params: z.object({ workoutId: z.uuid() }),
    reply: z.object({
      impact: z.object({ rank: z.int(), people: z.int(), passed: z.array(lifterSchema) }).nullable(),
    }),
  },
});
