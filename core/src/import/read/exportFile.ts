import type { Day } from '../../time/day';
import type { SetEntry } from '../../workouts/workout';

export type Source = 'Strong' | 'Hevy' | 'FitNotes' | 'Rackmates';

/** An exercise as the file names it, with whatever the file says about it. */
export interface FileExercise {
  name: string;
  muscle: string;
  equipment: string;
  load: string;
}

type SetValues = Omit<SetEntry, 'id' | 'exerciseId' | 'block' | 'order' | 'isPr'>;

export interface FileSet extends SetValues {
  /** Its row as a spreadsheet numbers them. */
  row: number;
  exercise: FileExercise;
  block: number;
}

export interface FileWorkout {
  name: string;
  note: string;
  day: Day;
  startedAt: number;
  /** The same as `startedAt` where the file gives no believable end. */
  endedAt: number;
  sets: FileSet[];
}

export const SKIP_REASONS = {
  notASet: 'Rest timers and note lines',
  timed: 'Timed or distance sets',
  noReps: 'No reps',
  reps: 'Reps not a whole number from 1 to 100',
  weight: 'Weight outside 0–1,000 kg',
  number: 'Weight or reps not a number',
  date: 'No readable date',
  name: 'No exercise name',
  shape: 'Cells out of line with the column names',
} as const;
export type SkipReason = keyof typeof SKIP_REASONS;

export interface Skipped {
  reason: SkipReason;
  rows: number[];
}

export interface ExportFile {
  source: Source;
  /** Oldest first. */
  workouts: FileWorkout[];
  skipped: Skipped[];
}

/** A file that cannot be read safely. The message is worded for the lifter. */
export class UnreadableExport extends Error {}
