import { and, eq, lte, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { inTransaction, type Transaction } from '../db/transaction';
import { announceChange, push } from './announce';
import { rankMembers, readMembers, userIdsOf } from './members';
import { recount } from './scores';
import { rivalries, rivalryMembers, type RivalryRow } from './tables';

const isDue = (now: number) =>
  or(
    and(eq(rivalries.state, 'pending'), lte(rivalries.startAt, now)),
    and(eq(rivalries.state, 'active'), lte(rivalries.endAt, now)),
  );

export async function callOff(tx: Database, { id }: RivalryRow): Promise<void> {
  await tx.update(rivalries).set({ state: 'cancelled' }).where(eq(rivalries.id, id));
}

async function declareResult(context: Context, rivalry: RivalryRow, { tx, afterCommit }: Transaction) {
  for (const { userId, score } of rankMembers(await readMembers(tx, rivalry.id))) {
    if (userId) await recount(tx, rivalry, userId, score);
  }
  for (const member of rankMembers(await readMembers(tx, rivalry.id))) {
    await tx.update(rivalryMembers).set({ finalRank: member.rank }).where(eq(rivalryMembers.id, member.id));
    const news = member.rank === 1 ? 'You won!' : 'It’s over. See who won.';
    afterCommit(() => push(context, rivalry, userIdsOf([member], 'joined'), news));
  }
  await tx.update(rivalries).set({ state: 'ended' }).where(eq(rivalries.id, rivalry.id));
}

export const closeIfDue = (context: Context, id: string) =>
  inTransaction(context, async (transaction) => {
    const { tx, afterCommit } = transaction;
    // Whoever gets the lock second finds it no longer due, so each rivalry closes once.
    const stillDue = and(eq(rivalries.id, id), isDue(context.clock.now()));
    const [rivalry] = await tx.select().from(rivalries).where(stillDue).for('no key update');
    if (!rivalry) return;
    afterCommit(() => announceChange(context, id));
    await (rivalry.state === 'pending' ? callOff(tx, rivalry) : declareResult(context, rivalry, transaction));
  });

/** Ends or cancels every rivalry whose time has come. */
export async function closeDueRivalries(context: Context): Promise<void> {
  const due = await context.db.select({ id: rivalries.id }).from(rivalries).where(isDue(context.clock.now()));
  for (const { id } of due) await closeIfDue(context, id);
}
