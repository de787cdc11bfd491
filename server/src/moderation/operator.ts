import { normalHandle } from '@rackmates/core/users/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { photoPath, sweepPhotos, type PhotoStore } from '../media/store';
import { comments, posts } from '../posts/tables';
import { rivalryMessages } from '../rivalries/tables';
import { users } from '../users/tables';
import { reports } from './tables';

const CONTENT = { post: posts, comment: comments, message: rivalryMessages };

/** Quoted, with no control character left that could command the operator's terminal. */
const quoted = (words: string) => JSON.stringify(words).replace(/\p{Cc}/gu, '');

export async function listReports(store: PhotoStore): Promise<string> {
  const reporters = alias(users, 'reporters');
  const open = await store.db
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
      ...(imageKey ? [`    ${photoPath(store, imageKey)}`] : []),
    ],
  );
  return lines.join('\n') || 'No report is open.';
}

async function findReport({ db }: PhotoStore, number: string) {
  const [report] = /^\d{1,9}$/.test(number)
    ? await db
        .select()
        .from(reports)
        .where(eq(reports.id, Number(number)))
    : [];
  if (!report) throw new Error(`There is no report ${number}.`);
  return report;
}

async function closeReportsOn({ db, clock }: PhotoStore, { kind, targetId }: typeof reports.$inferSelect) {
  await db
    .update(reports)
    .set({ closedAt: clock.now() })
    .where(and(eq(reports.kind, kind), eq(reports.targetId, targetId), isNull(reports.closedAt)));
}

export async function closeReport(store: PhotoStore, number: string): Promise<string> {
  const report = await findReport(store, number);
  await closeReportsOn(store, report);
  return `Closed the reports on that ${report.kind}.`;
}

export async function removeReported(store: PhotoStore, number: string): Promise<string> {
  const report = await findReport(store, number);
  if (report.kind === 'person')
    throw new Error(`Report ${number} is about a person. Use suspend, then close.`);
  const table = CONTENT[report.kind];
  await store.db.delete(table).where(eq(table.id, report.targetId));
  await sweepPhotos(store, report.authorId);
  await closeReportsOn(store, report);
  return `Removed the ${report.kind} and closed its reports.`;
}

/** A suspended account is signed out everywhere, and vanishes for everyone with all that it posted. */
export async function setSuspended(
  { db, clock }: PhotoStore,
  typed: string,
  isSuspended: boolean,
): Promise<string> {
  const handle = normalHandle(typed);
  const { rowCount } = await db
    .update(users)
    .set({ suspendedAt: isSuspended ? clock.now() : null })
    .where(eq(users.handle, handle));
  if (!rowCount) throw new Error(`Nobody has the handle @${handle}.`);
  return `@${handle} is ${isSuspended ? 'suspended' : 'reinstated'}.`;
}
