import { and, eq, isNull, notInArray, sql, type Column, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { users } from '../users/tables';
import { blocks, friendships } from './tables';

/** A subquery of a lifter's friends, each with the time they became one. */
export function friendsOf(db: Database, userId: string | SQL) {
  const { requesterId, addresseeId, status, acceptedAt } = friendships;
  const side = (mine: Column, theirs: Column) =>
    db
      .select({
        id: sql<string>`${theirs}`.as('friend_id'),
        since: sql`${acceptedAt}`.mapWith(acceptedAt).as('friends_since'),
      })
      .from(friendships)
      .where(and(eq(mine, userId), eq(status, 'accepted')));
  return side(requesterId, addresseeId).unionAll(side(addresseeId, requesterId)).as('friends');
}

const selectFriendIds = prepared('friend_ids', (db, slot: Slot<{ userId: string }>) => {
  const friends = friendsOf(db, slot('userId'));
  return db.select({ id: friends.id }).from(friends);
});

export const friendIds = async (db: Database, userId: string): Promise<string[]> =>
  (await selectFriendIds(db, { userId })).map(({ id }) => id);

/** Holds when the person in this column is the viewer or a friend of theirs. */
export function inCrewOf(db: Database, viewerId: string | SQL, person: Column): SQL {
  const friends = friendsOf(db, viewerId);
  return sql`${person} in (${db.select({ id: friends.id }).from(friends)} union all select ${viewerId}::uuid)`;
}

function blockedEitherWay(userId: string | SQL) {
  const { blockerId, blockedId } = blocks;
  const side = (mine: Column, theirs: Column) =>
    new QueryBuilder({ casing: 'snake_case' })
      .select({ id: sql<string>`${theirs}`.as('id') })
      .from(blocks)
      .where(eq(mine, userId));
  return side(blockerId, blockedId).unionAll(side(blockedId, blockerId));
}

/** Holds unless the viewer has blocked the person in this column, or was blocked by them. */
export const notBlocked = (viewerId: string | SQL, person: Column): SQL =>
  notInArray(person, blockedEitherWay(viewerId));

const selectBlockedIds = prepared('blocked_ids', (db, slot: Slot<{ userId: string }>) =>
  db.select().from(blockedEitherWay(slot('userId')).as('blocked')),
);

export const blockedIds = async (db: Database, userId: string): Promise<string[]> =>
  (await selectBlockedIds(db, { userId })).map(({ id }) => id);

/** Holds for the rows of `users` that the viewer may know of. */
export const visibleTo = (viewerId: string | SQL) =>
  and(isNull(users.suspendedAt), notBlocked(viewerId, users.id));

/** SQL predicate that is false when the account in the `userId` column is suspended. */
export const excludeSuspended = (userId: Column): SQL =>
  sql`not exists (select from ${users} account where account.id = ${userId} and account.suspended_at is not null)`;
