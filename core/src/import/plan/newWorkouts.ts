import { MINUTE } from '../../time/spans';
import { isCompleted, MAX_SETS_PER_WORKOUT, type SetEntry, type Workout } from '../../workouts/workout';
import type { FileSet, FileWorkout } from '../read/exportFile';

type Either = Pick<Workout, 'startedAt' | 'day'> & { sets: (FileSet | SetEntry)[] };

export const startMinute = ({ startedAt }: Either): number => Math.floor(startedAt / MINUTE);
const repsOf = ({ sets }: Either) => sets.map(({ reps }) => reps).join();

/**
 * Ways to know a workout again, surest first. Spreadsheets drop seconds, lifters edit sets in either app,
 * and a file's clock times give other instants after a move to another time zone.
 */
const LIKENESSES: { keyOf: (workout: Either) => string; importedOnly?: boolean }[] = [
  { keyOf: (workout) => `${startMinute(workout)} ${repsOf(workout)}` },
  { keyOf: (workout) => `${workout.startedAt}` },
  { keyOf: (workout) => `${startMinute(workout)}`, importedOnly: true },
  { keyOf: (workout) => `${workout.day} ${repsOf(workout)}`, importedOnly: true },
];

function pairUp(inFile: readonly FileWorkout[], held: readonly Workout[]) {
  const pairs = new Map<FileWorkout, Workout>();
  const unpaired = new Set(held);
  for (const { keyOf, importedOnly } of LIKENESSES) {
    const byKey = new Map<string, Workout[]>();
    for (const workout of [...unpaired].filter(({ imported }) => imported || !importedOnly)) {
      const key = keyOf(workout);
      byKey.set(key, [...(byKey.get(key) ?? []), workout]);
    }
    for (const workout of byKey.size > 0 ? inFile.filter((one) => !pairs.has(one)) : []) {
      const twin = byKey.get(keyOf(workout))?.shift();
      if (twin && unpaired.delete(twin)) pairs.set(workout, twin);
    }
  }
  return pairs;
}

const isSameLift = (one: FileSet, other: SetEntry | undefined) =>
  one.reps === other?.reps && (one.assistKg ?? one.weightKg) === (other.assistKg ?? other.weightKg);

/** The sets that the file has beyond those held. None if a held set is not in the file: it was edited, not added to. */
function addedSets(workout: FileWorkout, held: SetEntry[]): FileSet[] {
  const left = [...workout.sets];
  for (const set of held) {
    const at = left.findIndex((one) => isSameLift(one, set));
    if (at < 0) return [];
    left.splice(at, 1);
  }
  return left;
}

const splitOversized = (workout: FileWorkout): FileWorkout[] =>
  Array.from({ length: Math.ceil(workout.sets.length / MAX_SETS_PER_WORKOUT) }, (_, part) => ({
    ...workout,
    sets: workout.sets.slice(part * MAX_SETS_PER_WORKOUT, (part + 1) * MAX_SETS_PER_WORKOUT),
  }));

interface Comparison {
  fresh: FileWorkout[];
  alreadyHeld: number;
  /** The exercise id that an earlier import gave each name. */
  earlierChoices: Map<string, string>;
}

export function compareWithHeld(inFile: readonly FileWorkout[], workouts: readonly Workout[]): Comparison {
  const held = workouts.map((workout) => ({ ...workout, sets: workout.sets.filter(isCompleted) }));
  const pairs = pairUp(inFile, held);

  // FitNotes keeps a day as one workout, so the last one imported may have grown since that export.
  const lastImportedAt = held.reduce(
    (latest, one) => (one.imported ? Math.max(latest, one.startedAt) : latest),
    0,
  );
  const lastSets = held.flatMap(({ startedAt, sets }) => (startedAt === lastImportedAt ? sets : []));
  const fresh = inFile.flatMap((workout) => {
    const twin = pairs.get(workout);
    if (!twin) return splitOversized(workout);
    return twin.startedAt === lastImportedAt
      ? splitOversized({
          ...workout,
          startedAt: lastImportedAt,
          endedAt: lastImportedAt,
          sets: addedSets(workout, lastSets),
        })
      : [];
  });

  const earlierChoices = new Map<string, string>();
  for (const [{ sets }, twin] of pairs) {
    if (!sets.every((set, at) => isSameLift(set, twin.sets[at]))) continue;
    twin.sets.forEach(
      ({ exerciseId }, at) => sets[at] && earlierChoices.set(sets[at].exercise.name, exerciseId),
    );
  }
  return { fresh, alreadyHeld: pairs.size, earlierChoices };
}
