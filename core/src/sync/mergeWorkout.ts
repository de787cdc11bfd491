import type { SetEntry, Workout } from '../workouts/workout';
import { headerOf, type WorkoutChange, type WorkoutEdit } from './change';
import { applyEdit } from './edit';

export interface SyncedWorkout extends Workout {
  /** The server closed it because it was left running, and the lifter's device has yet to have its say. */
  provisional: boolean;
}

/** A deleted workout is remembered, so that no stale copy can bring it back. */
export type HeldWorkout = SyncedWorkout | 'deleted';

type HasEntry = (setId: string) => boolean;
type SetChanges = Pick<WorkoutEdit, 'addedSets'> & Partial<Pick<WorkoutEdit, 'editedSets' | 'removedSetIds'>>;

/** The id settles it when two devices put a set in the same place. */
export const bySetOrder = (one: SetEntry, other: SetEntry): number =>
  one.block - other.block || one.order - other.order || (one.id < other.id ? -1 : 1);

function mergeSets(held: SetEntry[], changes: SetChanges, hasEntry: HasEntry): SetEntry[] {
  const { addedSets, editedSets = [], removedSetIds = [] } = changes;
  const sets = new Map(held.map((set) => [set.id, set]));
  for (const set of [...addedSets, ...editedSets.filter(({ id }) => sets.has(id))]) {
    const isPr = sets.get(set.id)?.isPr === true || (set.isPr && hasEntry(set.id));
    sets.set(set.id, { ...set, isPr });
  }
  for (const id of removedSetIds) sets.delete(id);
  return [...sets.values()].sort(bySetOrder);
}

function mergeEnding(held: SyncedWorkout, { value, edited }: WorkoutEdit) {
  const isUndecided = held.state === 'live' || held.provisional;
  if (isUndecided && (value.state === 'live' || edited.includes('state'))) {
    return { state: value.state, endedAt: value.endedAt, provisional: false };
  }
  const movesEnd = edited.includes('endedAt') && value.state === held.state;
  return {
    state: held.state,
    endedAt: movesEnd ? value.endedAt : held.endedAt,
    provisional: held.provisional,
  };
}

/**
 * A workout after a change reaches it. The order of arrival decides, never a clock.
 * `hasEntry` tells whether a set has a record entry, stored or in this change: a flag without one is dropped.
 */
export function mergeWorkout(
  held: HeldWorkout | undefined,
  change: WorkoutChange,
  hasEntry: HasEntry = () => true,
): HeldWorkout {
  if (held === 'deleted' || change.kind === 'deletion') return 'deleted';
  const { id } = change;
  if (!held) return { id, ...change.value, provisional: false, sets: mergeSets([], change, hasEntry) };
  if (change.kind === 'import') return held;
  return {
    id,
    ...applyEdit(headerOf(held), change),
    ...mergeEnding(held, change),
    sets: mergeSets(held.sets, change, hasEntry),
  };
}

export const workoutOf = (held: HeldWorkout): Workout | null =>
  held === 'deleted' ? null : { id: held.id, ...headerOf(held), sets: held.sets };
