import { formatISO9075 } from 'date-fns/formatISO9075';
import Papa from 'papaparse';
import type { Exercise } from '../exercises/exercise';
import { flatOut, forEachPaced, type Pace } from '../import/pace';
import { entryWeight, fromKg, toKg, type Unit } from '../weights/units';
import { isCompleted, type SetEntry, type Workout } from '../workouts/workout';
import { escapeText } from './spreadsheetText';

const WORKOUTS_PER_SLICE = 10;

interface Line {
  workout: Workout;
  workoutNumber: number;
  exercise: Exercise;
  set: SetEntry;
  setNumber: number;
}

/** As it was typed, unless that would come back as a different weight. */
function inUnit(kg: number, unit: Unit): number {
  const typed = entryWeight(kg, unit, unit);
  return toKg(typed, unit) === kg ? typed : Number(fromKg(kg, unit).toFixed(6));
}

const utc = (instant: number | null) => (instant === null ? null : new Date(instant).toISOString());

const COLUMNS: [name: string, value: (line: Line) => string | number | null][] = [
  ['Workout #', ({ workoutNumber }) => workoutNumber],
  ['Date', ({ workout }) => `${workout.day} ${formatISO9075(workout.startedAt, { representation: 'time' })}`],
  ['Workout Name', ({ workout }) => escapeText(workout.name)],
  ['Exercise Name', ({ exercise }) => escapeText(exercise.name)],
  ['Set Order', ({ setNumber }) => setNumber],
  ['Weight', ({ set }) => inUnit(set.weightKg, set.typedIn)],
  ['Assistance', ({ set }) => (set.assistKg === null ? null : inUnit(set.assistKg, set.typedIn))],
  ['Weight Unit', ({ set }) => set.typedIn],
  ['Reps', ({ set }) => set.reps],
  ['Set Type', ({ set }) => set.label],
  ['RPE', ({ set }) => set.rpe],
  ['Superset', ({ set }) => set.superset],
  ['PR', ({ set }) => (set.isPr ? 'PR' : null)],
  ['Notes', ({ set }) => escapeText(set.note)],
  [
    'Workout Notes',
    ({ workout, set }) => (set === workout.sets.find(isCompleted) ? escapeText(workout.note) : null),
  ],
  ['Muscle', ({ exercise }) => exercise.primaryMuscle],
  ['Equipment', ({ exercise }) => exercise.equipment],
  ['Load Type', ({ exercise }) => exercise.loadType],
  ['Started (UTC)', ({ workout }) => utc(workout.startedAt)],
  ['Finished (UTC)', ({ workout }) => utc(workout.endedAt)],
  ['Completed (UTC)', ({ set }) => utc(set.completedAt)],
];

/** One row for each completed set, oldest first. The byte-order mark tells Excel that it is UTF-8. */
export async function writeSetsCsv(
  workouts: readonly Workout[],
  exerciseOf: (id: string) => Exercise,
  pace: Pace = flatOut,
): Promise<string> {
  const lines = [Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMNS.map(([name]) => name)])];
  const inOrder = workouts
    .filter(({ sets }) => sets.some(isCompleted))
    .sort((one, other) => one.startedAt - other.startedAt);
  await forEachPaced(inOrder, WORKOUTS_PER_SLICE, pace, (workout, index) => {
    const rows = workout.sets.filter(isCompleted).map((set, place, sets) => {
      const setNumber = place - sets.findIndex(({ block }) => block === set.block) + 1;
      const line = {
        workout,
        workoutNumber: index + 1,
        exercise: exerciseOf(set.exerciseId),
        set,
        setNumber,
      };
      return COLUMNS.map(([, value]) => value(line));
    });
    // Where a spreadsheet splits on semicolons or tabs, an unquoted one would start a new cell, and so a formula.
    lines.push(Papa.unparse(rows, { quotes: (value) => /[;\t]/.test(String(value)) }));
  });
  return `${lines.join('\r\n')}\r\n`;
}
