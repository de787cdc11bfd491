import { applyEdit, type Edit } from '@rackmates/core/sync/edit';
import type { Preferences } from '@rackmates/core/users/preferences';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { preferencesOf } from './lifter';
import { lockUser } from './profiles';
import { users } from './tables';

export async function savePreferences(tx: Database, userId: string, edit: Edit<Preferences>): Promise<void> {
  const { unit, ...preferences } = applyEdit(preferencesOf(await lockUser(tx, userId)), edit);
  await tx.update(users).set({ unit, preferences }).where(eq(users.id, userId));
}
