import { randomUUID } from 'node:crypto';
import { findNewRecords } from '@rackmates/core/records/detection';
import { forgottenEnding } from '@rackmates/core/workouts/forgotten';
import type { SetEntry, Workout } from '@rackmates/core/workouts/workout';
import type { LoggedWorkout } from '@rackmates/dev/sampleCrew/training';
import { importWorkouts } from '@rackmates/mobile/src/store/history/importWorkouts';
import { saveWorkout } from '@rackmates/mobile/src/store/history/saveWorkout';
import { selectBests } from '@rackmates/mobile/src/store/records/selectors';
import { selectRecordsKnown } from '@rackmates/mobile/src/store/sync/selectors';
import { aSet, aWorkout } from '../../core/test/builders';
import type { Phone } from './phone';

// What the workout screens hand to the store, without the rows, keypad and timer around it.

export const liveWorkoutOn = (phone: Phone) =>
  Object.values(phone.state.history.open).find((workout) => workout.state === 'live');

export const recordsSetBy = ({ state, clock }: Phone, before: Workout, after: Workout) =>
  selectRecordsKnown(state)
    ? findNewRecords(before, after, { bests: selectBests(state), now: clock.now(), newId: randomUUID }).map(
        ({ entry }) => entry,
      )
    : [];

export function startWorkout(phone: Phone): Workout {
  const workout = aWorkout({ state: 'live', startedAt: phone.clock.now(), sets: [] });
  void phone.dispatch(saveWorkout({ workout }));
  return workout;
}

/** Starts a workout if none is live. */
export function checkSet(phone: Phone, lift: Partial<SetEntry> = {}) {
  const live = liveWorkoutOn(phone) ?? startWorkout(phone);
  const order = Math.max(-1, ...live.sets.map((set) => set.order)) + 1;
  const checked = aSet({ completedAt: phone.clock.now(), ...lift, order });
  const entries = recordsSetBy(phone, live, { ...live, sets: [checked] });
  const set = { ...checked, isPr: checked.isPr || entries.length > 0 };
  void phone.dispatch(saveWorkout({ workout: { ...live, sets: [...live.sets, set] }, entries }));
  return { workoutId: live.id, set, entries };
}

export async function endWorkout(phone: Phone, ending: Partial<Workout> = {}): Promise<Workout> {
  const live = liveWorkoutOn(phone);
  if (!live) throw new Error('No workout is live');
  const workout = { ...live, ...forgottenEnding(live.sets), ...ending };
  await phone.dispatch(saveWorkout({ workout }));
  return workout;
}

export function logWorkout(phone: Phone, ...lifts: Partial<SetEntry>[]): Promise<Workout> {
  for (const lift of lifts) checkSet(phone, lift);
  return endWorkout(phone);
}

export const importTraining = (phone: Phone, training: LoggedWorkout[]) =>
  phone.dispatch(
    importWorkouts({
      workouts: training.map(({ workout }) => workout),
      entries: training.flatMap(({ entries }) => entries),
    }),
  );

export const withSet = (workout: Workout, setId: string, patch: Partial<SetEntry>): Workout => ({
  ...workout,
  sets: workout.sets.map((set) => (set.id === setId ? { ...set, ...patch } : set)),
});
