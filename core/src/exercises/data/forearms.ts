import type { CatalogueRow } from './row';

// prettier-ignore
export const forearms = (): CatalogueRow[] => [
  ['reverse-curl', 'Reverse Curl', 'barbell', 'weighted', ['biceps']],
  ['wrist-curl', 'Wrist Curl', 'barbell', 'weighted', [], 'Seated Barbell Wrist Curl'],
  ['reverse-wrist-curl', 'Reverse Wrist Curl', 'barbell', 'weighted', [], 'Wrist Extension', 'Seated Wrist Extension'],
  ['behind-the-back-wrist-curl', 'Behind-the-Back Wrist Curl', 'barbell', 'weighted', [], 'Behind-the-Back Biceps Wrist Curl'],
  ['ez-bar-reverse-curl', 'EZ-Bar Reverse Curl', 'other', 'weighted', ['biceps']],
  ['dumbbell-reverse-curl', 'Dumbbell Reverse Curl', 'dumbbell', 'weighted', ['biceps']],
  ['dumbbell-wrist-curl', 'Dumbbell Wrist Curl', 'dumbbell', 'weighted', [], 'Seated Palms-Up Wrist Curl'],
  ['dumbbell-reverse-wrist-curl', 'Dumbbell Reverse Wrist Curl', 'dumbbell', 'weighted', [], 'Dumbbell Wrist Extension', 'Seated Palms-Down Wrist Curl'],
  ['farmers-walk', 'Farmer’s Walk', 'dumbbell', 'weighted', ['back', 'core'], 'Farmer’s Carry'],
  ['cable-reverse-curl', 'Cable Reverse Curl', 'cable', 'weighted', ['biceps']],
  ['cable-wrist-curl', 'Cable Wrist Curl', 'cable', 'weighted', []],
  ['cable-reverse-wrist-curl', 'Cable Reverse Wrist Curl', 'cable', 'weighted', [], 'Cable Wrist Extension'],
  ['wrist-roller', 'Wrist Roller', 'other', 'weighted', ['shoulders']],
  ['hand-gripper', 'Hand Gripper', 'other', 'weighted', [], 'Gripper'],
];
