import type { WorkoutChange } from '@rackmates/core/sync/change';
import { mergeWorkout, type HeldWorkout } from '@rackmates/core/sync/mergeWorkout';
import { TOO_MANY_SETS } from '@rackmates/core/sync/readChange';
import { MAX_SETS_PER_WORKOUT } from '@rackmates/core/workouts/workout';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import { Refused } from '../http/Refused';
import { addRecordEntries, readRecordEntries } from '../records/queries';
import { personalRecords } from '../records/tables';
import { selectTombstones } from '../workouts/deleteWorkouts';
import { readOwnWorkouts } from '../workouts/readWorkouts';
import type { AccountWrite } from './accountWrite';
import { storeOutcomes, type Outcome } from './storeOutcomes';

async function readHeld({ tx, user }: AccountWrite, ids: string[]) {
  const stored = await readOwnWorkouts(tx, user.id, ids);
  const held = new Map<string, HeldWorkout>(stored.map((workout) => [workout.id, workout]));
  if (ids.every((id) => held.has(id))) return held;
  for (const { id } of await selectTombstones(tx, { userId: user.id, ids })) held.set(id, 'deleted');
  return held;
}

function flagsWithoutEntry(change: WorkoutChange) {
  if (change.kind === 'deletion') return false;
  const sets = change.kind === 'workout' ? [...change.addedSets, ...change.editedSets] : change.addedSets;
  return sets.some((set) => set.isPr && !change.entries.some((entry) => entry.setId === set.id));
}

/** Looked up only for a flag that came without its entry, which an earlier change may have brought. */
async function setsWithStoredEntry({ tx, user }: AccountWrite, changes: WorkoutChange[]) {
  const ids = changes.filter(flagsWithoutEntry).map(({ id }) => id);
  if (ids.length === 0) return new Set<string>();
  const ofWorkouts = and(eq(personalRecords.userId, user.id), isAnyOf(personalRecords.workoutId, ids));
  return new Set((await readRecordEntries(tx, ofWorkouts)).map((entry) => entry.setId));
}

const unlessGone = (held: HeldWorkout | undefined) =>
  held === undefined || held === 'deleted' ? null : held;

/** Merges the changes in memory, in order, so that a batch takes no more statements than one change does. */
export async function applyWorkoutChanges(write: AccountWrite, changes: WorkoutChange[]): Promise<void> {
  if (changes.length === 0) return;
  const stored = await readHeld(
    write,
    changes.map(({ id }) => id),
  );
  const recordSetIds = await setsWithStoredEntry(write, changes);
  const stamped = changes.map((change) => ({ change, stamp: write.nextStamp() }));

  const merged = new Map(stored);
  const outcomes = new Map<string, Outcome>();
  for (const { change, stamp } of stamped) {
    const { id } = change;
    for (const entry of change.entries) recordSetIds.add(entry.setId);
    const held = mergeWorkout(merged.get(id), change, (setId) => recordSetIds.has(setId));
    const after = unlessGone(held);
    if (after && after.sets.length > MAX_SETS_PER_WORKOUT) throw new Refused(400, TOO_MANY_SETS);
    merged.set(id, held);
    outcomes.set(id, { workoutId: id, before: unlessGone(stored.get(id)), after, stamp });
  }

  const entries = stamped.flatMap(({ change, stamp }) =>
    change.entries.map((entry) => ({ ...entry, stamp })),
  );
  await addRecordEntries(write.tx, write.user.id, entries);
  await storeOutcomes(write, [...outcomes.values()]);
}
