import { passedWith } from '@rackmates/core/board/board';
import { boardRoutes } from '@rackmates/core/board/contract';
import { boardWeek, mondayIn } from '@rackmates/core/board/week';
import { isWithin, mondayOf } from '@rackmates/core/time/day';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { friendIds } from '../friends/visibility';
import { notFound } from '../http/Refused';
import { findEarning, readBoard } from './queries';

export const boardFeature = ({ db, clock, realtime }: Context): Feature => ({
  routes(serve) {
    serve(boardRoutes.read, async ({ user, query }) => {
      const now = clock.now();
      const currentWeek = mondayIn(now, user.timeZone);
      const firstWeek = mondayIn(Math.min(user.createdAt, now), user.timeZone);
      const monday = mondayOf(query.week ?? currentWeek);
      if (!isWithin(monday, { from: firstWeek, to: currentWeek }))
        throw notFound('You have no board for that week.');
      const week = boardWeek(monday, user.timeZone, now);
      return {
        week: monday,
        firstWeek,
        currentWeek,
        endsAt: week.endsAt,
        rows: await readBoard(db, user.id, week),
      };
    });

    serve(boardRoutes.impact, async ({ user, params }) => {
      const earning = await findEarning(db, user.id, params.workoutId);
      if (!earning) return { impact: null };
      const week = boardWeek(mondayIn(earning.startedAt, user.timeZone), user.timeZone, clock.now());
      const rows = await readBoard(db, user.id, week);
      const own = rows.find(({ lifter }) => lifter.id === user.id);
      if (!own) return { impact: null };
      return { impact: { rank: own.rank, people: rows.length, passed: passedWith(earning.xp, own, rows) } };
    });
  },

  onWorkoutChanged({ user, before, after }, { afterCommit }) {
    if (before?.state !== 'finished' && after?.state !== 'finished') return;
    afterCommit(async () =>
      realtime.emit([user.id, ...(await friendIds(db, user.id))], 'board:changed', { userId: user.id }),
    );
  },
});
