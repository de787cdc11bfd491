import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { aWorkout } from '../../test/builders';
import { importText, NEW_ACCOUNT, sampleExport } from '../../test/importing';
import { builtInExercise } from '../exercises/catalogue';
import { UnreadableExport } from '../import/read/exportFile';
import { readExport } from '../import/read/readExport';
import { entrySchema, exerciseSchema, headerSchema, setSchema } from '../sync/schemas';
import { toKg, UNITS } from '../weights/units';
import { SET_LABELS } from '../workouts/workout';
import { writeSetsCsv } from './setsCsv';

const SLOW = { timeout: 60_000 };

const own = ['Bench', '=1+1', '5/3/1', 'Жим, "узкий"'].map((name, at) => ({
  ...builtInExercise('leg-press'),
  id: `own-${at}`,
  name,
}));
const lookUp = (exercises) => (id) => builtInExercise(id) ?? exercises.find((exercise) => exercise.id === id);

const text = fc
  .string({ unit: fc.constantFrom(...`an7 ,;"'=+-@\\\t\né💪`), maxLength: 12 })
  .map((typed) => typed.trim());

const set = fc
  .record({
    load: fc.oneof(
      fc.nat(4000).map((quarters) => quarters / 4),
      fc.double({ min: 0.01, max: 1000, noNaN: true }),
    ),
    assisted: fc.boolean(),
    typedIn: fc.constantFrom(...UNITS),
    reps: fc.integer({ min: 1, max: 100 }),
    label: fc.option(fc.constantFrom(...SET_LABELS)),
    rpe: fc.constantFrom(null, 6, 8.5, 10),
    note: text,
  })
  .map(({ load, assisted, ...rest }) => ({
    ...rest,
    weightKg: assisted ? 0 : toKg(load, rest.typedIn),
    assistKg: assisted ? toKg(load, rest.typedIn) : null,
  }));

const block = fc.record({
  exerciseId: fc.constantFrom('bench-press', 'assisted-pull-up', ...own.map(({ id }) => id)),
  superset: fc.option(fc.nat(2)),
  sets: fc.array(set, { minLength: 1, maxLength: 3 }),
});

const workout = fc
  .record({
    startedAt: fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2030, 0) }),
    name: text.filter(Boolean),
    note: text,
    blocks: fc.array(block, { minLength: 1, maxLength: 4 }),
  })
  .map(({ blocks, ...header }) =>
    aWorkout({
      ...header,
      sets: blocks.flatMap(({ sets, ...shared }, at) =>
        sets.map((one, order) => ({ ...one, ...shared, block: at, order })),
      ),
    }),
  );

const contentOf = (workouts, exercises) =>
  workouts
    .toSorted((one, other) => one.startedAt - other.startedAt)
    .map((one) => ({
      ...one,
      id: null,
      imported: null,
      sets: one.sets.map((entry) => ({
        ...entry,
        id: null,
        isPr: null,
        exerciseId: lookUp(exercises)(entry.exerciseId).name,
      })),
    }));

test(
  'an exported CSV imports back to the same workouts, and adds nothing to its own account',
  SLOW,
  async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(workout, { minLength: 1, maxLength: 4 }), async (workouts) => {
        const csv = await writeSetsCsv(workouts, lookUp(own));
        const back = await importText(csv);
        expect(contentOf(back.workouts, back.exercises)).toEqual(contentOf(workouts, own));
        const { plan } = await importText(csv, { into: { ...NEW_ACCOUNT, workouts, exercises: own } });
        expect(plan.workouts).toEqual([]);
      }),
    );
  },
);

test.each(['=SUM(A1)', '+1', '-5 kg', '@home', '5/3/1', '007', '=1\n+2'])(
  '%j stays text in a spreadsheet',
  async (name) => {
    const csv = await writeSetsCsv([aWorkout({ name, sets: [{ note: name }] })], builtInExercise);
    expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
      'Workout Name': `'${name}`,
      Notes: `'${name}`,
      Weight: '60',
    });
  },
);

test('a garbled file is refused, asked about, or gives only what the server accepts', SLOW, async () => {
  const samples = ['strong-no-unit', 'strong-android', 'strong-german', 'hevy-lb', 'fitnotes-bare-comma'].map(
    (name) => sampleExport(`${name}.csv`),
  );
  samples.push(await writeSetsCsv([aWorkout({ sets: [{}, {}] })], builtInExercise));
  const splice = fc.tuple(
    fc.nat(),
    fc.nat(12),
    fc.oneof(text, fc.string({ unit: 'binary', maxLength: 3 }), fc.nat().map(String)),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      fc.array(fc.noBias(splice), { minLength: 1, maxLength: 4 }),
      async (sample, splices) => {
        const garbled = splices.reduce(
          (file, [at, cut, put]) =>
            file.slice(0, at % file.length) + put + file.slice((at % file.length) + cut),
          sample,
        );
        const outcome = await readExport(garbled, { unit: 'kg' }).catch((error) => error);
        if (outcome instanceof UnreadableExport || 'about' in outcome) return;
        const { workouts, exercises, entries } = await importText(garbled);
        const faults = [
          headerSchema.array().safeParse(workouts),
          setSchema.array().safeParse(workouts.flatMap(({ sets }) => sets)),
          exerciseSchema.array().safeParse(exercises),
          entrySchema.array().safeParse(entries),
        ].flatMap(({ error }) => error?.issues ?? []);
        expect(faults).toEqual([]);
      },
    ),
    { numRuns: 300 },
  );
});
