import type { Exercise } from '../exercises/exercise';
import { dayOf } from '../time/day';
import type { Unit } from '../weights/units';
import type { ExerciseSession, SetEntry, Workout } from '../workouts/workout';
import { insertBlocks } from './blockEdits';
import { blockFor, effortOf, fromWorkout, loggedSets } from './conversion';
import { nameOf, rowNumber, type Block, type Draft, type Effort, type Row } from './draft';
import { openRow } from './rowEdits';

/** Past sessions by exercise id, newest first. */
export type PastSessions = Record<string, ExerciseSession[]>;

export interface Planner {
  past: PastSessions;
  unit: Unit;
  newId: () => string;
}

export const emptyDraft = (id: string, startedAt: number): Draft => ({
  id,
  name: null,
  note: '',
  day: dayOf(startedAt),
  startedAt,
  endedAt: null,
  state: 'live',
  splitDayId: null,
  imported: false,
  blocks: [],
});

/** Going to failure is how a set turned out, where the other labels are how it is meant. */
const rowLike = (set: SetEntry, id: string) =>
  openRow(id, {
    ...effortOf(set),
    lastTime: effortOf(set),
    label: set.label === 'failure' ? null : set.label,
  });

/** A new exercise arrives with last time's rows, or the first time with empty ones. */
export function planBlock(exercise: Exercise, { past, unit, newId }: Planner, emptyRows = 1): Block {
  const rows = past[exercise.id]?.[0]?.sets.map((set) => rowLike(set, newId()));
  const load = exercise.loadType === 'bodyweight' ? { kg: 0, typedIn: unit } : null;
  return blockFor(
    exercise,
    newId(),
    rows ?? Array.from({ length: emptyRows }, () => openRow(newId(), { load })),
  );
}

/** Last time's set with this row's number: a warm-up for a warm-up, and a working set for a working set. */
export function lastTimeAt(
  rows: readonly Pick<Row, 'label'>[],
  index: number,
  latest?: ExerciseSession,
): Effort | null {
  const isWarmUp = rows[index]?.label === 'warmup';
  const set = latest?.sets.filter(({ label }) => (label === 'warmup') === isWarmUp)[
    rowNumber(rows, index) - 1
  ];
  return set ? effortOf(set) : null;
}

/** An exercise that was trained again since keeps the repeated workout's numbers, as a heavy day must after a light one. */
function repeatBlock(block: Block, workoutId: string, { past, newId }: Planner): Block {
  const latest = past[block.exerciseId]?.[0];
  const rows = loggedSets(block).map((set, index, sets): Row => {
    const row = rowLike(set, newId());
    if (latest?.workoutId === workoutId) return row;
    return { ...row, lastTime: lastTimeAt(sets, index, latest), filledBy: 'plan' };
  });
  return { ...block, id: newId(), rows };
}

export function repeatWorkout(
  draft: Draft,
  source: Workout,
  exerciseOf: (id: string) => Exercise,
  planner: Planner,
): Draft {
  const original = fromWorkout(source, exerciseOf);
  const namedItself = nameOf({ ...original, name: null }) === source.name;
  const blocks = original.blocks.map((block) => repeatBlock(block, source.id, planner));
  return insertBlocks({ ...draft, name: namedItself ? null : source.name }, 0, blocks);
}
