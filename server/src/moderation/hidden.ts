import type { ReportKind } from '@rackmates/core/moderation/report';
import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { reports } from './tables';

const isOpenPersonReport = and(eq(reports.kind, 'person'), isNull(reports.closedAt));

const reportedBy = (viewerId: string | SQL, which: SQL | undefined) =>
  sql`(select ${reports.targetId} from ${reports} where ${and(eq(reports.reporterId, viewerId), which)})`;

/** Reported content is hidden from its reporter for good, and a reported person's until the report is closed. */
export function notReported(viewerId: string | SQL, kind: ReportKind, id: Column, author: Column): SQL {
  const content = reportedBy(viewerId, eq(reports.kind, kind));
  const people = reportedBy(viewerId, isOpenPersonReport);
  return sql`(${id} not in ${content} and ${author} not in ${people})`;
}

export async function hasOpenReport(db: Database, reporterId: string, personId: string): Promise<boolean> {
  const isMatch = and(isOpenPersonReport, eq(reports.reporterId, reporterId), eq(reports.targetId, personId));
  return (await db.$count(reports, isMatch)) > 0;
}
