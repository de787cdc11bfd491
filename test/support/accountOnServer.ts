import type { ChangesPage } from '@rackmates/core/sync/contract';
import type { ApiClient } from '@rackmates/mobile/src/api/client';
import { pullPages } from './training';

/** All that the server holds of an account's training, as one page. */
export const accountOnServer = async (api: ApiClient): Promise<ChangesPage> =>
  (await pullPages(api)).reduce((all, page) => ({
    ...page,
    exercises: [...all.exercises, ...page.exercises],
    exerciseSettings: { ...all.exerciseSettings, ...page.exerciseSettings },
    splits: [...all.splits, ...page.splits],
    entries: [...all.entries, ...page.entries],
    workouts: [...all.workouts, ...page.workouts],
    deletedWorkoutIds: [...all.deletedWorkoutIds, ...page.deletedWorkoutIds],
  }));
