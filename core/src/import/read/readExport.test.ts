import { describe, expect, test } from 'vitest';
import { readWhole, sampleExport, strongFile } from '../../../test/importing';
import { MINUTE } from '../../time/spans';
import { checkFileSize } from './fileSize';
import { readExport } from './readExport';

const setsOf = async (text) => (await readWhole(text)).workouts.flatMap(({ sets }) => sets);

describe('units', () => {
  test('where the file names none it asks, with the top set of its five heaviest exercises', async () => {
    const rows = [10, 70, 20, 60, 30, 50].map((weight) => ({ exercise: `Lift ${weight}`, weight }));
    const question = await readExport(strongFile(...rows, { exercise: 'Lift 70', weight: 65 }));
    expect(question.heaviest.map(({ weight }) => weight)).toEqual([70, 60, 50, 30, 20]);
  });

  test('it does not ask when only rows without weight lack one', async () => {
    const [{ sets }] = (await readWhole(sampleExport('strong-mixed-units.csv'), {})).workouts;
    expect(sets).toMatchObject([
      { weightKg: 100, typedIn: 'kg' },
      { weightKg: 54.431084, typedIn: 'lb' },
      { weightKg: 0 },
    ]);
  });

  test('the decimal mark in a second weight column resolves an ambiguous number in the first', async () => {
    const file = [
      'Date;Exercise;Category;Weight (kg);Weight (lbs);Reps;Distance',
      '2026-03-02;Curl;Biceps;1,125;2,48;10;',
    ].join('\n');
    expect(await setsOf(file)).toMatchObject([{ weightKg: 1.125 }]);
  });
});

describe('what carries over', () => {
  test('titles, notes, labels and RPE from Strong', async () => {
    const [upper, lower] = (await readWhole(sampleExport('strong-no-unit.csv'))).workouts;
    expect(upper).toMatchObject({
      name: 'Upper',
      endedAt: new Date(2026, 2, 2, 19, 5).getTime(),
      sets: [
        { label: 'warmup' },
        { label: null, note: 'paused\nslow', rpe: 8.5 },
        { label: 'failure', block: 1 },
      ],
    });
    expect(lower.endedAt, 'left running for 31 hours').toBe(lower.startedAt);
  });

  test('supersets from Hevy, whose newest-first order is turned round', async () => {
    const [back, arms] = (await readWhole(sampleExport('hevy-lb.csv'))).workouts;
    expect(back.name).toBe('Back');
    expect(arms).toMatchObject({
      day: '2026-03-04',
      endedAt: arms.startedAt + 45 * MINUTE,
      sets: [
        { block: 0, superset: 0 },
        { block: 1, superset: 0, label: 'drop' },
      ],
    });
  });

  test('notes on rows that hold no set, and a reprinted note once', async () => {
    const text = strongFile(
      { exercise: 'Rowing', reps: 0, seconds: 300, workoutNote: 'Tired' },
      { order: 'Note', reps: 0, note: 'Pinkies on rings' },
      { note: 'Seat 3' },
      { note: 'Seat 3' },
    );
    expect((await readWhole(text)).workouts).toMatchObject([
      { note: 'Tired', sets: [{ note: 'Pinkies on rings\nSeat 3' }, { note: '' }] },
    ]);
  });

  test('alternating rows stay in their blocks, and an exercise done again gets a second', async () => {
    const rows = [
      ['A', 1],
      ['B', 1],
      ['A', 2],
      ['B', 2],
      ['A', 'W'],
      ['A', 1],
    ].map(([exercise, order]) => ({ exercise, order }));
    expect(
      (await setsOf(strongFile(...rows))).map(({ exercise, block }) => exercise.name + block).join(),
    ).toBe('A0,A0,B1,B1,A2,A2');
  });

  test('every row of a long file, with line breaks in notes across its slices', async () => {
    const rows = Array.from({ length: 2000 }, (_, index) => ({ note: `line\n""${index}""` }));
    expect((await setsOf(strongFile(...rows))).map(({ note }) => note)).toEqual(
      rows.map((_, index) => `line\n"${index}"`),
    );
  });

  test('FitNotes names and comments with bare commas', async () => {
    const text =
      'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time,Comment\n2026-03-02,Curl, slow, 21,Biceps,12.5,10,,,,Easy, go up';
    expect(await setsOf(text)).toMatchObject([
      { exercise: { name: 'Curl, slow, 21' }, weightKg: 12.5, reps: 10, note: 'Easy, go up' },
    ]);
  });
});

