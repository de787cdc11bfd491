import { rivalryRoutes } from '@rackmates/core/rivalries/contract';
import type { DevServer } from '@rackmates/dev/server/devServer';
import type { SignedUp } from '@rackmates/dev/server/signUp';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { aWorkout } from '../../core/test/builders';
import { entriesOf } from './training';

/** Uploads a workout that took no time and ended just now, unless told otherwise. */
export async function train(
  server: DevServer,
  lifter: SignedUp,
  traits: Parameters<typeof aWorkout>[0] = {},
) {
  const startedAt = server.clock.now();
  const workout = aWorkout({ startedAt, endedAt: traits.state === 'live' ? null : startedAt, ...traits });
  await uploadTraining(lifter, [{ workout, entries: entriesOf(workout) }]);
  return workout;
}

export const volumeOf = (kg: number) => ({ sets: [{ reps: 10, weightKg: kg / 10 }] });

export const setsOf = (count: number) => ({ sets: Array.from({ length: count }, () => ({})) });

export const readRivalry = ({ api }: Pick<SignedUp, 'api'>, rivalryId: string) =>
  api.call(rivalryRoutes.read, { params: { rivalryId } });

/** "1 Theo 600" for each standing. */
export const standingsFor = async (lifter: SignedUp, rivalryId: string) =>
  (await readRivalry(lifter, rivalryId)).standings.map(
    (standing) => `${standing.rank} ${standing.lifter?.displayName} ${standing.score}`,
  );
