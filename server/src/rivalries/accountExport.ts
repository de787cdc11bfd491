import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { User } from '../users/tables';
import { rivalries, rivalryMembers, rivalryMessages } from './tables';

/** A lifter's own part in rivalries. What others scored and wrote is theirs. */
export async function exportRivalries(user: User, tx: Database) {
  const { id, metric, muscle, state, startAt, endAt } = rivalries;
  const { status, score, finalRank } = rivalryMembers;
  const { rivalryId, body, createdAt } = rivalryMessages;
  return {
    rivalries: await tx
      .select({ id, metric, muscle, state, startAt, endAt, status, score, finalRank })
      .from(rivalryMembers)
      .innerJoin(rivalries, eq(id, rivalryMembers.rivalryId))
      .where(eq(rivalryMembers.userId, user.id))
      .orderBy(startAt),
    rivalryMessages: await tx
      .select({ rivalryId, body, createdAt })
      .from(rivalryMessages)
      .where(and(eq(rivalryMessages.userId, user.id), isNotNull(body)))
      .orderBy(createdAt),
  };
}
