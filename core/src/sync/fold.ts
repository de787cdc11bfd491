import type { SetEntry } from '../workouts/workout';
import {
  isWorkoutChange,
  type Change,
  type WorkoutChange,
  type WorkoutEdit,
  type WorkoutImport,
} from './change';

/** Names the thing that a change is about. Only changes about one thing can be folded or caught up. */
export function subjectOf(change: Change): string {
  if (isWorkoutChange(change)) return `workout/${change.id}`;
  return change.kind === 'preferences' ? change.kind : `${change.kind}/${change.id}`;
}

const union = (one: string[], other: string[]) => [...new Set([...one, ...other])];

const latestOf = (sets: SetEntry[]) => new Map(sets.map((set) => [set.id, set]));

const asEdit = (change: WorkoutEdit | WorkoutImport): WorkoutEdit =>
  change.kind === 'workout'
    ? change
    : { ...change, kind: 'workout', edited: [], editedSets: [], removedSetIds: [] };

function catchUpWorkout(older: WorkoutChange, newer: WorkoutChange): Exclude<WorkoutChange, WorkoutImport> {
  if (older.kind === 'deletion' || newer.kind === 'deletion') {
    return { kind: 'deletion', id: older.id, entries: older.entries };
  }
  const [before, after] = [asEdit(older), asEdit(newer)];
  const latest = latestOf([...after.addedSets, ...after.editedSets]);
  const caughtUp = (sets: SetEntry[]) =>
    sets.filter(({ id }) => !after.removedSetIds.includes(id)).map((set) => latest.get(set.id) ?? set);
  // The server drops a flag that arrives before its entry, so such a set must come again with the entry.
  const flagged = before.entries.flatMap(({ setId }) => latest.get(setId) ?? []);
  return {
    ...before,
    value: after.value,
    addedSets: caughtUp(before.addedSets),
    editedSets: [...latestOf([...caughtUp(before.editedSets), ...flagged]).values()],
    removedSetIds: before.removedSetIds.filter((id) => !latest.has(id)),
  };
}

/** `older`, touching the same fields and sets as before but with their newer contents, so that it can be sent late. */
export function catchUp(older: Change, newer: Change): Change {
  if (isWorkoutChange(older)) return isWorkoutChange(newer) ? catchUpWorkout(older, newer) : older;
  return isWorkoutChange(newer) ? older : { ...newer, edited: older.edited };
}

function foldWorkout(older: WorkoutChange, newer: WorkoutChange): WorkoutChange {
  const before = catchUpWorkout(older, newer);
  const entries = [...older.entries, ...newer.entries];
  if (before.kind === 'deletion' || newer.kind === 'deletion') return { ...before, entries };
  const after = asEdit(newer);
  const added = latestOf([...before.addedSets, ...after.addedSets]);
  const edited = latestOf([...before.editedSets, ...after.editedSets]);
  return {
    ...before,
    edited: union(before.edited, after.edited),
    addedSets: [...added.values()],
    editedSets: [...edited.values()].filter(({ id }) => !added.has(id)),
    removedSetIds: union(before.removedSetIds, after.removedSetIds),
    entries,
  };
}

/** One change with the effect of both in turn. Record entries are never folded away. */
export function fold(older: Change, newer: Change): Change {
  if (isWorkoutChange(older)) return isWorkoutChange(newer) ? foldWorkout(older, newer) : newer;
  return isWorkoutChange(newer) ? newer : { ...newer, edited: union(older.edited, newer.edited) };
}
