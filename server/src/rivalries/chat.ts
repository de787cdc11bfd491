import type { RivalryMessage } from '@rackmates/core/rivalries/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { inTransaction } from '../db/transaction';
import { Refused } from '../http/Refused';
import type { User } from '../users/tables';
import { announceMessage } from './announce';
import { membership } from './members';
import { appendLine, findMessage } from './messages';
import { lockRivalry, noSuchRivalry } from './queries';
import { rivalries, rivalryMembers } from './tables';

/** The chat is for those who have joined. */
export async function requireMember(db: Database, userId: string, rivalryId: string): Promise<void> {
  const joined = and(membership(rivalryId, userId), eq(rivalryMembers.status, 'joined'));
  if ((await db.$count(rivalryMembers, joined)) === 0) throw noSuchRivalry();
}

export const sendText = (
  context: Context,
  user: User,
  rivalryId: string,
  { id, body }: { id: string; body: string },
): Promise<RivalryMessage> =>
  inTransaction(context, async ({ tx, afterCommit }) => {
    const { rivalry, hasJoined } = await lockRivalry(tx, user.id, rivalryId);
    if (!hasJoined) throw noSuchRivalry();
    const earlier = await findMessage(tx, id);
    if (!earlier)
      await appendLine(tx, rivalry, { id, userId: user.id, body, createdAt: context.clock.now() });
    const message = earlier ?? (await findMessage(tx, id));
    if (message?.author.id !== user.id || message.rivalryId !== rivalryId) {
      throw new Refused(409, { code: 'id_taken', message: 'That message couldn’t be sent. Write it again.' });
    }
    if (!earlier)
      afterCommit(() => announceMessage(context, rivalry, message, `${user.displayName}: ${body}`));
    return message;
  });

export async function markRead(
  db: Database,
  userId: string,
  rivalryId: string,
  position: number,
): Promise<void> {
  const last = db
    .select({ position: rivalries.lastPosition })
    .from(rivalries)
    .where(eq(rivalries.id, rivalryId));
  await db
    .update(rivalryMembers)
    .set({ readPosition: sql`greatest(${rivalryMembers.readPosition}, least(${position}, ${last}))` })
    .where(membership(rivalryId, userId));
}
