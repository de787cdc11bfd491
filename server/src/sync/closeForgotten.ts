import { forgottenEnding, MAX_LIVE_MS } from '@rackmates/core/workouts/forgotten';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { isDatabaseAway } from '../db/errors';
import { readWorkouts } from '../workouts/readWorkouts';
import { workouts } from '../workouts/tables';
import type { AccountWrite, WriteAccount } from './accountWrite';
import { storeOutcomes } from './storeOutcomes';

const forgottenAt = (now: number) =>
  and(eq(workouts.state, 'live'), lte(workouts.countedStartedAt, now - MAX_LIVE_MS));

async function closeForAccount(write: AccountWrite) {
  const { tx, user, now, nextStamp } = write;
  const forgotten = await readWorkouts(tx, and(eq(workouts.userId, user.id), forgottenAt(now)));
  const outcomes = forgotten.map((before) => ({
    workoutId: before.id,
    before,
    after: { ...before, ...forgottenEnding(before.sets), provisional: true },
    stamp: nextStamp(),
  }));
  await storeOutcomes(write, outcomes);
}

/** Closes workouts left live for too long, until their device has its say. One failure holds up nobody else. */
export async function closeForgotten({ db, clock, log }: Context, writeAccount: WriteAccount): Promise<void> {
  const owners = await db
    .selectDistinct({ id: workouts.userId })
    .from(workouts)
    .where(forgottenAt(clock.now()));
  for (const owner of owners) {
    try {
      await writeAccount(owner.id, closeForAccount);
    } catch (error) {
      if (isDatabaseAway(error)) throw error;
      log.error({ err: error }, 'a forgotten workout could not be closed');
    }
  }
}
