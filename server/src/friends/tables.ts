import { FRIENDSHIP_STATUSES } from '@rackmates/core/crew/friendship';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, primaryKey, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { userReference } from '../users/tables';

export const friendshipStatusEnum = pgEnum('friendship_status', FRIENDSHIP_STATUSES);

export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: userReference(),
    addresseeId: userReference(),
    status: friendshipStatusEnum().notNull(),
    createdAt: instant().notNull(),
    acceptedAt: instant(),
  },
  ({ requesterId, addresseeId, status, acceptedAt }) => [
    uniqueIndex('friendships_one_per_pair').on(
      sql`least(${requesterId}, ${addresseeId})`,
      sql`greatest(${requesterId}, ${addresseeId})`,
    ),
    index('friendships_by_requester').on(requesterId, status, addresseeId),
    index('friendships_by_addressee').on(addresseeId, status, requesterId),
    check('friendships_of_two_people', sql`${requesterId} <> ${addresseeId}`),
    check('friendships_dated_when_accepted', sql`(${status} = 'accepted') = (${acceptedAt} is not null)`),
  ],
);

/** A block deletes the pair's friendship, so friends are never blocked. */
export const blocks = pgTable(
  'blocks',
  { blockerId: userReference(), blockedId: userReference(), createdAt: instant().notNull() },
  ({ blockerId, blockedId }) => [
    primaryKey({ columns: [blockerId, blockedId] }),
    index('blocks_by_blocked').on(blockedId),
    check('blocks_of_two_people', sql`${blockerId} <> ${blockedId}`),
  ],
);
