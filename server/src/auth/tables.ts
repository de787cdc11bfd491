import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** An address has one live code. Asking again replaces it. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** A session belongs to an address, because it starts before onboarding has made the user. */
export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), email: text().notNull(), createdAt: instant().notNull() },
  (table) => [index('sessions_by_email').on(table.email)],
);

/** Counted here rather than in memory, so that every server process sees the same count. */
export const signInAttempts = pgTable('sign_in_attempts', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
