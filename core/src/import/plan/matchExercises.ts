import { builtInExercise } from '../../exercises/catalogue';
import {
  EQUIPMENT,
  LOAD_TYPES,
  MAX_EXERCISE_NAME,
  MUSCLES,
  type Exercise,
  type Muscle,
} from '../../exercises/exercise';
import { guessTraits } from '../../exercises/guessTraits';
import { matchBuiltIn } from '../../exercises/matchName';
import { forEachPaced, type Pace } from '../pace';
import type { ExportFile, FileExercise, FileWorkout, Source } from '../read/exportFile';
import { clip, foldName } from '../text';
import { derivedId } from './derivedId';
import type { Holdings } from './holdings';

const NAMES_PER_SLICE = 10;
const NAMES_ASKED = 8;

export interface NameMatch {
  written: FileExercise;
  sets: number;
  /** What its sets will be logged under. */
  exercise: Exercise;
  /** The history-only exercise that it becomes when it keeps its own name. */
  asWritten: Exercise;
  /** Nothing matched it, so the import will create `asWritten`. */
  isNew: boolean;
}

export function exerciseLookup(matches: readonly NameMatch[]): (written: FileExercise) => Exercise {
  const chosen = new Map(matches.map(({ written, exercise }) => [written, exercise]));
  return (written) => {
    const exercise = chosen.get(written);
    if (!exercise) throw new Error(`${written.name} was left out of matching`);
    return exercise;
  };
}

function tallyNames(workouts: readonly FileWorkout[]) {
  const names = new Map<FileExercise, { sets: number; firstIn: FileWorkout }>();
  for (const workout of workouts) {
    for (const { exercise } of workout.sets) {
      const tally = names.get(exercise) ?? { sets: 0, firstIn: workout };
      tally.sets += 1;
      names.set(exercise, tally);
    }
  }
  return [...names];
}

/** For a name that gives no clue, such as one in another language: its workout's title and other lifts. */
function muscleOfWorkout({ name, sets }: FileWorkout): Muscle {
  const names = [name, ...new Set(sets.map(({ exercise }) => exercise.name))].slice(0, NAMES_ASKED);
  return names.map((one) => guessTraits(one).primaryMuscle).find(Boolean) ?? 'core';
}

function traitsOf(written: FileExercise, firstIn: FileWorkout) {
  const guessed = guessTraits(written.name);
  const stated = <Value extends string>(values: readonly Value[], cell: string) =>
    values.find((value) => value === cell.toLowerCase());
  return {
    primaryMuscle:
      stated(MUSCLES, written.muscle) ??
      guessed.primaryMuscle ??
      guessTraits(written.muscle).primaryMuscle ??
      muscleOfWorkout(firstIn),
    secondaryMuscles: [],
    equipment: stated(EQUIPMENT, written.equipment) ?? guessed.equipment,
    loadType: stated(LOAD_TYPES, written.load) ?? guessed.loadType,
  };
}

function distinctName(written: string, taken: Set<string>): string {
  const oneLine = written.replace(/\s+/g, ' ');
  for (let count = 1; ; count += 1) {
    const suffix = count === 1 ? '' : ` ${count}`;
    const name = clip(oneLine, MAX_EXERCISE_NAME - suffix.length) + suffix;
    if (!taken.has(foldName(name))) return name;
  }
}

/** Our own export spells built-in names exactly, so any other spelling there is a custom exercise. */
function builtInFor({ name, equipment }: FileExercise, source: Source) {
  const match = matchBuiltIn(name);
  return source !== 'Rackmates' || (match?.name === name && match.equipment === equipment)
    ? match
    : undefined;
}

/** An exercise for each name in the workouts, most used first. `chosen` holds the ids that the lifter gave to names. */
export async function matchExercises(
  { source, workouts }: ExportFile,
  chosen: ReadonlyMap<string, string>,
  { idSeed, exercises: own }: Holdings,
  pace: Pace,
): Promise<NameMatch[]> {
  const ownById = new Map(own.map((exercise) => [exercise.id, exercise]));
  const ownByName = new Map(own.map((exercise) => [foldName(exercise.name), exercise]));
  const taken = new Set(ownByName.keys());
  const matches: NameMatch[] = [];
  await forEachPaced(tallyNames(workouts), NAMES_PER_SLICE, pace, ([written, { sets, firstIn }]) => {
    const id = derivedId(`${idSeed} exercise ${foldName(written.name)}`);
    const held = ownById.get(id) ?? ownByName.get(foldName(written.name));
    const asWritten = held ?? { id, name: distinctName(written.name, taken), ...traitsOf(written, firstIn) };
    taken.add(foldName(asWritten.name));
    const matchedId = chosen.get(written.name) ?? (held ?? builtInFor(written, source))?.id ?? id;
    const exercise = ownById.get(matchedId) ?? builtInExercise(matchedId) ?? asWritten;
    matches.push({ written, sets, exercise, asWritten, isNew: !held && exercise === asWritten });
  });
  return matches.sort((one, other) => other.sets - one.sets);
}
