import { catalogue, type BuiltInExercise } from './catalogue';
import { inEnglish } from './inEnglish';
import { nameKey } from './nameWords';

/** Words that other apps add to a name and that leave it the same exercise. */
function qualifiers({ equipment, loadType }: BuiltInExercise): string[] {
  if (loadType === 'bodyweight') return ['', 'bodyweight', 'weighted'];
  return equipment === 'other' ? [''] : ['', equipment];
}

export const keysOf = (exercise: BuiltInExercise): string[] =>
  [exercise.name, ...exercise.aliases].flatMap((name) =>
    qualifiers(exercise).map((qualifier) => nameKey(`${name} ${qualifier}`)),
  );

let byKey: Map<string, BuiltInExercise> | undefined;

/** The built-in exercise that has exactly these words in its name or an alias. Never a near miss. */
export function matchBuiltIn(name: string): BuiltInExercise | undefined {
  byKey ??= new Map(catalogue().flatMap((exercise) => keysOf(exercise).map((key) => [key, exercise])));
  return byKey.get(nameKey(name)) ?? byKey.get(nameKey(inEnglish(name)));
}
