import { REPORT_KINDS, REPORT_REASONS } from '@rackmates/core/moderation/report';
import { index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { userReference } from '../users/tables';

export const reportKindEnum = pgEnum('report_kind', REPORT_KINDS);
export const reportReasonEnum = pgEnum('report_reason', REPORT_REASONS);

export const reports = pgTable(
  'reports',
  {
    /** Short, because the operator types it. */
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    reporterId: userReference(),
    kind: reportKindEnum().notNull(),
    targetId: uuid().notNull(),
    authorId: userReference(),
    reason: reportReasonEnum().notNull(),
    /** What it said when it was reported, since its author can delete it. */
    words: text().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    unique('reports_once_each').on(table.reporterId, table.kind, table.targetId),
    index('reports_by_author').on(table.authorId),
  ],
);
