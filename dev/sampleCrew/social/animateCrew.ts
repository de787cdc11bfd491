import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@rackmates/core/time/spans';
import { reasonFor } from '@rackmates/mobile/src/api/ApiError';
import type { DevServer } from '../../server/devServer';
import type { SignedUp } from '../../server/signUp';
import type { SampleName } from '../people';
import { startSession } from './liveSession';
import { createManners } from './manners';

const TURN = 1.5 * SECOND;
const REST_BETWEEN_WORKOUTS = 60 * MINUTE;

/** Noor is left for the developer to play. Some of the others are mid-workout from the start. */
const FIRST_WORKOUT_IN_MINUTES: [SampleName, number][] = [
  ['ines', -7],
  ['theo', -19],
  ['mika', -2],
  ['omar', 25],
  ['lou', 55],
];

function createTrainer(lifter: SignedUp, firstStart: number) {
  let startsAt = firstStart;
  let session: Awaited<ReturnType<typeof startSession>> | undefined;
  return async (now: number) => {
    if (now < startsAt) return;
    session ??= await startSession(lifter, startsAt);
    if (await session(now)) return;
    session = undefined;
    startsAt = now + REST_BETWEEN_WORKOUTS;
  };
}

/** The sample crew train, cheer, accept requests, like and comment through the real API, until stopped. */
export function animateCrew({ clock }: DevServer, crew: Record<SampleName, SignedUp>): () => Promise<void> {
  const cast = FIRST_WORKOUT_IN_MINUTES.map(([name, minutes]) => ({
    lifter: crew[name],
    train: createTrainer(crew[name], clock.now() + minutes * MINUTE),
    lastFault: '',
  }));
  const glance = createManners(cast.map(({ lifter }) => lifter));
  let isRunning = true;

  async function takeTurn(member: (typeof cast)[number]) {
    try {
      await member.train(clock.now());
      await glance(member.lifter);
    } catch (error) {
      // A deleted or suspended member fails the same way on every turn.
      const fault = `${member.lifter.me.displayName} of the sample crew is stuck: ${reasonFor(error)}`;
      if (fault !== member.lastFault) console.warn(fault);
      member.lastFault = fault;
    }
  }

  async function run() {
    for (let turn = 0; isRunning; turn++) {
      const member = cast[turn % cast.length];
      if (member) await takeTurn(member);
      if (turn >= cast.length) await sleep(TURN);
    }
  }

  const ended = run();
  return () => {
    isRunning = false;
    return ended;
  };
}
