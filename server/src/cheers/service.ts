import { randomUUID } from 'node:crypto';
import { cheerWait } from '@rackmates/core/crew/cheers';
import type { NewCheer } from '@rackmates/core/crew/contract';
import { SECOND } from '@rackmates/core/time/spans';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type Slot } from '../db/prepared';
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

// The lock makes simultaneous cheers take turns, so the cooldown lets only the first through.
const lockLiveWorkout = prepared(
  'lock_cheered_workout',
  (db, slot: Slot<NewCheer & { senderId: string; now: number }>) =>
    db
      .select({ userId: presence.userId, workoutId: presence.workoutId })
      .from(presence)
      .where(
        and(
          eq(presence.userId, slot('toUserId')),
          eq(presence.workoutId, slot('workoutId')),
          isLive(slot('now')),
          ne(presence.userId, slot('senderId')),
          inCrewOf(db, slot('senderId'), presence.userId),
        ),
      )
      .for('no key update'),
);

const insertCheer = prepared('insert_cheer', (db, slot: Slot<typeof cheers.$inferSelect>) =>
  db.insert(cheers).values({
    id: slot('id'),
    fromUserId: slot('fromUserId'),
    toUserId: slot('toUserId'),
    workoutId: slot('workoutId'),
    emoji: slot('emoji'),
    createdAt: slot('createdAt', cheers.createdAt),
  }),
);

export const sendCheer = (context: Context, sender: User, sent: NewCheer): Promise<void> =>
  inTransaction(context, async ({ tx, afterCommit }) => {
    const now = context.clock.now();
    const [live] = await lockLiveWorkout(tx, { ...sent, senderId: sender.id, now });
    if (!live) throw notFound('That workout is over.');

    const waitMs = cheerWait((await lastCheersBy(tx, sender.id, now)).get(live.workoutId) ?? null, now);
    if (waitMs > 0) throw tooSoon(waitMs);

    const cheer = { id: randomUUID(), workoutId: live.workoutId, emoji: sent.emoji, createdAt: now };
    await insertCheer(tx, { ...cheer, fromUserId: sender.id, toUserId: live.userId });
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
