import { randomUUID } from 'node:crypto';
import { beatenKinds, type RecordEntry } from '@rackmates/core/records/record';
import { workoutEdit, type Change } from '@rackmates/core/sync/change';
import { syncRoutes, type ChangesPage } from '@rackmates/core/sync/contract';
import type { Workout } from '@rackmates/core/workouts/workout';
import type { ApiClient } from '@rackmates/mobile/src/api/client';

/** A record entry for each flagged set. */
export const entriesOf = (workout: Workout): RecordEntry[] =>
  workout.sets
    .filter((set) => set.isPr)
    .map((set) => ({
      id: randomUUID(),
      setId: set.id,
      workoutId: workout.id,
      exerciseId: set.exerciseId,
      weightKg: set.weightKg,
      reps: set.reps,
      achievedAt: set.completedAt ?? workout.startedAt,
      kinds: beatenKinds({}, set),
    }));

export const wholeWorkout = (workout: Workout): Change => workoutEdit(workout, entriesOf(workout));

export const asItem = (change: unknown) => ({ id: randomUUID(), change });

/** Sends changes as one batch of new items, and gives the refusal of each, or null. */
export async function pushChanges(api: ApiClient, ...changes: unknown[]) {
  const { verdicts } = await api.call(syncRoutes.push, { body: { items: changes.map(asItem) } });
  return verdicts.map(({ refusal }) => refusal);
}

export const pullPage = (api: ApiClient, after = 0): Promise<ChangesPage> =>
  api.call(syncRoutes.changes, { query: { after } });

/** Every page from a cursor on. */
export async function pullPages(api: ApiClient, after = 0): Promise<ChangesPage[]> {
  const page = await pullPage(api, after);
  return page.more ? [page, ...(await pullPages(api, page.cursor))] : [page];
}
