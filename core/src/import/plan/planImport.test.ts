import { describe, expect, test } from 'vitest';
import { aWorkout } from '../../../test/builders';
import { importText, NEW_ACCOUNT, sampleExport, strongFile } from '../../../test/importing';
import { shiftDay } from '../../time/day';
import { HOUR } from '../../time/spans';
import { digestWorkout } from '../../workouts/digest';

const onDay = (day, row = {}) => ({ date: `${shiftDay('2026-03-01', day)} 18:00:27`, ...row });
const twoDays = strongFile(onDay(0), onDay(1));

describe('importing again', () => {
  test('adds nothing, and a newer export adds only what is new', async () => {
    const into = await importText(twoDays);
    expect((await importText(twoDays, { into })).plan).toMatchObject({ workouts: [], alreadyHeld: 2 });
    const newer = await importText(strongFile(onDay(0), onDay(1), onDay(2)), { into });
    expect(newer.workouts.map(({ day }) => day)).toEqual(['2026-03-01', '2026-03-02', '2026-03-03']);
  });

  test('adds nothing after a spreadsheet dropped the seconds, edits in either app, or a move abroad', async () => {
    const into = await importText(twoDays);
    const edited = strongFile(onDay(0, { title: 'Renamed', reps: 6 }), onDay(1, { weight: 65 })).replaceAll(
      ':27',
      '',
    );
    expect((await importText(edited, { into })).plan.workouts).toEqual([]);
    const abroad = {
      ...into,
      workouts: into.workouts.map((one) => ({ ...one, startedAt: one.startedAt + 5.5 * HOUR })),
    };
    expect((await importText(twoDays, { into: abroad })).plan.workouts).toEqual([]);
  });

  test('keeps a second, identical workout on the same day', async () => {
    const into = await importText(strongFile(onDay(0)));
    expect(
      (await importText(strongFile({ date: '2026-03-01 07:00:00' }, onDay(0)), { into })).workouts,
    ).toHaveLength(2);
  });

  test('does not take a different workout logged here that day for one in the file', async () => {
    const into = {
      ...NEW_ACCOUNT,
      workouts: [aWorkout({ startedAt: new Date(2026, 2, 2, 12, 0, 30).getTime() })],
    };
    expect((await importText(sampleExport('fitnotes-lb.csv'), { into })).workouts).toHaveLength(2);
  });

  test('adds, once, what FitNotes logged later on the day of the last export', async () => {
    const morning = sampleExport('fitnotes-lb.csv');
    const evening = `${morning}2026-03-02,Crunch,Abs,0,20,,,\n`;
    const grown = await importText(evening, { into: await importText(morning) });
    expect(grown.workouts.map(({ sets }) => sets.length)).toEqual([3, 1]);
    expect((await importText(evening, { into: grown })).plan.workouts).toEqual([]);
  });

  test('leaves a deleted workout deleted unless asked, and then gives it a new id', async () => {
    const [gone, kept] = (await importText(twoDays)).workouts;
    const into = { ...NEW_ACCOUNT, workouts: [kept], deletedWorkoutIds: [gone.id] };
    expect((await importText(twoDays, { into })).plan).toMatchObject({ workouts: [], deletedBefore: 1 });
    const [, restored] = (await importText(twoDays, { into, restoresDeleted: true })).workouts;
    expect(restored.day).toBe(gone.day);
    expect(restored.id).not.toBe(gone.id);
  });

  test('after an interruption ends where an unbroken import would', async () => {
    const rows = Array.from({ length: 1200 }, (_, at) =>
      onDay(Math.floor(at / 20), { exercise: `Lift ${Math.floor(at / 300)}`, weight: 60 + at / 100 }),
    );
    const text = strongFile(...rows);
    const part = await importText(text, { batches: 1 });
    expect(part.workouts.map(({ sets }) => sets.length)).toEqual(Array(25).fill(20));
    const { workouts, exercises, entries } = await importText(text);
    expect(await importText(text, { into: part })).toMatchObject({ workouts, exercises, entries });
  });
});

test('two phones of one lifter make the same ids, and another lifter’s differ', async () => {
  const idsFor = async (idSeed) =>
    (await importText(twoDays, { into: { ...NEW_ACCOUNT, idSeed } })).workouts.map(({ id }) => id);
  expect(
    new Set([...(await idsFor('noor')), ...(await idsFor('noor')), ...(await idsFor('theo'))]).size,
  ).toBe(4);
});

test('imported workouts earn no XP, and one without a title is named from its muscles', async () => {
  const { workouts } = await importText(sampleExport('fitnotes-lb.csv'));
  expect(workouts.map(digestWorkout)).toMatchObject([{ name: 'Chest', sets: 3, prs: 1, xp: 0 }]);
});

test('a workout over the limit of sets comes in as several, once', async () => {
  const text = strongFile(...Array(501).fill(onDay(0)), onDay(1));
  const into = await importText(text);
  expect((await importText(text, { into })).workouts.map(({ sets }) => sets.length)).toEqual([500, 1, 1]);
});
