import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { isOpen, OPEN_STATES } from '@rackmates/core/rivalries/rivalry';
import { and, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { excludeSuspended, notBlocked } from '../friends/visibility';
import { notFound } from '../http/Refused';
import { readMembers, standingsOf } from './members';
import { unreadCount } from './messages';
import { rivalries, rivalryMembers } from './tables';

const MOST_LISTED = 100;

export const noSuchRivalry = () => notFound('You’re not in this rivalry any more.');

const stillOpen = () => inArray(rivalries.state, OPEN_STATES);

/** Members always see a rivalry. Invitees see it while it is open and its creator is not blocked or suspended. */
const shownTo = (viewerId: string | SQL) =>
  and(
    eq(rivalryMembers.rivalryId, rivalries.id),
    eq(rivalryMembers.userId, viewerId),
    or(
      eq(rivalryMembers.status, 'joined'),
      and(
        eq(rivalryMembers.status, 'invited'),
        stillOpen(),
        or(isNull(rivalries.creatorId), notBlocked(viewerId, rivalries.creatorId)),
        excludeSuspended(rivalries.creatorId),
      ),
    ),
  );

const selectShown = prepared(
  'rivalries_shown',
  (db, slot: Slot<{ viewerId: string; onlyId: string | null }>) =>
    db
      .select({
        rivalry: rivalries,
        status: rivalryMembers.status,
        unread: unreadCount(db, slot('viewerId')),
      })
      .from(rivalries)
      .innerJoin(rivalryMembers, shownTo(slot('viewerId')))
      .where(or(sql`${slot('onlyId')}::uuid is null`, eq(rivalryMembers.rivalryId, slot('onlyId'))))
      .orderBy(desc(stillOpen()), desc(rivalries.endAt), rivalries.id)
      .limit(MOST_LISTED),
);

export async function listRivalries(
  db: Database,
  viewerId: string,
  onlyId: string | null,
): Promise<Rivalry[]> {
  const rows = await selectShown(db, { viewerId, onlyId });
  if (rows.length === 0) return [];
  const everyone = await readMembers(db, ...rows.map(({ rivalry }) => rivalry.id));
  return rows.map(({ rivalry, status, unread }) => {
    const members = everyone.filter(({ rivalryId }) => rivalryId === rivalry.id);
    const invited = members.filter((member) => member.status === 'invited' && isOpen(rivalry));
    return {
      ...rivalry,
      creator: members.find(({ userId }) => userId === rivalry.creatorId)?.lifter ?? null,
      standings: standingsOf(members),
      invited: invited.flatMap(({ lifter }) => lifter ?? []),
      ...(status === 'joined' ? { myStatus: status, unread } : { myStatus: 'invited', unread: 0 }),
    };
  });
}

/** Locks a rivalry that the caller may see, and tells whether they have joined it. */
export async function lockRivalry(tx: Database, userId: string, rivalryId: string) {
  const [found] = await tx
    .select({ rivalry: rivalries, status: rivalryMembers.status })
    .from(rivalries)
    .innerJoin(rivalryMembers, shownTo(userId))
    .where(eq(rivalries.id, rivalryId))
    .for('no key update', { of: rivalries });
  if (!found) throw noSuchRivalry();
  return { rivalry: found.rivalry, hasJoined: found.status === 'joined' };
}

/** Locks a lifter's rivalries, always in the same order, so that two rivals cannot deadlock. */
export const lockRivalriesOf = (tx: Database, userId: string | SQL, only?: SQL) =>
  tx
    .select({ rivalry: rivalries, score: rivalryMembers.score })
    .from(rivalryMembers)
    .innerJoin(rivalries, eq(rivalries.id, rivalryMembers.rivalryId))
    .where(and(eq(rivalryMembers.userId, userId), only))
    .orderBy(rivalries.id)
    .for('no key update', { of: rivalries });
