import type { Equipment, Exercise, LoadType, Muscle } from './exercise';

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  calves: 'Calves',
  core: 'Core',
  forearms: 'Forearms',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  cable: 'Cable',
  machine: 'Machine',
  smith: 'Smith machine',
  bodyweight: 'Bodyweight',
  kettlebell: 'Kettlebell',
  band: 'Band',
  other: 'Other',
};

export const LOAD_TYPE_LABELS: Record<LoadType, string> = {
  weighted: 'Weighted',
  bodyweight: 'Bodyweight',
  assisted: 'Assisted',
};

export const describeExercise = ({ primaryMuscle, equipment }: Omit<Exercise, 'id'>): string =>
  equipment === 'other'
    ? MUSCLE_LABELS[primaryMuscle]
    : `${MUSCLE_LABELS[primaryMuscle]} · ${EQUIPMENT_LABELS[equipment]}`;
