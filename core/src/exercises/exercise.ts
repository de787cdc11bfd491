export const MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'core',
  'forearms',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'cable',
  'machine',
  'smith',
  'bodyweight',
  'kettlebell',
  'band',
  'other',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const LOAD_TYPES = ['weighted', 'bodyweight', 'assisted'] as const;
export type LoadType = (typeof LOAD_TYPES)[number];

export const MAX_EXERCISE_NAME = 40;

export interface Exercise {
  /** A slug such as `bench-press` in the catalogue, and a UUID for a lifter's own. */
  id: string;
  name: string;
  primaryMuscle: Muscle;
  secondaryMuscles: Muscle[];
  equipment: Equipment;
  loadType: LoadType;
}

export interface CustomExercise extends Exercise {
  /** Shown in history but not in the picker, and outside the free limit. */
  historyOnly: boolean;
  createdAt: number;
  deletedAt: number | null;
}

/** What a lifter has pinned to an exercise. */
export interface ExerciseSettings {
  note: string;
  restSeconds: number | null;
}
