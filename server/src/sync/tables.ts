import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { userReference } from '../users/tables';

/** One for each queue item that was applied, so that a late repeat cannot undo a newer change. */
export const syncReceipts = pgTable(
  'sync_receipts',
  { userId: userReference(), itemId: uuid().notNull(), appliedAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.itemId] }),
    index('sync_receipts_by_age').on(table.appliedAt),
  ],
);
