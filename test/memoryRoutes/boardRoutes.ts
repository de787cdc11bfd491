import { rankBoard } from '@rackmates/core/board/board';
import { boardRoutes } from '@rackmates/core/board/contract';
import { boardWeek, mondayIn } from '@rackmates/core/board/week';
import { mondayOf } from '@rackmates/core/time/day';
import type { Serve } from './router';
import { earningsOf, friendsOf, lifterOf, xpIn, type World } from './world';

export function serveBoard(serve: Serve, world: World) {
  serve(boardRoutes.read, ({ account, query }) => {
    const { timeZone, createdAt } = account.profile;
    const currentWeek = mondayIn(world.now(), timeZone);
    const week = boardWeek(query.week ? mondayOf(query.week) : currentWeek, timeZone, world.now());
    const entries = [{ friend: account, since: createdAt }, ...friendsOf(account, world)].map(
      ({ friend, since }) => {
        const startedIn = (from: number, to: number) =>
          earningsOf(friend).filter(({ startedAt }) => from <= startedAt && startedAt < to);
        const thisWeek = startedIn(week.startsAt, week.endsAt);
        return {
          lifter: lifterOf(friend),
          since,
          xp: xpIn(thisWeek),
          workouts: thisWeek.length,
          xpAtSamePointLastWeek: xpIn(startedIn(week.lastWeekStartsAt, week.samePointLastWeek)),
        };
      },
    );
    const firstWeek = mondayIn(createdAt, timeZone);
    return { week: week.monday, firstWeek, currentWeek, endsAt: week.endsAt, rows: rankBoard(entries, week) };
  });
}
