import { randomUUID } from 'node:crypto';
import { dayOf } from '../src/time/day';
import { HOUR } from '../src/time/spans';
import type { SetEntry, Workout } from '../src/workouts/workout';

const A_THURSDAY_EVENING = new Date(2027, 0, 7, 18).getTime();

export const aSet = (overrides: Partial<SetEntry> = {}): SetEntry => ({
  id: randomUUID(),
  exerciseId: 'bench-press',
  block: 0,
  order: 0,
  superset: null,
  reps: 5,
  weightKg: 60,
  assistKg: null,
  typedIn: 'kg',
  completedAt: A_THURSDAY_EVENING,
  isPr: false,
  label: null,
  rpe: null,
  note: '',
  ...overrides,
});

type WorkoutOverrides = Partial<Omit<Workout, 'sets'>> & { sets?: Partial<SetEntry>[] };

/** A finished hour of training. Its sets are ordered as given, and completed when it starts. */
export function aWorkout({
  startedAt = A_THURSDAY_EVENING,
  sets = [{}],
  ...overrides
}: WorkoutOverrides = {}) {
  const workout: Workout = {
    id: randomUUID(),
    name: 'Push',
    note: '',
    day: dayOf(startedAt),
    startedAt,
    endedAt: overrides.state === 'live' ? null : startedAt + HOUR,
    state: 'finished',
    splitDayId: null,
    imported: false,
    sets: sets.map((set, order) => aSet({ order, completedAt: startedAt, ...set })),
    ...overrides,
  };
  return workout;
}
