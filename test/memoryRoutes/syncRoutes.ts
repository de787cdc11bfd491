import { syncRoutes } from '@rackmates/core/sync/contract';
import { ENTRIES_PER_PAGE, WORKOUTS_PER_PAGE } from '@rackmates/core/sync/limits';
import { applyItem } from './applyItem';
import type { Serve } from './router';
import { meOf, workoutsOf, type Stamped, type World } from './world';

function endOfPage(table: Stamped<unknown>, after: number, size: number) {
  const stamps = [...table.values()].map(({ stamp }) => stamp).filter((stamp) => stamp > after);
  return stamps.sort((one, other) => one - other)[size - 1] ?? Infinity;
}

type Place = { startedAt: number; id: string };

const newestFirst = (one: Place, other: Place) =>
  other.startedAt - one.startedAt || Number(one.id < other.id) - Number(one.id > other.id);

export function serveSync(serve: Serve, world: World) {
  serve(syncRoutes.push, ({ account, body }) => ({
    verdicts: body.items.map((item) => ({ id: item.id, refusal: applyItem(account, item, world.now()) })),
  }));

  serve(syncRoutes.changes, ({ account, query }) => {
    const workouts: typeof account.workouts = query.workouts === 'include' ? account.workouts : new Map();
    const cursor = Math.min(
      account.stamp,
      endOfPage(workouts, query.after, WORKOUTS_PER_PAGE),
      endOfPage(account.entries, query.after, ENTRIES_PER_PAGE),
    );
    const changed = <Value>(table: Stamped<Value>) =>
      [...table].flatMap(([id, { stamp, value }]) =>
        query.after < stamp && stamp <= cursor ? { id, value } : [],
      );
    const values = <Value>(table: Stamped<Value>) => changed(table).map(({ value }) => value);
    return {
      cursor,
      more: cursor < account.stamp,
      me: meOf(account, world),
      preferences: account.preferences,
      exercises: values(account.exercises),
      exerciseSettings: Object.fromEntries(
        changed(account.exerciseSettings).map(({ id, value }) => [id, value]),
      ),
      splits: values(account.splits),
      entries: values(account.entries),
      workouts: values(workouts).filter((held) => held !== 'deleted'),
      deletedWorkoutIds: changed(account.workouts).flatMap(({ id, value }) =>
        value === 'deleted' ? id : [],
      ),
    };
  });

  serve(syncRoutes.history, ({ account, query: { beforeStartedAt = Infinity, beforeId = '' } }) => {
    const older = workoutsOf(account)
      .filter((workout) => workout.state === 'finished')
      .filter((workout) => newestFirst(workout, { startedAt: beforeStartedAt, id: beforeId }) > 0)
      .sort(newestFirst);
    const workouts = older.slice(0, WORKOUTS_PER_PAGE);
    return { workouts, remaining: older.length - workouts.length };
  });
}
