import type { Person } from '@rackmates/core/crew/contract';
import { relationOf } from '@rackmates/core/crew/friendship';
import type { Lifter } from '@rackmates/core/users/contract';
import { and, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { lifterColumns, toLifter } from '../users/lifter';
import { users } from '../users/tables';
import { blocks, friendships } from './tables';
import { visibleTo } from './visibility';

const MOST_SEARCH_RESULTS = 20;

const { requesterId, addresseeId, status } = friendships;
const personColumns = { ...lifterColumns, friendship: { requesterId, status } };
const byName = sql`lower(${users.displayName}), ${users.handle}`;

export const isBetween = (oneId: string, other: string) =>
  or(
    and(eq(requesterId, oneId), eq(addresseeId, other)),
    and(eq(addresseeId, oneId), eq(requesterId, other)),
  );

/** Joins the viewer's friendships to the other person in each. An equality, so that PostgreSQL can hash it. */
const linksTo = (viewerId: string | SQL) =>
  and(
    or(eq(requesterId, viewerId), eq(addresseeId, viewerId)),
    eq(users.id, sql`case when ${requesterId} = ${viewerId} then ${addresseeId} else ${requesterId} end`),
  );

const selectPeople = (db: Database, viewerId: string, which: SQL | undefined) =>
  db
    .select(personColumns)
    .from(users)
    .leftJoin(friendships, linksTo(viewerId))
    .where(and(which, visibleTo(viewerId)));

const toPeople = (viewerId: string, rows: Awaited<ReturnType<typeof selectPeople>>): Person[] =>
  rows.map((row) => ({
    ...toLifter(row),
    relation: row.id === viewerId ? 'self' : relationOf(viewerId, row.friendship),
  }));

/** Undefined for someone who is unknown, suspended or blocked either way. */
export const findPerson = async (db: Database, viewerId: string, userId: string) =>
  toPeople(viewerId, await selectPeople(db, viewerId, eq(users.id, userId)))[0];

/** Shortest first, so an exact match leads. */
export async function searchPeople(db: Database, viewerId: string, handle: string): Promise<Person[]> {
  if (handle === '') return [];
  const rows = await selectPeople(
    db,
    viewerId,
    and(sql`starts_with(${users.handle}, ${handle})`, ne(users.id, viewerId)),
  )
    .orderBy(sql`length(${users.handle})`, users.handle)
    .limit(MOST_SEARCH_RESULTS);
  return toPeople(viewerId, rows);
}

export async function matchPeople(db: Database, viewerId: string, hashes: string[]): Promise<Person[]> {
  const findable = and(
    isAnyOf(users.emailHash, hashes),
    eq(users.findableByContacts, true),
    ne(users.id, viewerId),
  );
  return toPeople(viewerId, await selectPeople(db, viewerId, findable).orderBy(byName));
}

const selectCircle = prepared('circle', (db, slot: Slot<{ viewerId: string }>) =>
  db
    .select(personColumns)
    .from(friendships)
    .innerJoin(users, linksTo(slot('viewerId')))
    .where(isNull(users.suspendedAt))
    .orderBy(byName),
);

/** The viewer's friends, and those with a request to or from them. */
export async function circleOf(db: Database, viewerId: string) {
  const rows = await selectCircle(db, { viewerId });
  const whoAre = (relation: Person['relation']) =>
    rows.filter((row) => relationOf(viewerId, row.friendship) === relation).map(toLifter);
  return { friends: whoAre('friend'), incoming: whoAre('incoming'), outgoing: whoAre('outgoing') };
}

export async function blockedBy(db: Database, blockerId: string): Promise<Lifter[]> {
  const rows = await db
    .select(lifterColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(byName);
  return rows.map(toLifter);
}
