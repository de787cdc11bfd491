import type { Refusal } from '@rackmates/core/api/contract';
import {
  admitCustomExercise,
  gateRefusal,
  isPremiumAt,
  maySaveSplit,
  takesCustomSlot,
} from '@rackmates/core/premium/gates';
import { isWorkoutChange, type SetupChange, type WorkoutChange } from '@rackmates/core/sync/change';
import { applyEdit } from '@rackmates/core/sync/edit';
import { mergeWorkout } from '@rackmates/core/sync/mergeWorkout';
import { readChange, TOO_MANY_SETS } from '@rackmates/core/sync/readChange';
import { MAX_SETS_PER_WORKOUT } from '@rackmates/core/workouts/workout';
import { valuesOf, type Account, type Stamped } from './world';

const put = <Value>(account: Account, table: Stamped<Value>, id: string, value: Value) =>
  void table.set(id, { stamp: account.stamp, value });

function applyToWorkout(account: Account, change: WorkoutChange) {
  const backedIds = new Set([...valuesOf(account.entries), ...change.entries].map((entry) => entry.setId));
  const merged = mergeWorkout(account.workouts.get(change.id)?.value, change, (id) => backedIds.has(id));
  if (merged !== 'deleted' && merged.sets.length > MAX_SETS_PER_WORKOUT) return TOO_MANY_SETS;
  for (const entry of change.entries) {
    if (!account.entries.has(entry.id)) put(account, account.entries, entry.id, entry);
  }
  return put(account, account.workouts, change.id, merged);
}

function applyToSetup(account: Account, change: SetupChange, now: number) {
  const { profile, exercises, exerciseSettings, splits } = account;
  switch (change.kind) {
    case 'preferences':
      account.preferences = applyEdit(account.preferences, change);
      return undefined;
    case 'exerciseSettings':
      return put(
        account,
        exerciseSettings,
        change.id,
        applyEdit(exerciseSettings.get(change.id)?.value, change),
      );
    case 'split': {
      const split = applyEdit(splits.get(change.id)?.value, change);
      return maySaveSplit(isPremiumAt(profile, now), split)
        ? put(account, splits, change.id, split)
        : gateRefusal('splits');
    }
    case 'exercise': {
      const stored = exercises.get(change.id)?.value;
      const slotsTaken = valuesOf(exercises).filter(
        (other) => other !== stored && takesCustomSlot(other),
      ).length;
      const exercise = admitCustomExercise(applyEdit(stored, change), {
        account: profile,
        slotsTaken,
        stored,
        now,
      });
      return put(account, exercises, change.id, exercise);
    }
  }
}

export function applyItem(
  account: Account,
  item: { id: string; change?: unknown },
  now: number,
): Refusal | null {
  if (account.receipts.has(item.id)) return null;
  const read = readChange(item.change);
  if ('refusal' in read) return read.refusal;
  account.stamp += 1;
  const { change } = read;
  const refusal = isWorkoutChange(change)
    ? applyToWorkout(account, change)
    : applyToSetup(account, change, now);
  if (!refusal) account.receipts.add(item.id);
  return refusal ?? null;
}
