import { plainName } from '../../exercises/nameWords';
import type { Day } from '../../time/day';
import type { Unit } from '../../weights/units';
import { flatOut, forEachPaced, stageOf, type Pace } from '../pace';
import { foldName } from '../text';
import type { DateQuestion } from './dates';
import {
  SKIP_REASONS,
  UnreadableExport,
  type ExportFile,
  type FileExercise,
  type Skipped,
  type SkipReason,
} from './exportFile';
import { gatherWorkout } from './gatherWorkout';
import { namedUnit, readSet } from './readSet';
import { openSheet, type Sheet } from './sheet';
import type { Row } from './table';

const ROWS_PER_SLICE = 250;
const LIFTS_SHOWN = 5;

interface UnitQuestion {
  about: 'unit';
  /** The top set of each of the heaviest exercises, with the number as the file has it. */
  heaviest: { name: string; weight: number; reps: number }[];
}

export type Question = UnitQuestion | DateQuestion;

export interface Answers {
  /** Applies only where the file names none. */
  unit?: Unit;
  /** The day chosen for each date question so far. */
  dates?: Day[];
}

function exerciseReader(sheet: Sheet) {
  const bySpelling = new Map<string, FileExercise>();
  return (row: Row): FileExercise => {
    const name = sheet.text(row, 'exercise');
    let exercise = bySpelling.get(name);
    if (!exercise) {
      const [muscle, equipment, load] = [
        sheet.cell(row, 'muscle'),
        sheet.cell(row, 'equipment'),
        sheet.cell(row, 'load'),
      ];
      exercise = bySpelling.get(foldName(name)) ?? { name, muscle, equipment, load };
      bySpelling.set(name, exercise).set(foldName(name), exercise);
    }
    return exercise;
  };
}

function nothingToKeep([commonest]: Skipped[]) {
  const why = commonest ? ` ${SKIP_REASONS[commonest.reason]}, as in row ${commonest.rows[0]}.` : '';
  return new UnreadableExport(`This file has no sets that can be kept.${why}`);
}

/** Reads an export, or gives the question that must be answered first. Throws `UnreadableExport`. */
export async function readExport(
  text: string,
  answers: Answers = {},
  pace: Pace = flatOut,
): Promise<ExportFile | Question> {
  const sheet = await openSheet(text, answers.dates ?? [], stageOf(pace, 0, 0.5));
  if ('about' in sheet) return sheet;

  const exerciseOf = exerciseReader(sheet);
  const gathered = new Map<string, ReturnType<typeof gatherWorkout>>();
  const unitless = new Map<FileExercise, UnitQuestion['heaviest'][number]>();

  const take = (row: Row): SkipReason | undefined => {
    if (!row.cells) return 'shape';
    const start = sheet.moment(row, 'date');
    if (!start) return 'date';
    const exercise = exerciseOf(row);
    if (exercise.name === '') return 'name';

    const key = `${start.instant} ${sheet.cell(row, 'workoutNumber') || plainName(sheet.cell(row, 'title'))}`;
    const workout = gathered.get(key) ?? gatherWorkout(sheet, row, start);
    gathered.set(key, workout);
    // Until the unit is known, pounds keep every row that either unit would.
    const set = readSet(sheet, row, exercise, answers.unit ?? 'lb');
    workout.add(row, exercise, typeof set === 'string' ? undefined : set);
    if (typeof set === 'string') return set;

    const weight = answers.unit || namedUnit(sheet, row) ? 0 : sheet.number(row, 'weight');
    if (weight > (unitless.get(exercise)?.weight ?? 0))
      unitless.set(exercise, { name: exercise.name, weight, reps: set.reps });
    return undefined;
  };

  const byReason: Partial<Record<SkipReason, Skipped>> = {};
  await forEachPaced(sheet.rows, ROWS_PER_SLICE, stageOf(pace, 0.5, 1), (row) => {
    const reason = take(row);
    if (reason) (byReason[reason] ??= { reason, rows: [] }).rows.push(row.number);
  });

  if (unitless.size > 0) {
    const heaviest = [...unitless.values()].sort((one, other) => other.weight - one.weight);
    return { about: 'unit', heaviest: heaviest.slice(0, LIFTS_SHOWN) };
  }
  const skipped = Object.values(byReason).sort((one, other) => other.rows.length - one.rows.length);
  const workouts = Array.from(gathered.values(), (workout) => workout.finish())
    .filter(({ sets }) => sets.length > 0)
    .sort((one, other) => one.startedAt - other.startedAt);
  if (workouts.length === 0) throw nothingToKeep(skipped);
  return { source: sheet.layout.source, workouts, skipped };
}
