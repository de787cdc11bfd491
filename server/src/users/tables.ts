import type { Preferences } from '@rackmates/core/users/preferences';
import { UNITS } from '@rackmates/core/weights/units';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { inRange, instant, kilograms, lengthInRange, stamp } from '../db/columns';

export const unitEnum = pgEnum('unit', UNITS);

/** Level, tier and `isPremium` are derived when read, from `xp` and `premiumUntil`. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique('users_email_unique'),
    emailHash: text().notNull().unique('users_email_hash_unique'),
    handle: text().notNull().unique('users_handle_unique'),
    displayName: text().notNull(),
    unit: unitEnum().notNull(),
    bodyWeightKg: kilograms(),
    timeZone: text().notNull(),
    findableByContacts: boolean().notNull().default(true),
    preferences: jsonb().$type<Partial<Omit<Preferences, 'unit'>>>().notNull().default({}),
    xp: integer().notNull().default(0),
    lastStamp: stamp(),
    premiumUntil: instant(),
    suspendedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('users_by_handle_prefix').on(table.handle.op('text_pattern_ops')),
    check('users_handle_form', sql`${table.handle} ~ '^[a-z0-9_]{3,20}$'`),
    check('users_display_name_length', lengthInRange(table.displayName, 1, 40)),
    check('users_body_weight_range', inRange(table.bodyWeightKg, 20, 500)),
    check('users_xp_not_negative', sql`${table.xp} >= 0`),
  ],
);
export type User = typeof users.$inferSelect;

/** A column that names a user, and takes its row along when that account is deleted. */
export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
