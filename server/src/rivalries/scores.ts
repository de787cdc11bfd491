import { catalogue } from '@rackmates/core/exercises/catalogue';
import { DAY } from '@rackmates/core/time/spans';
import { roundKg } from '@rackmates/core/weights/units';
import { and, eq, gt, gte, inArray, lt, ne, not, or, sql, type Column } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { exercises } from '../exercises/tables';
import { setEntries, workouts } from '../workouts/tables';
import { membership } from './members';
import { rivalryMembers, type RivalryRow } from './tables';

/** A workout is closed after four hours, so none that began this long before a window reaches into it. */
const LOOK_BACK = 2 * DAY;

const scopeOf = ({ startAt, endAt, muscle }: RivalryRow, userId: string) => ({
  userId,
  startAt,
  endAt,
  earliestStart: startAt - LOOK_BACK,
  muscle,
  builtInIds: catalogue()
    .filter(({ primaryMuscle }) => primaryMuscle === muscle)
    .map(({ id }) => id),
});
type Scope = Slot<ReturnType<typeof scopeOf>>;

const inWindow = (time: Column, slot: Scope) =>
  and(gte(time, slot('startAt', time)), lt(time, slot('endAt', time)));

const mayCount = (slot: Scope) =>
  and(
    eq(workouts.userId, slot('userId')),
    gte(workouts.countedStartedAt, slot('earliestStart', workouts.countedStartedAt)),
    ne(workouts.state, 'discarded'),
    not(workouts.imported),
  );

const selectSessions = prepared('rivalry_sessions', (db, slot: Scope) =>
  db
    .select({ workoutId: workouts.id, gain: sql<number>`1` })
    .from(workouts)
    .where(
      and(
        mayCount(slot),
        eq(workouts.state, 'finished'),
        gt(workouts.setCount, 0),
        inWindow(workouts.countedEndedAt, slot),
      ),
    ),
);

const selectVolumes = prepared('rivalry_volumes', (db, slot: Scope) => {
  const ownIds = db
    .select({ id: exercises.id })
    .from(exercises)
    .where(and(eq(exercises.ownerId, slot('userId')), eq(exercises.primaryMuscle, slot('muscle'))));
  const trainsTheMuscle = or(
    sql`${slot('muscle')}::text is null`,
    isAnyOf(setEntries.exerciseId, slot('builtInIds')),
    inArray(setEntries.exerciseId, ownIds),
  );
  return db
    .select({
      workoutId: workouts.id,
      gain: sql`sum(${setEntries.reps} * ${setEntries.weightKg})`.mapWith(Number),
    })
    .from(workouts)
    .innerJoin(setEntries, eq(setEntries.workoutId, workouts.id))
    .where(and(mayCount(slot), inWindow(setEntries.countedAt, slot), trainsTheMuscle))
    .groupBy(workouts.id);
});

const saveScore = prepared(
  'rivalry_save_score',
  (db, slot: Slot<{ id: string; userId: string; score: number }>) =>
    db
      .update(rivalryMembers)
      .set({ score: slot('score') })
      .where(membership(slot('id'), slot('userId'))),
);

/** The lifter's workouts that were finished inside the window. */
export const sessionsIn = (db: Database, rivalry: RivalryRow, userId: string) =>
  selectSessions(db, scopeOf(rivalry, userId));

/** What each of the lifter's workouts adds to their score. */
export const gainsIn = (db: Database, rivalry: RivalryRow, userId: string) =>
  (rivalry.metric === 'sessions' ? selectSessions : selectVolumes)(db, scopeOf(rivalry, userId));

/** Tells whether the score moved. It is counted afresh, never adjusted, so no order of edits can make it drift. */
export async function recount(
  tx: Database,
  rivalry: RivalryRow,
  userId: string,
  stored: number,
): Promise<boolean> {
  const gains = await gainsIn(tx, rivalry, userId);
  const score = gains.reduce((sum, { gain }) => roundKg(sum + gain), 0);
  if (score !== stored) await saveScore(tx, { id: rivalry.id, userId, score });
  return score !== stored;
}
