import type { RouteRequest } from '@rackmates/core/api/contract';
import type { userRoutes } from '@rackmates/core/users/contract';
import { eq } from 'drizzle-orm';
import { sha256 } from '../auth/hashes';
import type { Database } from '../db/database';
import { violates } from '../db/errors';
import { prepared, type Slot } from '../db/prepared';
import { Refused, signedOut } from '../http/Refused';
import { users, type User } from './tables';

type NewProfile = RouteRequest<typeof userRoutes.onboard>['body'];
type ProfileChanges = RouteRequest<typeof userRoutes.update>['body'];

const handleTaken = () =>
  new Refused(409, { code: 'handle_taken', field: 'handle', message: 'That handle is taken' });

export async function createUser(
  db: Database,
  email: string,
  profile: NewProfile,
  now: number,
): Promise<User> {
  await db
    .insert(users)
    .values({ ...profile, email, emailHash: sha256(email), createdAt: now })
    .onConflictDoNothing();
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user) throw handleTaken();
  return user;
}

export async function changeProfile(db: Database, user: User, changes: ProfileChanges): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
  try {
    const [changed] = await db.update(users).set(changes).where(eq(users.id, user.id)).returning();
    if (!changed) throw signedOut();
    return changed;
  } catch (error) {
    throw violates(error, 'users_handle_unique') ? handleTaken() : error;
  }
}

const selectLocked = prepared('lock_user', (db, slot: Slot<{ userId: string }>) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, slot('userId')))
    .for('no key update'),
);

/** Makes one account's writes take turns. It does not hold up other people's rows that refer to the user. */
export async function lockUser(tx: Database, userId: string): Promise<User> {
  const [user] = await selectLocked(tx, { userId });
  if (!user) throw signedOut();
  return user;
}
