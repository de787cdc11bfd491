import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aSet, aWorkout } from '../../test/builders';
import type { RecordEntry } from '../records/record';
import { DEFAULT_PREFERENCES } from '../users/preferences';
import type { Workout } from '../workouts/workout';
import { workoutEdit, type Change, type WorkoutChange } from './change';
import { editBetween } from './edit';
import { catchUp, fold } from './fold';
import { mergeWorkout, type HeldWorkout } from './mergeWorkout';

const started = aWorkout({ state: 'live', sets: [] });
const pool = [aSet({ order: 0 }), aSet({ order: 1 }), aSet({ order: 2 })];

const versions = fc
  .record({ name: fc.constantFrom('Push', 'Pull'), sets: fc.subarray(pool), reps: fc.constantFrom(5, 6) })
  .map(({ name, sets, reps }): Workout => ({
    ...started,
    name,
    sets: sets.map((set) => ({ ...set, reps })),
  }));

const history = fc.tuple(versions, fc.array(versions, { minLength: 2 })).map(([first, later]) => ({
  held: { ...first, provisional: false },
  changes: later.map((version, place): Change => workoutEdit(version, [], later[place - 1] ?? first)),
}));

const after = (held: HeldWorkout, changes: Change[]) =>
  changes.reduce((merged, change) => mergeWorkout(merged, change as WorkoutChange), held);

test('folded writes do what the writes did one by one', () => {
  fc.assert(
    fc.property(history, ({ held, changes }) => {
      expect(after(held, [changes.reduce(fold)])).toEqual(after(held, changes));
    }),
  );
});

test('a failed write that is retried after later ones does not undo them', () => {
  fc.assert(
    fc.property(history, ({ held, changes }) => {
      expect(after(held, [...changes.slice(1), changes.reduce(catchUp)])).toEqual(after(held, changes));
    }),
  );
});

test('record entries are never folded away, not even by a deletion', () => {
  const entries = [{ id: 'first' }, { id: 'second' }] as RecordEntry[];
  const changes: Change[] = [
    ...entries.map((entry) => workoutEdit(started, [entry])),
    { kind: 'deletion', id: started.id, entries: [] },
  ];
  expect(changes.reduce(fold)).toEqual({ kind: 'deletion', id: started.id, entries });
});

test('folded settings carry every field that either changed', () => {
  const inPounds = { ...DEFAULT_PREFERENCES, unit: 'lb' as const };
  const longerRest = { ...inPounds, restSeconds: 120 };
  expect(
    fold(
      { kind: 'preferences', ...editBetween(DEFAULT_PREFERENCES, inPounds) },
      { kind: 'preferences', ...editBetween(inPounds, longerRest) },
    ),
  ).toEqual({ kind: 'preferences', value: longerRest, edited: ['unit', 'restSeconds'] });
});
