import { randomBytes } from 'node:crypto';
import { DAY } from '@rackmates/core/time/spans';
import { and, eq, isNull, lt, notExists } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { users, type User } from '../users/tables';
import { sha256 } from './hashes';
import { sessions } from './tables';

const ONBOARDING_LIFE_MS = 30 * DAY;

export interface Session {
  tokenHash: string;
  email: string;
  /** Null until onboarding is done. */
  user: User | null;
}

const selectSession = prepared('select_session', (db, slot: Slot<{ tokenHash: string }>) =>
  db
    .select({ tokenHash: sessions.tokenHash, email: sessions.email, user: users })
    .from(sessions)
    .leftJoin(users, eq(users.email, sessions.email))
    .where(and(eq(sessions.tokenHash, slot('tokenHash')), isNull(users.suspendedAt))),
);

/** A suspended account's sessions are not found. */
export const findSession = async (db: Database, token: string): Promise<Session | undefined> =>
  (await selectSession(db, { tokenHash: sha256(token) }))[0];

export async function openSession(db: Database, email: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: sha256(token), email, createdAt: now });
  return token;
}

/** Those of the given sessions that a lifter in good standing still holds. */
export async function stillOpen(db: Database, tokenHashes: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .innerJoin(users, eq(users.email, sessions.email))
    .where(and(isAnyOf(sessions.tokenHash, tokenHashes), isNull(users.suspendedAt)));
  return new Set(rows.map((row) => row.tokenHash));
}

/** Someone who never finished onboarding has no account to delete, so their address is dropped for them. */
export async function dropAbandonedSessions(db: Database, now: number): Promise<void> {
  const account = db.select({ id: users.id }).from(users).where(eq(users.email, sessions.email));
  await db.delete(sessions).where(and(lt(sessions.createdAt, now - ONBOARDING_LIFE_MS), notExists(account)));
}
