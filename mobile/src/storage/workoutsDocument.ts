import type { Day } from '@rackmates/core/time/day';
import type { Unit } from '@rackmates/core/weights/units';
import type { SetEntry, Workout } from '@rackmates/core/workouts/workout';
import { listDocument } from './disk';

type Rarities = Pick<SetEntry, 'superset' | 'assistKg' | 'isPr' | 'label' | 'rpe' | 'note'>;

const USUAL: Rarities = { superset: null, assistKg: null, isPr: false, label: null, rpe: null, note: '' };
const RARE_FIELDS = Object.keys(USUAL) as (keyof Rarities)[];

type SetRow = [
  id: string,
  exerciseId: string,
  block: number,
  order: number,
  reps: number,
  weightKg: number,
  typedIn: Unit,
  completedAt: number | null,
  rarities?: Partial<Rarities>,
];

type WorkoutRow = [
  id: string,
  name: string,
  note: string,
  day: Day,
  startedAt: number,
  endedAt: number | null,
  splitDayId: string | null,
  imported: boolean,
  sets: SetRow[],
];

function toSetRow(set: SetEntry): SetRow {
  const { id, exerciseId, block, order, reps, weightKg, typedIn, completedAt } = set;
  const row: SetRow = [id, exerciseId, block, order, reps, weightKg, typedIn, completedAt];
  const unusual = RARE_FIELDS.filter((field) => set[field] !== USUAL[field]);
  if (unusual.length > 0) row.push(Object.fromEntries(unusual.map((field) => [field, set[field]])));
  return row;
}

function fromSetRow(row: SetRow): SetEntry {
  const [id, exerciseId, block, order, reps, weightKg, typedIn, completedAt, rarities] = row;
  return { id, exerciseId, block, order, reps, weightKg, typedIn, completedAt, ...USUAL, ...rarities };
}

function toRow({ id, name, note, day, startedAt, endedAt, splitDayId, imported, sets }: Workout): WorkoutRow {
  return [id, name, note, day, startedAt, endedAt, splitDayId, imported, sets.map(toSetRow)];
}

function fromRow([id, name, note, day, startedAt, endedAt, splitDayId, imported, rows]: WorkoutRow): Workout {
  const sets = rows.map(fromSetRow);
  return { id, name, note, day, startedAt, endedAt, state: 'finished', splitDayId, imported, sets };
}

/** One chunk's finished workouts, with their sets. */
export const workoutsDocument = (chunk: string) => listDocument(`workouts/${chunk}`, toRow, fromRow);
