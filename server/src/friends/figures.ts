import { mondayIn } from '@rackmates/core/board/week';
import type { FriendFigures } from '@rackmates/core/crew/contract';
import { builtInExercise } from '@rackmates/core/exercises/catalogue';
import { shiftDay, type Day } from '@rackmates/core/time/day';
import { roundKg } from '@rackmates/core/weights/units';
import { and, between, desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { exercises } from '../exercises/tables';
import { personalRecords } from '../records/tables';
import type { User } from '../users/tables';
import { workouts } from '../workouts/tables';
import { isBetween } from './people';
import { friendships } from './tables';

const RECENT_PRS = 5;

async function weekOf(db: Database, userId: string, monday: Day): Promise<FriendFigures['week']> {
  const done = await db
    .select({ day: workouts.day, volumeKg: workouts.volumeKg, xp: workouts.xpEarned })
    .from(workouts)
    .where(
      and(
        eq(workouts.userId, userId),
        eq(workouts.state, 'finished'),
        between(workouts.day, monday, shiftDay(monday, 6)),
      ),
    );
  return {
    monday,
    workouts: done.length,
    volumeKg: roundKg(done.reduce((sum, { volumeKg }) => sum + volumeKg, 0)),
    xp: done.reduce((sum, { xp }) => sum + xp, 0),
    trainedDays: [...new Set(done.map(({ day }) => day))].sort(),
  };
}

async function recentPrsOf(db: Database, userId: string): Promise<FriendFigures['recentPrs']> {
  const { id, exerciseId, weightKg, reps, achievedAt } = personalRecords;
  const entries = await db
    .selectDistinct({ id, exerciseId, weightKg, reps, achievedAt, customName: exercises.name })
    .from(personalRecords)
    .leftJoin(exercises, and(eq(exercises.ownerId, userId), eq(exercises.id, exerciseId)))
    .where(eq(personalRecords.userId, userId))
    .orderBy(desc(achievedAt))
    .limit(RECENT_PRS);
  return entries.map(({ exerciseId: exercise, customName, ...pr }) => ({
    ...pr,
    exerciseName: customName ?? builtInExercise(exercise)?.name ?? 'Custom exercise',
  }));
}

/** The week is the one that the viewer is in. */
export async function figuresOf(
  { db, clock }: Context,
  viewer: User,
  userId: string,
): Promise<FriendFigures> {
  const [[friendship], week, recentPrs] = await Promise.all([
    db.select({ since: friendships.acceptedAt }).from(friendships).where(isBetween(viewer.id, userId)),
    weekOf(db, userId, mondayIn(clock.now(), viewer.timeZone)),
    recentPrsOf(db, userId),
  ]);
  return { friendsSince: friendship?.since ?? null, week, recentPrs };
}
