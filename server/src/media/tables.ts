import { doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { users } from '../users/tables';

/** One row for each file. It outlives its post and its owner until the file is gone, so no crash strands one. */
export const photos = pgTable(
  'photos',
  {
    key: uuid().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    aspect: doublePrecision().notNull(),
    /** Until when it may wait for its post, and null once it was posted. */
    heldUntil: instant(),
  },
  (table) => [index('photos_by_owner').on(table.ownerId)],
);
