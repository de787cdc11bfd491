import { dueAt } from '@rackmates/core/rivalries/rivalry';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { inTransaction, type Transaction } from '../db/transaction';
import { blockedIds } from '../friends/visibility';
import { Refused } from '../http/Refused';
import { lockUser } from '../users/profiles';
import { announceChange, push } from './announce';
import { callOff } from './closing';
import { membership, readMembers, userIdsOf } from './members';
import { lockRivalriesOf, lockRivalry, noSuchRivalry } from './queries';
import { recount } from './scores';
import { rivalries, rivalryMembers, type RivalryRow } from './tables';

export const join = (context: Context, userId: string, rivalryId: string): Promise<void> =>
  inTransaction(context, async ({ tx, afterCommit }) => {
    // Sync holds this lock too, so no set can slip between the first count and the membership.
    const user = await lockUser(tx, userId);
    const { rivalry, hasJoined } = await lockRivalry(tx, userId, rivalryId);
    const now = context.clock.now();
    if (hasJoined) return;
    if (dueAt(rivalry) <= now) throw noSuchRivalry();

    const memberIds = userIdsOf(await readMembers(tx, rivalryId), 'joined');
    const hiddenIds = await blockedIds(tx, userId);
    const recipientIds = memberIds.filter((id) => !hiddenIds.includes(id));
    const startAt = rivalry.state === 'pending' ? now : rivalry.startAt;
    await tx.update(rivalries).set({ state: 'active', startAt }).where(eq(rivalries.id, rivalryId));
    await tx.update(rivalryMembers).set({ status: 'joined' }).where(membership(rivalryId, userId));
    await recount(tx, { ...rivalry, startAt }, userId, 0);
    afterCommit(() => announceChange(context, rivalryId));
    afterCommit(() => push(context, rivalry, recipientIds, `${user.displayName} is in`));
  });

async function callOffIfNobodyCanJoin(tx: Database, rivalry: RivalryRow) {
  if (rivalry.state !== 'pending') return;
  if (userIdsOf(await readMembers(tx, rivalry.id), 'invited').length === 0) await callOff(tx, rivalry);
}

export const leave = (context: Context, userId: string, rivalryId: string): Promise<void> =>
  inTransaction(context, async ({ tx, afterCommit }) => {
    const { rivalry, hasJoined } = await lockRivalry(tx, userId, rivalryId);
    await tx.update(rivalryMembers).set({ status: 'left' }).where(membership(rivalryId, userId));
    // While it is pending, the only one who has joined is its creator.
    if (hasJoined && rivalry.state === 'pending') await callOff(tx, rivalry);
    else await callOffIfNobodyCanJoin(tx, rivalry);
    afterCommit(() => announceChange(context, rivalryId, userId));
  });

export const cancel = (context: Context, userId: string, rivalryId: string): Promise<void> =>
  inTransaction(context, async ({ tx, afterCommit }) => {
    const { rivalry } = await lockRivalry(tx, userId, rivalryId);
    if (rivalry.creatorId !== userId) {
      throw new Refused(403, {
        code: 'not_creator',
        message: 'Only whoever started a rivalry can call it off.',
      });
    }
    if (rivalry.state === 'cancelled') return;
    if (rivalry.state !== 'pending') {
      throw new Refused(409, {
        code: 'already_started',
        message: 'Someone has joined, so it’s on. You can still leave.',
      });
    }
    await callOff(tx, rivalry);
    afterCommit(() => announceChange(context, rivalryId));
  });

/** Takes a deleted account out of every rivalry. Only its place in a declared result stays, without a name. */
export async function withdrawEverywhere(context: Context, userId: string, { tx, afterCommit }: Transaction) {
  const found = await lockRivalriesOf(tx, userId);
  await tx
    .delete(rivalryMembers)
    .where(and(eq(rivalryMembers.userId, userId), isNull(rivalryMembers.finalRank)));
  for (const { rivalry } of found) {
    const remaining = userIdsOf(await readMembers(tx, rivalry.id), 'joined', 'invited');
    if (remaining.every((id) => id === userId))
      await tx.delete(rivalries).where(eq(rivalries.id, rivalry.id));
    else await callOffIfNobodyCanJoin(tx, rivalry);
    afterCommit(() => announceChange(context, rivalry.id));
  }
}
