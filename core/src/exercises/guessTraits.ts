import { EQUIPMENT, type Equipment, type LoadType, type Muscle } from './exercise';
import { inEnglish } from './inEnglish';
import { standardWords } from './nameWords';

/** The first that fits wins, so a leg curl is not taken for a curl. */
const MUSCLE_CLUES: [Muscle, RegExp][] = [
  ['back', /\bneck (curl|extension)\b/],
  ['calves', /\b(calf|tibiali)\b/],
  ['forearms', /\b(forearm|wrist|farmer|gripper)\b/],
  ['triceps', /\b(tricep|pushdown|skullcrusher)\b/],
  ['hamstrings', /\b(hamstring|leg curl|romanian|rdl|stiff|nordic|morning)\b/],
  ['glutes', /\b(glute|hip|abduction|adduction|bridge|swing)\b/],
  ['core', /\b(core|ab|abdominal|crunch|situp|plank|twist|oblique|leg raise|knee raise)\b/],
  ['quads', /\b(quad|squat|lunge|leg|stepup|jump|clean|snatch)\b/],
  ['biceps', /\b(bicep|curl)\b/],
  ['shoulders', /\b(shoulder|delt|deltoid|overhead|ohp|military|raise|upright|face|reverse|jerk)\b/],
  ['back', /\b(back|lat|row|pull|pulldown|pullup|chinup|pullover|deadlift|shrug|trap)\b/],
  ['chest', /\b(chest|pec|bench|fly|crossover|pushup|dip|press)\b/],
];

export interface GuessedTraits {
  primaryMuscle: Muscle | undefined;
  equipment: Equipment;
  loadType: LoadType;
}

export const usualLoadType = (equipment: Equipment): LoadType =>
  equipment === 'bodyweight' ? 'bodyweight' : 'weighted';

/** A first offer for an exercise that the catalogue lacks. The lifter sees it and can change it. */
export function guessTraits(name: string): GuessedTraits {
  const words = standardWords(inEnglish(name));
  const text = words.join(' ');
  const equipment = EQUIPMENT.find((kind) => words.includes(kind)) ?? 'other';
  return {
    primaryMuscle: MUSCLE_CLUES.find(([, clue]) => clue.test(text))?.[0],
    equipment,
    loadType: words.includes('assisted') ? 'assisted' : usualLoadType(equipment),
  };
}
