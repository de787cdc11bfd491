import type { Presence } from '@rackmates/core/crew/contract';
import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../context';
import { friendIds } from '../friends/visibility';
import { isHeard, isLive } from './queries';
import { presence } from './tables';

export async function announce(
  { db, realtime }: Context,
  userId: string,
  shown: Presence | null,
): Promise<void> {
  realtime.emit(await friendIds(db, userId), 'presence:update', { userId, presence: shown });
}

/** Each row is claimed by one statement, so only one process tells its friends. */
export async function announceLapses(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const silent = await db
    .update(presence)
    .set({ announced: false })
    .where(and(eq(presence.announced, true), not(isHeard(now))))
    .returning();
  const forgotten = await db
    .delete(presence)
    .where(not(isLive(now)))
    .returning();
  for (const { userId } of [...silent, ...forgotten.filter(({ announced }) => announced)]) {
    await announce(context, userId, null);
  }
}
