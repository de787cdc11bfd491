import { MINUTE } from '@rackmates/core/time/spans';
import { SAMPLE_PEOPLE } from '@rackmates/dev/sampleCrew/people';
import { seedFriendships, seedPosts } from '@rackmates/dev/sampleCrew/social/seed';
import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import type { DevServer } from '@rackmates/dev/server/devServer';
import { signUp, type SignedUp } from '@rackmates/dev/server/signUp';
import { beat } from '../support/presence';

export const LONG_NAMED = {
  displayName: 'Maximiliana Wolfeschlegelstein-Hausenber',
  handle: 'maximiliana_wolfesch',
};

/** The sample crew with a few weeks behind them, and three of them training. */
export async function crewScene(server: DevServer) {
  const crew: Record<string, SignedUp> = {};
  for (const [seed, [name, person]] of Object.entries(SAMPLE_PEOPLE).entries()) {
    crew[name] = await signUp(server, person);
    await uploadTraining(
      crew[name],
      sampleTraining({ ...person, workouts: 24, until: server.clock.now(), seed }),
    );
  }
  await seedFriendships(server, crew);
  await seedPosts(server, crew);
  await beat(crew.ines, {
    elapsedMs: 34 * MINUTE,
    lastPr: { exerciseName: 'Squat', weightKg: 102.5, reps: 5 },
  });
  await beat(crew.theo, { elapsedMs: 12 * MINUTE, exerciseName: 'Pull Up' });
  await beat(crew.mika, { elapsedMs: 5 * MINUTE, exerciseName: 'Romanian Deadlift' });
  return crew;
}
