import { readFileSync } from 'node:fs';
import { importBatches } from '../src/import/plan/batches';
import type { Holdings } from '../src/import/plan/holdings';
import { NO_CHOICES, planImport, type Choices } from '../src/import/plan/planImport';
import { readExport, type Answers } from '../src/import/read/readExport';

export const sampleExport = (name: string) =>
  readFileSync(new URL(`exports/${name}`, import.meta.url), 'utf8');

const A_STRONG_ROW = {
  date: '2026-03-02 18:00:00',
  title: 'Push',
  duration: '1h 5m',
  exercise: 'Bench Press (Barbell)',
  order: '',
  weight: 60,
  reps: 5,
  distance: 0,
  seconds: 0,
  note: '',
  workoutNote: '',
  rpe: '',
};

/** A file as Strong on iOS writes it. */
export const strongFile = (...rows: Partial<Record<keyof typeof A_STRONG_ROW, string | number>>[]) =>
  [
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
    ...rows.map((row, index) =>
      Object.values({ ...A_STRONG_ROW, order: index + 1, ...row })
        .map((cell) => `"${cell}"`)
        .join(),
    ),
  ].join('\n');

export async function readWhole(text: string, answers: Answers = { unit: 'kg' }) {
  const file = await readExport(text, answers);
  if ('about' in file) throw new Error(`The reader asked about the ${file.about}`);
  return file;
}

export const NEW_ACCOUNT: Holdings = {
  idSeed: 'noor',
  workouts: [],
  deletedWorkoutIds: [],
  exercises: [],
  entries: [],
};

interface ImportOptions extends Partial<Choices> {
  into?: Holdings;
  confirmedRows?: number[];
  /** Stops after this many. */
  batches?: number;
}

/** The plan, and what the account holds once it is carried out. */
export async function importText(
  text: string,
  { into = NEW_ACCOUNT, confirmedRows = [], batches, ...choices }: ImportOptions = {},
) {
  const plan = await planImport(await readWhole(text), into, { ...NO_CHOICES, ...choices });
  const stored = [into, ...[...importBatches(plan, confirmedRows, 0)].slice(0, batches)];
  return {
    ...into,
    plan,
    workouts: stored.flatMap(({ workouts }) => workouts),
    exercises: stored.flatMap(({ exercises }) => exercises),
    entries: stored.flatMap(({ entries }) => entries),
  };
}
