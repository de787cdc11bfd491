import { catalogue } from '@rackmates/core/exercises/catalogue';
import type { Muscle } from '@rackmates/core/exercises/exercise';
import { DAY } from '@rackmates/core/time/spans';
import { and, eq, gt, gte, inArray, lt, ne, not, or, sql, type Column } from 'drizzle-orm';
import type { Database } from '../db/database';
import { exercises } from '../exercises/tables';
import { setEntries, workouts } from '../workouts/tables';
import { membership } from './members';
import { rivalryMembers, type RivalryRow } from './tables';

/** Whose training to count: all of it, or one workout. */
interface Scope {
  userId: string;
  workoutId?: string;
}

/** A workout is closed after four hours, so none that began this long before a window reaches into it. */
const LOOK_BACK = 2 * DAY;

const inWindow = (time: Column, { startAt, endAt }: RivalryRow) => and(gte(time, startAt), lt(time, endAt));

const inScope = ({ startAt }: RivalryRow, { userId, workoutId }: Scope) =>
  and(
    eq(workouts.userId, userId),
    workoutId === undefined ? undefined : eq(workouts.id, workoutId),
    gte(workouts.countedStartedAt, startAt - LOOK_BACK),
    ne(workouts.state, 'discarded'),
    not(workouts.imported),
  );

export const countSessions = (db: Database, rivalry: RivalryRow, scope: Scope): PromiseLike<number> =>
  db.$count(
    workouts,
    and(
      inScope(rivalry, scope),
      eq(workouts.state, 'finished'),
      gt(workouts.setCount, 0),
      inWindow(workouts.countedEndedAt, rivalry),
    ),
  );

function trains(db: Database, muscle: Muscle, userId: string) {
  const builtIn = catalogue().flatMap(({ id, primaryMuscle }) => (primaryMuscle === muscle ? id : []));
  const own = db
    .select({ id: exercises.id })
    .from(exercises)
    .where(and(eq(exercises.ownerId, userId), eq(exercises.primaryMuscle, muscle)));
  return or(inArray(setEntries.exerciseId, builtIn), inArray(setEntries.exerciseId, own));
}

async function sumVolume(db: Database, rivalry: RivalryRow, scope: Scope): Promise<number> {
  const [total] = await db
    .select({ kg: sql`sum(${setEntries.reps} * ${setEntries.weightKg})`.mapWith(Number) })
    .from(workouts)
    .innerJoin(setEntries, eq(setEntries.workoutId, workouts.id))
    .where(
      and(
        inScope(rivalry, scope),
        inWindow(setEntries.countedAt, rivalry),
        rivalry.muscle ? trains(db, rivalry.muscle, scope.userId) : undefined,
      ),
    );
  return total?.kg ?? 0;
}

export const countScore = async (db: Database, rivalry: RivalryRow, scope: Scope): Promise<number> =>
  (rivalry.metric === 'sessions' ? countSessions : sumVolume)(db, rivalry, scope);

/** A score is always counted afresh, never adjusted, so no order of edits and uploads can make it drift. */
export async function recount(tx: Database, rivalry: RivalryRow, userId: string): Promise<number> {
  const score = await countScore(tx, rivalry, { userId });
  await tx.update(rivalryMembers).set({ score }).where(membership(rivalry.id, userId));
  return score;
}
