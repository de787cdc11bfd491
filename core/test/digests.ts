import { digestWorkout } from '../src/workouts/digest';
import { aWorkout } from './builders';

/** A finished workout's figures. `start` is a local day, which means 18:00, or a local date and time. */
export const aDigest = (start: string, overrides: Parameters<typeof aWorkout>[0] = {}) =>
  digestWorkout(
    aWorkout({ startedAt: new Date(start.includes('T') ? start : `${start}T18:00`).getTime(), ...overrides }),
  );
