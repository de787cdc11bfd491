import { randomUUID } from 'node:crypto';
import { cheerWait } from '@rackmates/core/crew/cheers';
import type { NewCheer } from '@rackmates/core/crew/contract';
import { SECOND } from '@rackmates/core/time/spans';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { inCrewOf } from '../friends/visibility';
import { notFound, Refused } from '../http/Refused';
import { isLive } from '../presence/queries';
import { presence } from '../presence/tables';
import { toLifter } from '../users/lifter';
import type { User } from '../users/tables';
import { lastCheersBy } from './queries';
import { cheers } from './tables';

function tooSoon(waitMs: number): Refused {
  const retryAfterSeconds = Math.ceil(waitMs / SECOND);
  const message = `You can cheer again in ${retryAfterSeconds} s.`;
  return new Refused(429, { code: 'cheer_cooldown', message, retryAfterSeconds });
}

export const sendCheer = (context: Context, sender: User, sent: NewCheer): Promise<void> =>
  inTransaction(context, async ({ tx, afterCommit }) => {
    const now = context.clock.now();
    // The lock makes simultaneous cheers take turns, so the cooldown lets only the first through.
    const [live] = await tx
      .select({ userId: presence.userId, workoutId: presence.workoutId })
      .from(presence)
      .where(
        and(
          eq(presence.userId, sent.toUserId),
          eq(presence.workoutId, sent.workoutId),
          isLive(now),
          ne(presence.userId, sender.id),
          inCrewOf(tx, sender.id, presence.userId),
        ),
      )
      .for('no key update');
    if (!live) throw notFound('That workout is over.');

    const waitMs = cheerWait((await lastCheersBy(tx, sender.id, now)).get(live.workoutId) ?? null, now);
    if (waitMs > 0) throw tooSoon(waitMs);

    const cheer = { id: randomUUID(), workoutId: live.workoutId, emoji: sent.emoji, createdAt: now };
    await tx.insert(cheers).values({ ...cheer, fromUserId: sender.id, toUserId: live.userId });
    afterCommit(() => {
      context.realtime.emit([live.userId], 'cheer:received', { ...cheer, from: toLifter(sender) });
      context.realtime.emit([live.userId], 'push:message', {
        topic: 'cheers',
        title: `${sender.displayName} is cheering you on`,
        body: sent.emoji,
        path: '/workout',
      });
    });
  });
