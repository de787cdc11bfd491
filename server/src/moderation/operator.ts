import { and, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { photoPath, sweepPhotos } from '../media/store';
import { comments, posts } from '../posts/tables';
import { rivalryMessages } from '../rivalries/tables';
import { users } from '../users/tables';
import { reports } from './tables';

const CONTENT = { post: posts, comment: comments, message: rivalryMessages };

/** Quoted, with no control character left that could command the operator's terminal. */
const quoted = (words: string) => JSON.stringify(words).replace(/\p{Cc}/gu, '');

export async function listReports(context: Context): Promise<string> {
  const reporters = alias(users, 'reporters');
  const open = await context.db
    .select({ report: reports, author: users.handle, reporter: reporters.handle, imageKey: posts.imageKey })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(posts, and(eq(reports.kind, 'post'), eq(posts.id, reports.targetId)))
    .where(isNull(reports.closedAt))
    .orderBy(reports.id);
  const lines = open.flatMap(
    ({ report: { id, kind, reason, words, createdAt }, author, reporter, imageKey }) => [
      `${id}  ${new Date(createdAt).toISOString()}  ${kind}  @${author}  ${reason}  reported by @${reporter}`,
      `    ${quoted(words)}`,
      ...(imageKey ? [`    ${photoPath(context, imageKey)}`] : []),
    ],
  );
  return lines.join('\n') || 'No report is open.';
}

async function findReport({ db }: Context, number: string) {
  const [report] = /^\d{1,9}$/.test(number)
    ? await db
        .select()
        .from(reports)
        .where(eq(reports.id, Number(number)))
    : [];
  if (!report) throw new Error(`There is no report ${number}.`);
  return report;
}

async function closeReportsOn({ db, clock }: Context, { kind, targetId }: typeof reports.$inferSelect) {
  await db
    .update(reports)
    .set({ closedAt: clock.now() })
    .where(and(eq(reports.kind, kind), eq(reports.targetId, targetId), isNull(reports.closedAt)));
}

export async function closeReport(context: Context, number: string): Promise<string> {
  const report = await findReport(context, number);
  await closeReportsOn(context, report);
  return `Closed the reports on that ${report.kind}.`;
}

export async function removeReported(context: Context, number: string): Promise<string> {
  const report = await findReport(context, number);
  if (report.kind === 'person')
    throw new Error(`Report ${number} is about a person. Use suspend, then close.`);
  const table = CONTENT[report.kind];
  await context.db.delete(table).where(eq(table.id, report.targetId));
  await sweepPhotos(context, report.authorId);
  await closeReportsOn(context, report);
  return `Removed the ${report.kind} and closed its reports.`;
}
