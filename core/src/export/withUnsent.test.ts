import { expect, test } from 'vitest';
import { aWorkout } from '../../test/builders';
import { workoutEdit, workoutImport } from '../sync/change';
import { DEFAULT_PREFERENCES } from '../users/preferences';
import { writeAccountJson } from './accountJson';
import { withUnsent } from './withUnsent';

test('the account’s file holds unsent work, and what only the server has', async () => {
  const [renamed, deleted, imported] = [aWorkout(), aWorkout(), aWorkout({ name: 'Imported' })];
  const onServer = {
    profile: { handle: 'noor' },
    preferences: { ...DEFAULT_PREFERENCES, restSeconds: 120 },
    workouts: [{ ...renamed, note: 'From the other phone' }, deleted],
    records: [{ id: 'sent' }],
    exercises: [],
    exerciseSettings: {},
    splits: [],
  };
  const unsent = [
    workoutImport(imported, [{ id: 'sent' }]),
    workoutEdit({ ...renamed, name: 'Heavy day' }, [], renamed),
    { kind: 'deletion', id: deleted.id, entries: [{ id: 'unsent' }] },
    { kind: 'exercise', id: 'sled', value: { id: 'sled' }, edited: ['id'] },
    { kind: 'exerciseSettings', id: 'squat', value: { note: 'Belt' }, edited: ['note'] },
    { kind: 'preferences', value: { ...DEFAULT_PREFERENCES, unit: 'lb' }, edited: ['unit'] },
  ];
  expect(JSON.parse(await writeAccountJson(withUnsent(onServer, unsent)))).toMatchObject({
    profile: { handle: 'noor' },
    preferences: { unit: 'lb', restSeconds: 120 },
    workouts: [{ name: 'Heavy day', note: 'From the other phone' }, { name: 'Imported' }],
    records: [{ id: 'sent' }, { id: 'unsent' }],
    exercises: [{ id: 'sled' }],
    exerciseSettings: { squat: { note: 'Belt' } },
    splits: [],
  });
});
