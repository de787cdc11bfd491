import type { ChangesPage } from '@rackmates/core/sync/contract';
import type { ApiClient } from '@rackmates/mobile/src/api/client';
import { fetchChanges } from '@rackmates/mobile/src/api/sync';

/** All that the server holds of an account's training, as one page. */
export async function accountOnServer(api: ApiClient, after = 0): Promise<ChangesPage> {
  const page = await fetchChanges(api, { after });
  if (!page.more) return page;
  const rest = await accountOnServer(api, page.cursor);
  return {
    ...rest,
    exercises: [...page.exercises, ...rest.exercises],
    exerciseSettings: { ...page.exerciseSettings, ...rest.exerciseSettings },
    splits: [...page.splits, ...rest.splits],
    entries: [...page.entries, ...rest.entries],
    workouts: [...page.workouts, ...rest.workouts],
    deletedWorkoutIds: [...page.deletedWorkoutIds, ...rest.deletedWorkoutIds],
  };
}
