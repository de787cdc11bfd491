import type { CustomExercise, ExerciseSettings } from '../exercises/exercise';
import type { RecordEntry } from '../records/record';
import type { Split } from '../splits/split';
import type { Change } from '../sync/change';
import { applyEdit } from '../sync/edit';
import { mergeWorkout, type HeldWorkout, type SyncedWorkout } from '../sync/mergeWorkout';
import type { Preferences } from '../users/preferences';

/** The sections of the server's export that a phone can be ahead on. */
export interface SyncedSections {
  preferences: Preferences;
  workouts: SyncedWorkout[];
  records: RecordEntry[];
  exercises: CustomExercise[];
  exerciseSettings: Record<string, ExerciseSettings>;
  splits: Split[];
}

const byId = <Item extends { id: string }>(items: Item[]) => new Map(items.map((item) => [item.id, item]));

/** The account as it will stand once this phone's unsent changes have reached the server. */
export function withUnsent<Account extends SyncedSections>(
  account: Account,
  unsent: readonly Change[],
): Account {
  const workouts: Map<string, HeldWorkout> = byId(account.workouts);
  const [records, exercises, splits] = [byId(account.records), byId(account.exercises), byId(account.splits)];
  const exerciseSettings = { ...account.exerciseSettings };
  let { preferences } = account;

  for (const change of unsent) {
    switch (change.kind) {
      case 'preferences':
        preferences = applyEdit(preferences, change);
        break;
      case 'exercise':
        exercises.set(change.id, applyEdit(exercises.get(change.id), change));
        break;
      case 'exerciseSettings':
        exerciseSettings[change.id] = applyEdit(exerciseSettings[change.id], change);
        break;
      case 'split':
        splits.set(change.id, applyEdit(splits.get(change.id), change));
        break;
      default:
        workouts.set(change.id, mergeWorkout(workouts.get(change.id), change));
        for (const entry of change.entries) records.set(entry.id, entry);
    }
  }

  return {
    ...account,
    preferences,
    workouts: [...workouts.values()].filter((workout) => workout !== 'deleted'),
    records: [...records.values()],
    exercises: [...exercises.values()],
    exerciseSettings,
    splits: [...splits.values()],
  };
}
