import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { inSnapshot, inTransaction } from '../db/transaction';
import type { Feature } from '../feature';
import { preferencesOf, toMe } from './lifter';
import { users, type User } from './tables';

export const EXPORTS_PER_MINUTE = 6;

/** Rows go by cascade. Features see to the rest: sessions, photos, and results that others keep. */
export const deleteAccount = (context: Context, features: Feature[], userId: string): Promise<void> =>
  inTransaction(context, async (transaction) => {
    const { tx, afterCommit } = transaction;
    // The strongest lock, so that no row can come to refer to the user after a feature has looked.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) return;
    afterCommit(() => context.realtime.disconnectUser(userId));
    for (const feature of features) await feature.beforeAccountDeleted?.(user, transaction);
    await tx.delete(users).where(eq(users.id, userId));
  });

export const exportAccount = ({ db, clock }: Context, features: Feature[], user: User) =>
  inSnapshot(db, async (tx) => {
    const now = clock.now();
    const sections = { exportedAt: now, profile: toMe(user, now), preferences: preferencesOf(user) };
    for (const feature of features) Object.assign(sections, await feature.exportAccount?.(user, tx));
    return sections;
  });
