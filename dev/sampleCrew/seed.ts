import { DAY } from '@rackmates/core/time/spans';
import { users } from '@rackmates/server/users/tables';
import type { DevServer } from '../server/devServer';
import { signUp, type SignedUp } from '../server/signUp';
import { SAMPLE_PEOPLE, type SampleName } from './people';
import { seedPremium } from './premium';
import { seedRivalries } from './rivalries/seedRivalries';
import { seedFriendships, seedPosts } from './social/seed';
import { sampleTraining } from './training';

export type SampleCrew = Record<SampleName, SignedUp>;

const WEEKS_OF_TRAINING = 52;
const NAMES = Object.keys(SAMPLE_PEOPLE) as SampleName[];

async function signInCrew(server: DevServer): Promise<SampleCrew> {
  const crew: Partial<SampleCrew> = {};
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  for (const name of NAMES) crew[name] = await signUp(server, { ...SAMPLE_PEOPLE[name], timeZone });
  return crew as SampleCrew;
}

/** Signs the sample crew in, first giving them their past through the real API if the database is new. */
export async function openSampleCrew(server: DevServer): Promise<SampleCrew> {
  if ((await server.context.db.$count(users)) > 0) return signInCrew(server);

  // They joined before their first workout, so that the board does not take them for newcomers.
  const membership = (WEEKS_OF_TRAINING + 1) * 7 * DAY;
  server.clock.advance(-membership);
  await signInCrew(server);
  server.clock.advance(membership);

  const crew = await signInCrew(server);
  const until = server.clock.now();
  const histories = NAMES.map((name, seed) => {
    const person = SAMPLE_PEOPLE[name];
    const workouts = Math.round(person.workoutsPerWeek * WEEKS_OF_TRAINING);
    return { lifter: crew[name], training: sampleTraining({ ...person, workouts, until, seed }) };
  });
  await seedFriendships(server, crew);
  await seedPremium(server, crew);
  await seedRivalries(server, crew, histories);
  await seedPosts(server, crew);
  return crew;
}
