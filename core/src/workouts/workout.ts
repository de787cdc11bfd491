import type { Day } from '../time/day';
import type { Unit } from '../weights/units';

export const MIN_REPS = 1;
export const MAX_REPS = 100;
export const MAX_WEIGHT_KG = 1000;
export const MAX_SETS_PER_WORKOUT = 500;
export const MAX_WORKOUT_NAME = 80;
export const MAX_NOTE = 2000;

export const SET_LABELS = ['warmup', 'drop', 'failure'] as const;
export type SetLabel = (typeof SET_LABELS)[number];

export const RPE_CHOICES = [6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

export const WORKOUT_STATES = ['live', 'finished', 'discarded'] as const;
type WorkoutState = (typeof WORKOUT_STATES)[number];

export interface SetEntry {
  id: string;
  exerciseId: string;
  /** Which of the workout's exercise blocks holds the set. Blocks are shown in ascending order. */
  block: number;
  /** The set's place within its block. */
  order: number;
  /** Blocks that share a number are one superset. */
  superset: number | null;
  reps: number;
  /** Always 0 on an assisted exercise. */
  weightKg: number;
  /** The help on an assisted exercise, and null on any other. */
  assistKg: number | null;
  /** The unit that the weight or help was typed in, so that it can come back as typed. */
  typedIn: Unit;
  /** Null once unchecked. Only completed sets count anywhere. */
  completedAt: number | null;
  isPr: boolean;
  label: SetLabel | null;
  rpe: number | null;
  note: string;
}

export interface WorkoutHeader {
  name: string;
  note: string;
  /** The local day on which it started. Stored, so that travel does not move it. */
  day: Day;
  startedAt: number;
  endedAt: number | null;
  state: WorkoutState;
  splitDayId: string | null;
  /** Imported workouts earn no XP, board or rivalry score. */
  imported: boolean;
}

export interface Workout extends WorkoutHeader {
  id: string;
  /** Ordered by block, then by order. */
  sets: SetEntry[];
}

/** One exercise's completed sets in one finished workout. */
export interface ExerciseSession {
  workoutId: string;
  day: Day;
  startedAt: number;
  sets: SetEntry[];
}

export const isCompleted = (set: Pick<SetEntry, 'completedAt'>): boolean => set.completedAt !== null;
