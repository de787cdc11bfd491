import { normalHandle } from '@rackmates/core/users/contract';
import { eq } from 'drizzle-orm';
import { sessions } from '../auth/tables';
import type { Context } from '../context';
import { createFeatures } from '../features';
import { deleteAccount } from '../users/account';
import { users, type User } from '../users/tables';

async function findUser({ db }: Context, handleInput: string): Promise<User> {
  const handle = normalHandle(handleInput);
  const [user] = await db.select().from(users).where(eq(users.handle, handle));
  if (!user) throw new Error(`Nobody has the handle @${handle}.`);
  return user;
}

/** Revokes the account's sessions, and hides it and its content from other users. */
export async function suspendUser(context: Context, handleInput: string): Promise<string> {
  const { id, email, handle } = await findUser(context, handleInput);
  await context.db.update(users).set({ suspendedAt: context.clock.now() }).where(eq(users.id, id));
  await context.db.delete(sessions).where(eq(sessions.email, email));
  return `@${handle} is suspended.`;
}

export async function reinstateUser(context: Context, handleInput: string): Promise<string> {
  const { id, handle } = await findUser(context, handleInput);
  await context.db.update(users).set({ suspendedAt: null }).where(eq(users.id, id));
  return `@${handle} is reinstated.`;
}

/** For deletion requests from suspended users, who cannot authenticate to call `DELETE /me`. */
export async function deleteUser(context: Context, handleInput: string): Promise<string> {
  const { id, handle, suspendedAt } = await findUser(context, handleInput);
  if (suspendedAt === null) throw new Error(`@${handle} is not suspended. Run suspend before delete.`);
  await deleteAccount(context, createFeatures(context), id);
  return `@${handle} is deleted.`;
}
