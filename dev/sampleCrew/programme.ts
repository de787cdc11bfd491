/** An exercise, its working weight in kg after a year, its sets and its usual reps. */
export type PlannedLift = [exerciseId: string, kg: number, sets: number, reps: number];

export const PROGRAMME: { name: string; lifts: PlannedLift[] }[] = [
  {
    name: 'Push',
    lifts: [
      ['bench-press', 82.5, 3, 8],
      ['overhead-press', 50, 3, 8],
      ['incline-dumbbell-press', 30, 3, 10],
      ['lateral-raise', 12.5, 3, 14],
      ['triceps-pushdown', 35, 3, 12],
    ],
  },
  {
    name: 'Pull',
    lifts: [
      ['barbell-row', 75, 3, 8],
      ['pull-up', 0, 3, 10],
      ['lat-pulldown', 65, 3, 10],
      ['face-pull', 25, 3, 14],
      ['dumbbell-curl', 17.5, 3, 11],
    ],
  },
  {
    name: 'Legs',
    lifts: [
      ['squat', 115, 4, 6],
      ['romanian-deadlift', 100, 3, 8],
      ['leg-press', 190, 3, 10],
      ['hip-thrust', 110, 2, 10],
      ['standing-calf-raise', 70, 3, 12],
      ['hanging-leg-raise', 0, 2, 12],
    ],
  },
];
