/** What most lifters train, offered first until a lifter has a history of their own. */
export const STAPLE_IDS = [
  'bench-press',
  'squat',
  'deadlift',
  'overhead-press',
  'barbell-row',
  'pull-up',
  'lat-pulldown',
  'romanian-deadlift',
  'leg-press',
  'incline-dumbbell-press',
  'lateral-raise',
  'dumbbell-curl',
  'triceps-pushdown',
];
