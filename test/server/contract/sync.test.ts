import { workoutEdit } from '@rackmates/core/sync/change';
import { syncRoutes } from '@rackmates/core/sync/contract';
import { editBetween } from '@rackmates/core/sync/edit';
import { DEFAULT_PREFERENCES } from '@rackmates/core/users/preferences';
import { fetchChanges, fetchHistory } from '@rackmates/mobile/src/api/sync';
import { expect, test } from 'vitest';
import { aWorkout } from '../../../core/test/builders';
import { aCustomExercise } from '../../../core/test/exerciseBuilders';
import { aSplit } from '../../../core/test/splitBuilders';
import { asItem, pullPage, pullPages, pushChanges, wholeWorkout } from '../../support/training';
import { onBothBackends } from './backends';

const creating = (kind: string, value: object, id?: string) => ({
  kind,
  id,
  ...editBetween(undefined, value),
});

onBothBackends((backend) => {
  test('a flag pays only with its entry', async () => {
    const { api } = await backend.signUp();
    const [backed, bare] = [aWorkout({ sets: [{ isPr: true }] }), aWorkout({ sets: [{ isPr: true }] })];
    await pushChanges(api, wholeWorkout(backed), workoutEdit(bare));
    const page = syncRoutes.changes.reply.strict().parse(await pullPage(api));
    expect(page.workouts).toContainEqual({ ...backed, provisional: false });
    expect(page.me.xp).toBe(76 + 51);
  });

  test('an item that arrives again, late, does not undo a newer one', async () => {
    const { api } = await backend.signUp();
    const workout = aWorkout();
    const first = { body: { items: [asItem(wholeWorkout(workout))] } };
    await api.call(syncRoutes.push, first);
    await pushChanges(api, workoutEdit({ ...workout, name: 'Newer' }, [], workout));
    expect(await api.call(syncRoutes.push, first)).toMatchObject({ verdicts: [{ refusal: null }] });
    expect((await pullPage(api)).workouts).toMatchObject([{ name: 'Newer' }]);
  });

  test('a stale copy of a deleted workout leaves its record, and its sender is told of the deletion', async () => {
    const { api } = await backend.signUp();
    const workout = aWorkout({ sets: [{ isPr: true, weightKg: 100 }] });
    await pushChanges(api, { kind: 'deletion', id: workout.id, entries: [] });
    const { cursor } = await pullPage(api);
    expect(await pushChanges(api, wholeWorkout(workout))).toEqual([null]);
    const outcome = {
      workouts: [],
      deletedWorkoutIds: [workout.id],
      entries: [{ weightKg: 100 }],
      me: { xp: 0 },
    };
    expect(await pullPage(api, cursor)).toMatchObject(outcome);
    expect(await fetchChanges(api, { after: 0, workouts: 'skip' })).toMatchObject(outcome);
  });

  test('each item of a batch gets its own verdict, in a lifter’s words', async () => {
    const { api } = await backend.signUp();
    const split = aSplit();
    const tooHeavy = wholeWorkout(aWorkout({ sets: [{ weightKg: 1001 }] }));
    const refusals = await pushChanges(
      api,
      tooHeavy,
      creating('split', split, split.id),
      7,
      wholeWorkout(aWorkout()),
    );
    expect(refusals.map((refusal) => refusal?.message)).toEqual([
      'Weight must be 0–1000 kg',
      'Saving a split needs Premium.',
      'Rackmates could not read this change. Update the app, then retry.',
      undefined,
    ]);
  });

  test('settings follow the lifter, and a free lifter’s fourth exercise is kept as history-only', async () => {
    const { api } = await backend.signUp();
    const exercises = Array.from({ length: 4 }, () => aCustomExercise());
    const [preferences, squat] = [
      { ...DEFAULT_PREFERENCES, unit: 'lb' },
      { note: 'Low bar', restSeconds: 180 },
    ];
    await pushChanges(
      api,
      ...exercises.map((exercise) => creating('exercise', exercise, exercise.id)),
      creating('preferences', preferences),
      creating('exerciseSettings', squat, 'squat'),
    );
    const page = await pullPage(api);
    expect(page).toMatchObject({ preferences, exerciseSettings: { squat }, me: { unit: 'lb' } });
    expect(page.exercises.filter(({ historyOnly }) => historyOnly)).toMatchObject([{ id: exercises[3].id }]);
    expect(await pullPage(api, page.cursor)).toMatchObject({ exercises: [], more: false });
  });

  test('changes and history come in pages that miss nothing, even of workouts that started together', async () => {
    const { api } = await backend.signUp();
    const workouts = Array.from({ length: 120 }, () => aWorkout());
    for (const batch of [workouts.slice(0, 60), workouts.slice(60)])
      await pushChanges(api, ...batch.map(wholeWorkout));
    expect((await pullPages(api)).map((page) => page.workouts.length)).toEqual([100, 20]);
    expect(await fetchChanges(api, { after: 0, workouts: 'skip' })).toMatchObject({
      workouts: [],
      more: false,
    });

    const newest = await fetchHistory(api, {});
    const last = newest.workouts[99];
    const older = await fetchHistory(api, { beforeStartedAt: last.startedAt, beforeId: last.id });
    expect([newest.remaining, older.remaining]).toEqual([20, 0]);
    const idsOf = (list) => list.map(({ id }) => id);
    expect(idsOf([...newest.workouts, ...older.workouts])).toEqual(idsOf(workouts).sort().reverse());
  });
});
