import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { userReference } from '../users/tables';

export const cheers = pgTable(
  'cheers',
  {
    id: uuid().primaryKey(),
    fromUserId: userReference(),
    toUserId: userReference(),
    /** No foreign key: a workout can be cheered before it has synced. */
    workoutId: uuid().notNull(),
    emoji: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('cheers_by_workout').on(table.toUserId, table.workoutId),
    index('cheers_by_sender').on(table.fromUserId, table.createdAt),
    check('cheers_for_someone_else', sql`${table.fromUserId} <> ${table.toUserId}`),
  ],
);
