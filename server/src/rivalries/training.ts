import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type Slot } from '../db/prepared';
import type { Transaction } from '../db/transaction';
import type { WorkoutChanged } from '../feature';
import { announceStandings } from './announce';
import { keepCard } from './cards';
import { lockRivalriesOf } from './queries';
import { recount } from './scores';
import { rivalries, rivalryMembers, type RivalryRow } from './tables';

const lockRunning = prepared('rivalries_running', (db, slot: Slot<{ userId: string }>) =>
  lockRivalriesOf(
    db,
    slot('userId'),
    and(eq(rivalries.state, 'active'), eq(rivalryMembers.status, 'joined')),
  ),
);

/** Recounts a lifter in the running rivalries that a change can move, and returns those. With none, it is one index probe. */
async function rescore(
  context: Context,
  { tx, afterCommit }: Transaction,
  userId: string,
  canMove: (rivalry: RivalryRow) => boolean,
) {
  const running = (await lockRunning(tx, { userId })).filter(({ rivalry }) => canMove(rivalry));
  for (const { rivalry, score } of running) {
    if (await recount(tx, rivalry, userId, score)) afterCommit(() => announceStandings(context, rivalry.id));
  }
  return running;
}

export async function followWorkout(context: Context, change: WorkoutChanged, transaction: Transaction) {
  const { user, before, after } = change;
  const touchesSession = before?.state === 'finished' || after?.state === 'finished';
  const running = await rescore(
    context,
    transaction,
    user.id,
    ({ metric }) => touchesSession || metric !== 'sessions',
  );
  if (!after || !touchesSession) return;
  for (const { rivalry } of running) await keepCard(context, transaction, rivalry, change);
}

export async function followExercises(context: Context, userId: string, transaction: Transaction) {
  await rescore(context, transaction, userId, ({ metric }) => metric === 'muscle');
}
