import { rankBy } from '@rackmates/core/board/ranks';
import type { Standing } from '@rackmates/core/rivalries/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { lifterColumns, toLifter } from '../users/lifter';
import { users } from '../users/tables';
import { rivalryMembers } from './tables';

export const membership = (rivalryId: string | SQL, userId: string | SQL) =>
  and(eq(rivalryMembers.rivalryId, rivalryId), eq(rivalryMembers.userId, userId));

const selectMembers = prepared('rivalry_members', (db, slot: Slot<{ rivalryIds: string[] }>) =>
  db
    .select({ member: rivalryMembers, user: lifterColumns })
    .from(rivalryMembers)
    .leftJoin(users, eq(users.id, rivalryMembers.userId))
    .where(isAnyOf(rivalryMembers.rivalryId, slot('rivalryIds')))
    .orderBy(users.displayName, rivalryMembers.id),
);

export async function readMembers(db: Database, ...rivalryIds: string[]) {
  const rows = await selectMembers(db, { rivalryIds });
  return rows.map(({ member, user }) => ({ ...member, lifter: user && toLifter(user) }));
}
export type Member = Awaited<ReturnType<typeof readMembers>>[number];

export const userIdsOf = (members: Member[], ...statuses: Member['status'][]): string[] =>
  members.flatMap(({ userId, status }) => (userId && statuses.includes(status) ? userId : []));

/** A declared result keeps everyone who was in it, whoever has left since. */
export const rankMembers = (members: Member[]) =>
  rankBy(
    members.filter(({ status, finalRank }) => status === 'joined' || finalRank !== null),
    ({ score }) => score,
  );

export const standingsOf = (members: Member[]): Standing[] =>
  rankMembers(members).map(({ lifter, score, rank }) => ({ lifter, score, rank }));
