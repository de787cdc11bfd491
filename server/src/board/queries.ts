import { rankBoard } from '@rackmates/core/board/board';
import type { BoardRow } from '@rackmates/core/board/contract';
import type { BoardWeek } from '@rackmates/core/board/week';
import { and, eq, gt, gte, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { friendsOf, inCrewOf } from '../friends/visibility';
import { lifterColumns, toLifter } from '../users/lifter';
import { users } from '../users/tables';
import { workouts } from '../workouts/tables';

const started = workouts.countedStartedAt;

const xpWhere = (condition: SQL) =>
  sql<number>`coalesce(sum(${workouts.xpEarned}) filter (where ${condition}), 0)::int`;

const selectEntries = prepared('board_entries', (db, slot: Slot<BoardWeek & { viewerId: string }>) => {
  const viewerId = slot('viewerId');
  const friends = friendsOf(db, viewerId);
  const thisWeek = gte(started, slot('startsAt', started));
  const totals = db
    .select({
      xp: xpWhere(thisWeek).as('week_xp'),
      workouts: sql<number>`(count(*) filter (where ${thisWeek}))::int`.as('week_workouts'),
      xpLastWeek: xpWhere(lte(started, slot('samePointLastWeek', started))).as('last_week_xp'),
    })
    .from(workouts)
    .where(
      and(
        eq(workouts.userId, users.id),
        gte(started, slot('lastWeekStartsAt', started)),
        lt(started, slot('endsAt', started)),
        gt(workouts.xpEarned, 0),
      ),
    )
    .as('totals');
  return db
    .select({
      lifter: lifterColumns,
      friendSince: friends.since,
      createdAt: users.createdAt,
      xp: totals.xp,
      workouts: totals.workouts,
      xpAtSamePointLastWeek: totals.xpLastWeek,
    })
    .from(users)
    .leftJoin(friends, eq(friends.id, users.id))
    .crossJoinLateral(totals)
    .where(and(inCrewOf(db, viewerId, users.id), isNull(users.suspendedAt)))
    .orderBy(sql`${users.id} <> ${viewerId}`, users.displayName, users.id);
});

export async function readBoard(db: Database, viewerId: string, week: BoardWeek): Promise<BoardRow[]> {
  const rows = await selectEntries(db, { ...week, viewerId });
  return rankBoard(
    rows.map((row) => ({ ...row, lifter: toLifter(row.lifter), since: row.friendSince ?? row.createdAt })),
    week,
  );
}

/** What one of a lifter's own workouts put on the board, if anything. */
export async function findEarning(db: Database, userId: string, workoutId: string) {
  const [earning] = await db
    .select({ xp: workouts.xpEarned, startedAt: started })
    .from(workouts)
    .where(and(eq(workouts.id, workoutId), eq(workouts.userId, userId), gt(workouts.xpEarned, 0)));
  return earning;
}
