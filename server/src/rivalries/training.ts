import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/transaction';
import type { WorkoutChanged } from '../feature';
import { announceStandings } from './announce';
import { keepCard } from './cards';
import { lockRivalriesOf } from './queries';
import { recount } from './scores';
import { rivalries, rivalryMembers, type RivalryRow } from './tables';

/** Recounts a lifter in each running rivalry, and returns those. With none, it costs one index probe. */
export async function rescore(
  context: Context,
  userId: string,
  { tx, afterCommit }: Transaction,
): Promise<RivalryRow[]> {
  const running = await lockRivalriesOf(
    tx,
    userId,
    and(eq(rivalries.state, 'active'), eq(rivalryMembers.status, 'joined')),
  );
  for (const { rivalry, score } of running) {
    if ((await recount(tx, rivalry, userId)) !== score)
      afterCommit(() => announceStandings(context, rivalry.id));
  }
  return running.map(({ rivalry }) => rivalry);
}

export async function followWorkout(
  context: Context,
  { user, workoutId, before, after }: WorkoutChanged,
  transaction: Transaction,
) {
  const running = await rescore(context, user.id, transaction);
  if (!after || (before?.state !== 'finished' && after.state !== 'finished')) return;
  for (const rivalry of running)
    await keepCard(context, transaction, rivalry, { userId: user.id, workoutId });
}
