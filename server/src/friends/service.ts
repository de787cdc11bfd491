import type { Relation } from '@rackmates/core/crew/friendship';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { inTransaction, type Transaction } from '../db/transaction';
import { Refused } from '../http/Refused';
import { users, type User } from '../users/tables';
import { findPerson, isBetween } from './people';
import { blocks, friendships } from './tables';

/** One change at a time for each two people, so that crossed requests meet and no request outruns a block. */
function changePair<Result>(
  context: Context,
  user: User,
  otherId: string,
  change: (transaction: Transaction) => Promise<Result>,
) {
  if (otherId === user.id) throw new Refused(400, { code: 'yourself', message: 'That’s you.' });
  return inTransaction(context, async (transaction) => {
    const pair = [user.id, otherId].sort().join();
    await transaction.tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pair}, 0))`);
    return change(transaction);
  });
}

const tell = ({ realtime }: Context, userId: string, aboutId: string) =>
  realtime.emit([userId], 'crew:changed', { userId: aboutId });

function tellBoth(context: Context, oneId: string, otherId: string) {
  tell(context, oneId, otherId);
  tell(context, otherId, oneId);
}

export const befriend = (context: Context, user: User, otherId: string): Promise<Relation> =>
  changePair(context, user, otherId, async ({ tx, afterCommit }) => {
    // A blocked sender is not told, so a request to anyone out of sight seems to have gone.
    const { relation = 'outgoing' } = (await findPerson(tx, user.id, otherId)) ?? {};
    if (relation === 'outgoing' || relation === 'friend') return relation;

    const now = context.clock.now();
    const [accepted] = await tx
      .update(friendships)
      .set({ status: 'accepted', acceptedAt: now })
      .where(isBetween(user.id, otherId))
      .returning();
    if (!accepted) {
      await tx
        .insert(friendships)
        .values({ requesterId: user.id, addresseeId: otherId, status: 'pending', createdAt: now });
    }
    afterCommit(() => {
      tellBoth(context, user.id, otherId);
      context.realtime.emit([otherId], 'push:message', {
        topic: 'crew',
        title: `${user.displayName} ${accepted ? 'joined' : 'wants to join'} your crew`,
        body: `@${user.handle}`,
        path: `/lifters/${user.id}`,
      });
    });
    return accepted ? 'friend' : 'outgoing';
  });

export const unfriend = (context: Context, user: User, otherId: string): Promise<void> =>
  changePair(context, user, otherId, async ({ tx, afterCommit }) => {
    const { relation } = (await findPerson(tx, user.id, otherId)) ?? {};
    if (relation === 'incoming') {
      await tx.update(friendships).set({ status: 'declined' }).where(isBetween(user.id, otherId));
      afterCommit(() => tell(context, user.id, otherId));
    } else if (relation === 'outgoing' || relation === 'friend') {
      await tx.delete(friendships).where(isBetween(user.id, otherId));
      afterCommit(() => tellBoth(context, user.id, otherId));
    }
  });

export const block = (context: Context, user: User, blockedId: string): Promise<void> =>
  changePair(context, user, blockedId, async ({ tx, afterCommit }) => {
    if ((await tx.$count(users, eq(users.id, blockedId))) === 0) return;
    await tx
      .insert(blocks)
      .values({ blockerId: user.id, blockedId, createdAt: context.clock.now() })
      .onConflictDoNothing();
    const [ended] = await tx.delete(friendships).where(isBetween(user.id, blockedId)).returning();
    // To a friend it looks like a removal, and anyone else hears nothing.
    afterCommit(() => (ended?.status === 'accepted' ? tellBoth : tell)(context, user.id, blockedId));
  });

export async function unblock(context: Context, user: User, blockedId: string): Promise<void> {
  await context.db.delete(blocks).where(and(eq(blocks.blockerId, user.id), eq(blocks.blockedId, blockedId)));
  tell(context, user.id, blockedId);
}
