import type { RivalryMessage } from '@rackmates/core/rivalries/contract';
import { roundKg } from '@rackmates/core/weights/units';
import { and, desc, eq, gt, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { excludeSuspended, notBlocked } from '../friends/visibility';
import { notReported } from '../moderation/hidden';
import { lifterColumns, toLifter } from '../users/lifter';
import { users } from '../users/tables';
import { workouts } from '../workouts/tables';
import { rivalries, rivalryMembers, rivalryMessages, type RivalryRow } from './tables';

const PAGE = 40;
/** A badge reads 99+ from here on. */
const MOST_UNREAD = 100;

const readableBy = (viewerId: string | SQL) =>
  and(
    notBlocked(viewerId, rivalryMessages.userId),
    excludeSuspended(rivalryMessages.userId),
    notReported(viewerId, 'message', rivalryMessages.id, rivalryMessages.userId),
  );

const selectReaders = prepared('rivalry_message_readers', (db, slot: Slot<{ messageId: string }>) =>
  db
    .select({ userId: rivalryMembers.userId })
    .from(rivalryMessages)
    .innerJoin(rivalryMembers, eq(rivalryMembers.rivalryId, rivalryMessages.rivalryId))
    .where(
      and(
        eq(rivalryMessages.id, slot('messageId')),
        eq(rivalryMembers.status, 'joined'),
        readableBy(sql`${rivalryMembers.userId}`),
      ),
    ),
);

/** The ids of the joined members who may read `messageId`. */
export async function findReaderIds(db: Database, messageId: string): Promise<string[]> {
  return (await selectReaders(db, { messageId })).flatMap(({ userId }) => userId ?? []);
}

/** A column for a query that joins the viewer's row of `rivalryMembers`. */
export function unreadCount(db: Database, viewerId: SQL) {
  const unread = db
    .select({ id: rivalryMessages.id })
    .from(rivalryMessages)
    .where(
      and(
        eq(rivalryMessages.rivalryId, rivalryMembers.rivalryId),
        gt(rivalryMessages.position, rivalryMembers.readPosition),
        ne(rivalryMessages.userId, viewerId),
        readableBy(viewerId),
      ),
    )
    .orderBy(rivalryMessages.position)
    .limit(MOST_UNREAD);
  return sql<number>`(select count(*)::int from ${unread} as unread)`;
}

function selectMessages(db: Database, where: SQL | undefined, limit: number) {
  return db
    .select({
      line: rivalryMessages,
      author: lifterColumns,
      workout: {
        workoutId: workouts.id,
        name: workouts.name,
        startedAt: workouts.startedAt,
        endedAt: workouts.endedAt,
        volumeKg: workouts.volumeKg,
        sets: workouts.setCount,
        prs: workouts.prCount,
      },
    })
    .from(rivalryMessages)
    .innerJoin(users, eq(users.id, rivalryMessages.userId))
    .leftJoin(workouts, eq(workouts.id, rivalryMessages.workoutId))
    .where(where)
    .orderBy(desc(rivalryMessages.position))
    .limit(limit);
}

type MessageRow = Awaited<ReturnType<typeof selectMessages>>[number];

function toMessage({
  line: { id, rivalryId, position, createdAt, body, marginBefore, gain },
  author,
  workout,
}: MessageRow): RivalryMessage {
  const line = { id, rivalryId, position, createdAt, author: toLifter(author) };
  if (!workout) return { ...line, kind: 'text', body: body ?? '' };
  const { startedAt, endedAt, ...figures } = workout;
  const durationMs = Math.max(0, (endedAt ?? startedAt) - startedAt);
  const card = { ...figures, durationMs, marginBefore, marginAfter: roundKg(marginBefore + gain) };
  return { ...line, kind: 'workout_card', card };
}

const selectMessageById = prepared('rivalry_message_by_id', (db, slot: Slot<{ id: string }>) =>
  selectMessages(db, eq(rivalryMessages.id, slot('id')), 1),
);

export const findMessage = async (db: Database, id: string): Promise<RivalryMessage | undefined> =>
  (await selectMessageById(db, { id })).map(toMessage)[0];

export async function readPage(
  db: Database,
  viewerId: string,
  rivalryId: string,
  before: number | undefined,
) {
  const older = before === undefined ? undefined : lt(rivalryMessages.position, before);
  const found = await selectMessages(
    db,
    and(eq(rivalryMessages.rivalryId, rivalryId), older, readableBy(viewerId)),
    PAGE + 1,
  );
  return { messages: found.slice(0, PAGE).map(toMessage), hasOlder: found.length > PAGE };
}

type NewLine = Omit<typeof rivalryMessages.$inferInsert, 'rivalryId' | 'position'>;

/** The rivalry must be locked, which keeps positions in the order of their commits. */
export async function appendLine(tx: Database, rivalry: RivalryRow, line: NewLine): Promise<void> {
  const position = rivalry.lastPosition + 1;
  await tx.update(rivalries).set({ lastPosition: position }).where(eq(rivalries.id, rivalry.id));
  await tx.insert(rivalryMessages).values({ ...line, rivalryId: rivalry.id, position });
}
