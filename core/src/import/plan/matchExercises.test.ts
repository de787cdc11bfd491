import { expect, test } from 'vitest';
import { importText, strongFile } from '../../../test/importing';

const sled = { exercise: 'Sled Squat (Machine)' };
const again = strongFile(sled, { ...sled, date: '2026-03-09 18:00:00' });
const exerciseIdsOf = ({ workouts }) =>
  workouts.flatMap(({ sets }) => sets.map(({ exerciseId }) => exerciseId));

test('a name with no match becomes a history-only exercise, once, even if it is renamed', async () => {
  const first = await importText(strongFile(sled));
  const [created] = first.exercises;
  expect(created).toMatchObject({
    name: sled.exercise,
    primaryMuscle: 'quads',
    equipment: 'machine',
    historyOnly: true,
  });

  const into = { ...first, exercises: [{ ...created, name: 'The blue one' }] };
  const second = await importText(strongFile({ ...sled, date: '2026-03-09 18:00:00' }), { into });
  expect(second.exercises).toHaveLength(1);
  expect(exerciseIdsOf(second)).toEqual([created.id, created.id]);
});

test('the lifter can match a name, and a newer export remembers that', async () => {
  const into = await importText(strongFile(sled), { exercises: [[sled.exercise, 'hack-squat']] });
  const later = await importText(again, { into });
  expect(exerciseIdsOf(later)).toEqual(['hack-squat', 'hack-squat']);
  expect(later.exercises).toEqual([]);
});

test('the lifter can keep a matched name apart from the catalogue', async () => {
  const [{ written, asWritten }] = (await importText(strongFile({}))).plan.matches;
  const { exercises } = await importText(strongFile({}), { exercises: [[written.name, asWritten.id]] });
  expect(exercises).toMatchObject([{ name: 'Bench Press (Barbell)', historyOnly: true }]);
});

test('names over 40 characters are shortened and kept distinct', async () => {
  const long = 'Single Arm Cable Triceps Extension Across The Body';
  const { exercises } = await importText(
    strongFile({ exercise: `${long}, Left` }, { exercise: `${long}, Right` }),
  );
  expect(exercises.map(({ name }) => name)).toEqual([
    'Single Arm Cable Triceps Extension Acro…',
    'Single Arm Cable Triceps Extension Ac… 2',
  ]);
});

test('on an assisted exercise the number is help, and sets no record', async () => {
  const { workouts, entries } = await importText(strongFile({ exercise: 'Pull Up (Assisted)', weight: 30 }));
  expect(workouts[0].sets).toMatchObject([{ weightKg: 0, assistKg: 30, isPr: false }]);
  expect(entries).toEqual([]);
});
