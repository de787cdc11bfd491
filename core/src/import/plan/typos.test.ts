import { expect, test } from 'vitest';
import { importText, NEW_ACCOUNT, strongFile } from '../../../test/importing';

const sessions = (...weights) =>
  strongFile(...weights.map((weight, at) => ({ date: `2026-03-1${at} 18:00:00`, weight })));
const recordsOf = ({ entries }) => entries.map(({ weightKg }) => weightKg);
const typosOf = ({ plan }) => plan.typos.map(({ lift }) => lift.weightKg);

test('860 kg after a best of 90 comes in, but sets no record and hides no later one', async () => {
  const imported = await importText(sessions(90, 860, 92.5));
  expect(typosOf(imported)).toEqual([860]);
  expect(imported.workouts.map(({ sets }) => sets[0].isPr)).toEqual([true, false, true]);
  expect(recordsOf(imported)).toEqual([90, 92.5]);
});

test('a suspected typo that the lifter confirms is a record', async () => {
  expect(recordsOf(await importText(sessions(90, 140, 92.5), { confirmedRows: [3] }))).toEqual([90, 140]);
});

test('a leap that later sessions bear out is believed, but a slip repeated once is not', async () => {
  expect(typosOf(await importText(sessions(50, 120, 120, 115)))).toEqual([]);
  expect(typosOf(await importText(sessions(50, 500, 500, 50, 55)))).toEqual([500, 500]);
});

test('ramping up in an exercise’s first workout is no typo', async () => {
  expect(typosOf(await importText(strongFile({ weight: 40 }, { weight: 80 }, { weight: 140 })))).toEqual([]);
});

test('records are judged at their own dates against those the account already has', async () => {
  const held = {
    exerciseId: 'bench-press',
    weightKg: 100,
    reps: 5,
    achievedAt: new Date(2026, 2, 12).getTime(),
  };
  const imported = await importText(sessions(90, 95, 97.5, 102.5), {
    into: { ...NEW_ACCOUNT, entries: [held] },
  });
  expect(recordsOf(imported)).toEqual([100, 90, 95, 102.5]);
  expect(imported.entries[1].achievedAt).toBe(new Date(2026, 2, 10, 18).getTime());
});

test('a first set over three times the weight of every following session is a suspected typo', async () => {
  expect(typosOf(await importText(sessions(225, 22.5, 25, 27.5)))).toEqual([225]);
});
