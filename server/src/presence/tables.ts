import type { Presence } from '@rackmates/core/crew/contract';
import { boolean, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { userReference } from '../users/tables';

/**
 * One row for each lifter with a live workout, kept while their phone sleeps so that cheers still reach it.
 * `seenAt` has no index on purpose: a heartbeat then rewrites one row and no index.
 */
export const presence = pgTable('presence', {
  userId: userReference().primaryKey(),
  /** No foreign key: a heartbeat never waits for the sync queue, so it can come before its workout. */
  workoutId: uuid().notNull(),
  startedAt: instant().notNull(),
  doing: jsonb().$type<Pick<Presence, 'exerciseName' | 'lastPr'>>().notNull(),
  seenAt: instant().notNull(),
  /** Whether the last thing that friends were told is that this lifter is training. */
  announced: boolean().notNull(),
});
