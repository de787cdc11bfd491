import type { Exercise } from '../exercises/exercise';
import { loadOf, type PastSet } from '../prediction/situation';
import type { Lift } from '../records/record';
import { isCompleted, type SetEntry, type Workout } from '../workouts/workout';
import { nameOf, type Block, type Draft, type Effort, type Row } from './draft';

export const effortOf = (set: PastSet): Effort => ({ load: loadOf(set), reps: set.reps });

/** On an assisted exercise the number is help, not load. */
export const liftOf = ({ loadType }: Pick<Block, 'loadType'>, { load, reps }: Effort): Required<Lift> =>
  loadType === 'assisted'
    ? { weightKg: 0, assistKg: load.kg, reps }
    : { weightKg: load.kg, assistKg: null, reps };

function convertLoggedRows(block: Block, blockIndex: number): SetEntry[] {
  const { exerciseId, superset } = block;
  return block.rows.flatMap(({ id, load, reps, completedAt, isPr, label, rpe, note }, order) => {
    if (completedAt === null || load === null || reps === null) return [];
    const position = { exerciseId, block: blockIndex, order, superset };
    const lift = liftOf(block, { load, reps });
    return { id, ...position, ...lift, typedIn: load.typedIn, completedAt, isPr, label, rpe, note };
  });
}

const loggedSetsCache = new WeakMap<Block, (readonly SetEntry[])[]>();

/** Memoized by `block` and `blockIndex`, so an edit converts only the block that it changed. */
export function loggedSets(block: Block, blockIndex = 0): readonly SetEntry[] {
  const setsByIndex = loggedSetsCache.get(block) ?? [];
  loggedSetsCache.set(block, setsByIndex);
  return (setsByIndex[blockIndex] ??= convertLoggedRows(block, blockIndex));
}

/** What is stored and sent of a draft. Rows that are not checked stay on this device. */
export function toWorkout(draft: Draft): Workout {
  const { blocks, ...header } = draft;
  return { ...header, name: nameOf(draft), sets: blocks.flatMap(loggedSets) };
}

export function toRow(set: SetEntry): Row {
  const { id, completedAt, isPr, label, rpe, note } = set;
  return { id, completedAt, isPr, label, rpe, note, ...effortOf(set), lastTime: null, filledBy: 'lifter' };
}

export const blockFor = (exercise: Exercise, id: string, rows: Row[]): Block => ({
  id,
  exerciseId: exercise.id,
  loadType: exercise.loadType,
  muscle: exercise.primaryMuscle,
  superset: null,
  rows,
});

/** A custom exercise can change its load type, and what was logged before must keep its meaning. */
function loadTypeWhenLogged(exercise: Exercise, set: SetEntry) {
  if (set.assistKg !== null) return 'assisted';
  return exercise.loadType === 'assisted' ? 'weighted' : exercise.loadType;
}

export function fromWorkout({ sets, ...header }: Workout, exerciseOf: (id: string) => Exercise): Draft {
  const blocks = new Map<string, Block>();
  for (const set of sets.filter(isCompleted)) {
    const exercise = exerciseOf(set.exerciseId);
    const loadType = loadTypeWhenLogged(exercise, set);
    const id = `${set.block}/${set.exerciseId}/${loadType}`;
    const block = blocks.get(id) ?? { ...blockFor(exercise, id, []), loadType, superset: set.superset };
    blocks.set(id, block);
    block.rows.push(toRow(set));
  }
  return { ...header, blocks: [...blocks.values()] };
}
