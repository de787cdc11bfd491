import type { CatalogueRow } from './row';

// prettier-ignore
export const calves = (): CatalogueRow[] => [
  ['standing-calf-raise', 'Standing Calf Raise', 'machine', 'weighted', [], 'Calf Raise'],
  ['seated-calf-raise', 'Seated Calf Raise', 'machine', 'weighted', []],
  ['plate-loaded-seated-calf-raise', 'Plate-Loaded Seated Calf Raise', 'machine', 'weighted', []],
  ['machine-single-leg-calf-raise', 'Machine Single-Leg Calf Raise', 'machine', 'weighted', [], 'Machine Single-Leg Standing Calf Raise'],
  ['donkey-calf-raise', 'Donkey Calf Raise', 'machine', 'weighted', []],
  ['calf-press', 'Calf Press', 'machine', 'weighted', []],
  ['calf-extension', 'Calf Extension', 'machine', 'weighted', []],
  ['leg-press-calf-raise', 'Leg Press Calf Raise', 'machine', 'weighted', [], 'Calf Press on Leg Press'],
  ['seated-leg-press-calf-raise', 'Seated Leg Press Calf Raise', 'machine', 'weighted', [], 'Calf Press on Seated Leg Press'],
  ['barbell-calf-raise', 'Barbell Calf Raise', 'barbell', 'weighted', [], 'Barbell Standing Calf Raise'],
  ['barbell-single-leg-calf-raise', 'Barbell Single-Leg Calf Raise', 'barbell', 'weighted', [], 'Barbell Single-Leg Standing Calf Raise'],
  ['dumbbell-calf-raise', 'Dumbbell Calf Raise', 'dumbbell', 'weighted', [], 'Dumbbell Standing Calf Raise'],
  ['dumbbell-single-leg-calf-raise', 'Dumbbell Single-Leg Calf Raise', 'dumbbell', 'weighted', [], 'Dumbbell Single-Leg Standing Calf Raise'],
  ['dumbbell-seated-calf-raise', 'Dumbbell Seated Calf Raise', 'dumbbell', 'weighted', []],
  ['smith-machine-calf-raise', 'Smith Machine Calf Raise', 'smith', 'weighted', [], 'Smith Machine Standing Calf Raise'],
  ['bodyweight-calf-raise', 'Bodyweight Calf Raise', 'bodyweight', 'bodyweight', [], 'Bodyweight Standing Calf Raise'],
  ['single-leg-calf-raise', 'Single-Leg Calf Raise', 'bodyweight', 'bodyweight', [], 'Single-Leg Standing Calf Raise'],
  ['tibialis-raise', 'Tibialis Raise', 'bodyweight', 'bodyweight', [], 'Tib Raise'],
  ['jumping-jack', 'Jumping Jack', 'bodyweight', 'bodyweight', ['shoulders']],
  ['high-knee-skip', 'High Knee Skip', 'bodyweight', 'bodyweight', ['quads'], 'High Knees'],
];
