import type { SplitDay } from './split';

export type DayTemplate = Pick<SplitDay, 'name' | 'exerciseIds'>;

export interface Starter {
  name: string;
  daysPerWeek: number;
  /** Repeated in order for as many days as the lifter trains. */
  rotation: DayTemplate[];
}

const day = (name: string, ...exerciseIds: string[]): DayTemplate => ({ name, exerciseIds });

export const PUSH_PULL_LEGS: Starter = {
  name: 'Push Pull Legs',
  daysPerWeek: 3,
  rotation: [
    day(
      'Push',
      'bench-press',
      'overhead-press',
      'incline-dumbbell-press',
      'lateral-raise',
      'triceps-pushdown',
    ),
    day('Pull', 'pull-up', 'barbell-row', 'lat-pulldown', 'face-pull', 'dumbbell-curl'),
    day('Legs', 'squat', 'romanian-deadlift', 'leg-press', 'lying-leg-curl', 'standing-calf-raise'),
  ],
};

export const STARTERS: Starter[] = [
  PUSH_PULL_LEGS,
  {
    name: 'Upper Lower',
    daysPerWeek: 4,
    rotation: [
      day('Upper A', 'bench-press', 'barbell-row', 'overhead-press', 'lat-pulldown', 'triceps-pushdown'),
      day('Lower A', 'squat', 'romanian-deadlift', 'leg-extension', 'standing-calf-raise', 'cable-crunch'),
      day('Upper B', 'incline-bench-press', 'pull-up', 'seated-cable-row', 'lateral-raise', 'hammer-curl'),
      day('Lower B', 'deadlift', 'leg-press', 'hip-thrust', 'lying-leg-curl', 'hanging-leg-raise'),
    ],
  },
  {
    name: 'Full Body',
    daysPerWeek: 3,
    rotation: [
      day('Full A', 'squat', 'bench-press', 'barbell-row', 'lateral-raise', 'cable-crunch'),
      day('Full B', 'deadlift', 'overhead-press', 'pull-up', 'leg-extension', 'dumbbell-curl'),
      day('Full C', 'front-squat', 'incline-dumbbell-press', 'seated-cable-row', 'lying-leg-curl', 'dip'),
    ],
  },
];

export const FROM_SCRATCH: Starter = { name: '', daysPerWeek: 3, rotation: [] };