test.each([
  ['timed', { reps: 0, seconds: 60 }],
  ['notASet', { order: 'Rest Timer', reps: 0, seconds: 90 }],
  ['noReps', { reps: '' }],
  ['reps', { reps: 101 }],
  ['reps', { reps: 7.5 }],
  ['weight', { weight: 1000.5 }],
  ['weight', { weight: -20 }],
  ['number', { weight: '#VALUE!' }],
  ['number', { weight: '12. Mai' }],
  ['date', { date: '2026-02-30 18:00:00' }],
  ['name', { exercise: ' ' }],
  ['shape', { weight: '62","5' }],
])('a row that cannot be kept is listed under “%s”: %o', async (reason, row) => {
  expect(await readWhole(strongFile({}, row))).toMatchObject({
    workouts: [{ sets: [{ row: 2 }] }],
    skipped: [{ reason, rows: [3] }],
  });
});

const german = sampleExport('strong-german.csv');

test.each([
  ['is empty', ' \n', /empty/],
  ['is no table', 'PK\u0003\u0004\u0014', /not a CSV export/],
  [
    'is a home-made log, where a row may be several sets',
    'Date,Exercise,Sets,Reps,Weight\n2026-03-02,Squat,3,5,100',
    /not a CSV export/,
  ],
  ['has lost a column', strongFile({}).replace('Reps', 'Other'), /no reps column/],
  [
    'has no sets',
    strongFile({ reps: 0, seconds: 60 }),
    /no sets that can be kept. Timed or distance sets, as in row 2/,
  ],
  ['is cut off inside a quote', strongFile({}, {}).slice(0, -1), /Row 3 has a quotation mark/],
  ['has an unknown unit', sampleExport('strong-mixed-units.csv').replace(';kg;', ';st;'), /“st” in row 2/],
  ['has a number that reads two ways', strongFile({ weight: '1,125' }), /“1,125” in row 2 is ambiguous/],
  [
    'is translated, with weight and reps swapped',
    german.replace('Gewicht,Wiederh.', 'Wiederh.,Gewicht'),
    /keep the columns in order/,
  ],
  [
    'is translated, with a column put in',
    german.replace('Gewicht', 'Pause,Gewicht').replaceAll('",1,', '",1,90,'),
    /keep the columns in order/,
  ],
])('a file that %s is refused with the reason', async (_, text, reason) => {
  await expect(readExport(text, { unit: 'kg' })).rejects.toThrow(reason);
});

test('a file over 50 MB is refused by its size', () => {
  expect(() => checkFileSize(50_000_000)).not.toThrow();
  expect(() => checkFileSize(50_000_001)).toThrow(/over 50 MB/);
});

test('a kilogram weight converted from pounds is marked as typed in lb', async () => {
  expect(await setsOf(strongFile({ weight: 19.27767573 }, { weight: 13.75 }))).toMatchObject([
    { weightKg: 19.277676, typedIn: 'lb' },
    { weightKg: 13.75, typedIn: 'kg' },
  ]);
});

test('with a kg and a lb column, each row is read from the column that is filled', async () => {
  const text = [
    'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance',
    '2026-03-02,Squat,Legs,100,220.46,5,',
    '2026-03-02,Squat,Legs,,225,5,',
  ].join('\n');
  expect(await setsOf(text)).toMatchObject([
    { weightKg: 100, typedIn: 'kg' },
    { weightKg: 102.058283, typedIn: 'lb' },
  ]);
});

test('titles that differ only in punctuation belong to one workout', async () => {
  const { workouts } = await readWhole(strongFile({ title: 'Push' }, { title: 'Push.' }));
  expect(workouts).toHaveLength(1);
});

test('a header with spaces after its commas does not change the separator of quoted rows', async () => {
  const original = sampleExport('hevy-lb.csv');
  const [header, ...rows] = original.split('\n');
  const respaced = [header.replaceAll('"', '').replaceAll(',', ', '), ...rows].join('\n');
  expect(await readWhole(respaced)).toEqual(await readWhole(original));
});
