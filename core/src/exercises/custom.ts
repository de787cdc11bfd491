import { takesCustomSlot } from '../premium/gates';
import { catalogue } from './catalogue';
import type { CustomExercise, Exercise } from './exercise';
import { plainName } from './nameWords';

export type ExerciseTraits = Omit<Exercise, 'id'>;

const findNamed = <Found extends Exercise>(exercises: readonly Found[], name: string) =>
  exercises.find((exercise) => plainName(exercise.name) === plainName(name));

/** Two rows of the picker never share a name. */
export function isNameTaken(name: string, own: readonly CustomExercise[], editedId?: string): boolean {
  const others = own.filter((exercise) => exercise.id !== editedId && takesCustomSlot(exercise));
  return findNamed([...catalogue(), ...others], name) !== undefined;
}

export const withTraits = (
  exercise: Omit<CustomExercise, keyof ExerciseTraits>,
  traits: ExerciseTraits,
): CustomExercise => ({
  ...exercise,
  ...traits,
  secondaryMuscles: traits.secondaryMuscles.filter((muscle) => muscle !== traits.primaryMuscle),
});

export const IN_PICKER = { historyOnly: false, deletedAt: null } as const;

/** Creating a name that the lifter had before brings that exercise back, so that its records stay in one place. */
export const createCustom = (
  traits: ExerciseTraits,
  own: readonly CustomExercise[],
  fresh: Pick<CustomExercise, 'id' | 'createdAt'>,
): CustomExercise => withTraits({ ...(findNamed(own, traits.name) ?? fresh), ...IN_PICKER }, traits);
