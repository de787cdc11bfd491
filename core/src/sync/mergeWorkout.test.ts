import { expect, test } from 'vitest';
import { aSet, aWorkout } from '../../test/builders';
import { workoutEdit, workoutImport, type WorkoutChange } from './change';
import { mergeWorkout, type HeldWorkout } from './mergeWorkout';

const after = (held: HeldWorkout | undefined, ...changes: WorkoutChange[]) =>
  changes.reduce((merged, change) => mergeWorkout(merged, change), held);

const set = aSet();
const finished = { ...aWorkout(), sets: [set] };
const live = { ...finished, state: 'live' as const, endedAt: null };
const held = { ...finished, provisional: false };
const editing = (patch: object) => workoutEdit({ ...finished, ...patch }, [], finished);

test('a device sends only what it changed', () => {
  const added = aSet({ order: 1 });
  expect(editing({ name: 'Legs', sets: [{ ...set }, added] })).toMatchObject({
    edited: ['name'],
    addedSets: [added],
    editedSets: [],
    removedSetIds: [],
  });
});

test('edits to different parts of one workout both survive', () => {
  expect(after(held, editing({ name: 'Legs' }), editing({ note: 'Sore' }))).toMatchObject({
    name: 'Legs',
    note: 'Sore',
  });
});

test('for one set the last change to arrive wins, whatever the clocks say', () => {
  const [early, late] = [
    { ...set, reps: 6, completedAt: 1 },
    { ...set, reps: 7, completedAt: 9e12 },
  ];
  expect(after(held, editing({ sets: [late] }), editing({ sets: [early] }))).toMatchObject({ sets: [early] });
});

test('a deletion beats any stale copy, even one that has not arrived yet', () => {
  const deletion: WorkoutChange = { kind: 'deletion', id: finished.id, entries: [] };
  expect(after(held, deletion, editing({ name: 'Legs' }))).toBe('deleted');
  expect(after(undefined, deletion, workoutEdit(finished), workoutImport(finished, []))).toBe('deleted');
});

test('a removed set is not brought back by a stale edit, only by checking it again', () => {
  const emptied = after(held, editing({ sets: [] }), editing({ sets: [{ ...set, reps: 9 }] }));
  expect(emptied).toMatchObject({ sets: [] });
  expect(after(emptied, workoutEdit(finished, [], { ...finished, sets: [] }))).toMatchObject({ sets: [set] });
});

test('a stale live copy never reopens a workout that the lifter finished', () => {
  expect(after(held, workoutEdit(live))).toEqual(held);
});

test('the device’s later copy replaces the server’s own finish or discard', () => {
  const closedAsEmpty: HeldWorkout = { ...live, state: 'discarded', sets: [], provisional: true };
  const started = { ...live, sets: [] };
  expect(after(closedAsEmpty, workoutEdit(finished, [], started))).toEqual(held);
  expect(after(closedAsEmpty, workoutEdit(live, [], started))).toEqual({ ...live, provisional: false });
});

test('another phone’s edit neither confirms the server’s finish nor ends the workout', () => {
  expect(after({ ...held, provisional: true }, editing({ name: 'Legs' }))).toMatchObject({
    provisional: true,
  });
  expect(after({ ...live, provisional: false }, editing({ endedAt: 5 }))).toMatchObject({
    state: 'live',
    endedAt: null,
  });
});

test('a flag needs an entry, and once given it stays', () => {
  const flagging = editing({ sets: [{ ...set, isPr: true }] });
  expect(mergeWorkout(held, flagging, () => false)).toMatchObject({ sets: [{ isPr: false }] });
  expect(after(held, flagging, editing({ sets: [{ ...set, reps: 1 }] }))).toMatchObject({
    sets: [{ isPr: true, reps: 1 }],
  });
});

test('importing a workout again leaves its edits alone', () => {
  expect(after(held, editing({ name: 'Legs' }), workoutImport(finished, []))).toMatchObject({ name: 'Legs' });
});
