import { PLATE_STEP } from '@rackmates/core/prediction/gymWeights';
import { beatenKinds, raiseBests, type Bests, type RecordEntry } from '@rackmates/core/records/record';
import { dateOf, dayOf, shiftDay } from '@rackmates/core/time/day';
import { HOUR, MINUTE } from '@rackmates/core/time/spans';
import { fromKg, toKg, type Unit } from '@rackmates/core/weights/units';
import type { SetEntry, Workout } from '@rackmates/core/workouts/workout';
import { randomUUID } from 'node:crypto';
import { PROGRAMME, type PlannedLift } from './programme';
import { seededRandom } from './seededRandom';

export interface TrainingPlan {
  workouts: number;
  /** The last workout is on a day before this instant's. */
  until: number;
  workoutsPerWeek?: number;
  strength?: number;
  unit?: Unit;
  seed?: number;
}

export interface LoggedWorkout {
  workout: Workout;
  entries: RecordEntry[];
}

const TIME_PER_SET = 3.4 * MINUTE;

function startTimes(
  { workouts, until, workoutsPerWeek = 3.5 }: TrainingPlan,
  random: () => number,
): number[] {
  return Array.from({ length: workouts }, (_, index) => {
    const daysAgo = 1 + Math.floor(((index + random() * 0.4) * 7) / workoutsPerWeek);
    const fromNoon = random() < 0.3 ? -5 * HOUR : 5.5 * HOUR;
    return dateOf(shiftDay(dayOf(until), -daysAgo)).getTime() + fromNoon + Math.floor(random() * 75) * MINUTE;
  }).sort((a, b) => a - b);
}

/** A believable push, pull, legs history, oldest first: weights climb, then slow, and reps fade with each set. */
export function sampleTraining(plan: TrainingPlan): LoggedWorkout[] {
  const { strength = 1, unit = 'kg', seed = 1 } = plan;
  const random = seededRandom(seed);
  const bests = new Map<string, Bests>();
  const loadable = (kg: number) =>
    toKg(Math.round(fromKg(kg, unit) / PLATE_STEP[unit]) * PLATE_STEP[unit], unit);

  function perform([exerciseId, kg, sets, reps]: PlannedLift, block: number, form: number) {
    const weightKg = loadable(kg * strength * form);
    const topReps = kg === 0 ? reps * form : reps;
    const working = Array.from({ length: sets }, (_, done) => ({
      weightKg,
      reps: Math.max(1, Math.round(topReps + random() * 0.7 - done * random())),
      label: null,
    }));
    const warmUp =
      block === 0 ? [{ weightKg: loadable(weightKg / 2), reps: 10, label: 'warmup' as const }] : [];
    return [...warmUp, ...working].map((set, order) => ({ ...set, exerciseId, block, order }));
  }

  return startTimes(plan, random).flatMap((startedAt, index) => {
    const day = PROGRAMME[index % PROGRAMME.length];
    if (!day) return [];
    const workoutId = randomUUID();
    const entries: RecordEntry[] = [];
    const form = 0.7 + 0.3 * ((index + 1) / plan.workouts) ** 0.8;
    const sets = day.lifts
      .flatMap((lift, block) => perform(lift, block, form))
      .map((lift, position): SetEntry => {
        const { exerciseId, weightKg, reps } = lift;
        const [id, completedAt] = [randomUUID(), startedAt + (position + 1) * TIME_PER_SET];
        const before = bests.get(exerciseId) ?? {};
        const kinds = beatenKinds(before, lift);
        const isPr = kinds.length > 0;
        if (isPr) {
          bests.set(exerciseId, raiseBests(before, lift));
          entries.push({
            id: randomUUID(),
            setId: id,
            workoutId,
            exerciseId,
            weightKg,
            reps,
            achievedAt: completedAt,
            kinds,
          });
        }
        return {
          ...lift,
          id,
          completedAt,
          isPr,
          typedIn: unit,
          superset: null,
          assistKg: null,
          rpe: null,
          note: '',
        };
      });
    const endedAt = startedAt + sets.length * TIME_PER_SET + Math.ceil(random() * 9) * MINUTE;
    const workout: Workout = {
      id: workoutId,
      name: day.name,
      note: '',
      day: dayOf(startedAt),
      startedAt,
      endedAt,
      state: 'finished',
      splitDayId: null,
      imported: false,
      sets,
    };
    return { workout, entries };
  });
}
