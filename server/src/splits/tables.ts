import { MAX_SPLIT_NAME, SCHEDULE_WEEKS } from '@rackmates/core/splits/split';
import { check, date, foreignKey, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { inRange, instant, lengthInRange, stamp } from '../db/columns';
import { userReference } from '../users/tables';

export const splits = pgTable(
  'splits',
  {
    userId: userReference(),
    id: uuid().notNull(),
    name: text().notNull(),
    weeks: integer().notNull(),
    startDate: date(),
    timeOfDay: integer().notNull(),
    calendarDeviceId: uuid(),
    deletedAt: instant(),
    stamp: stamp(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    check('splits_name_length', lengthInRange(table.name, 1, MAX_SPLIT_NAME)),
    check('splits_weeks_range', inRange(table.weeks, 1, SCHEDULE_WEEKS)),
  ],
);

export const splitDays = pgTable(
  'split_days',
  {
    userId: uuid().notNull(),
    splitId: uuid().notNull(),
    id: uuid().notNull(),
    order: integer().notNull(),
    name: text().notNull(),
    weekday: integer().notNull(),
    exerciseIds: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.splitId, table.weekday] }),
    foreignKey({
      columns: [table.userId, table.splitId],
      foreignColumns: [splits.userId, splits.id],
    }).onDelete('cascade'),
    check('split_days_name_length', lengthInRange(table.name, 1, MAX_SPLIT_NAME)),
    check('split_days_weekday_range', inRange(table.weekday, 0, 6)),
  ],
);
