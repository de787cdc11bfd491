import { randomInt, randomUUID } from 'node:crypto';
import { authRoutes, CODE_LENGTH } from '@rackmates/core/auth/contract';
import { userRoutes } from '@rackmates/core/users/contract';
import { refuse, type Serve } from './router';
import { createAccount, meOf, type World } from './world';

export function serveAccounts(serve: Serve, world: World) {
  const { accounts, codes, sessions } = world;

  const isFree = (handle: string | undefined, email: string) =>
    [...accounts.values()].every(({ profile }) => profile.handle !== handle || profile.email === email);

  function claim(handle: string | undefined, email: string) {
    if (!isFree(handle, email)) throw refuse(409, 'handle_taken', 'That handle is taken', 'handle');
  }

  serve(authRoutes.requestCode, ({ body }) => {
    codes.set(body.email, String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0'));
  });

  serve(authRoutes.signIn, ({ body: { email, code } }) => {
    if (codes.get(email) !== code)
      throw refuse(400, 'wrong_code', 'That code is wrong or has expired.', 'code');
    codes.delete(email);
    const token = randomUUID();
    sessions.set(token, email);
    const account = accounts.get(email);
    return { token, me: account ? meOf(account, world) : null };
  });

  serve(authRoutes.signOut, ({ token }) => void sessions.delete(token));

  serve(userRoutes.checkHandle, ({ params, email }) => ({ available: isFree(params.handle, email) }));

  serve(userRoutes.onboard, ({ body, email }) => {
    const existing = accounts.get(email);
    if (existing) return meOf(existing, world);
    claim(body.handle, email);
    const fresh = { id: randomUUID(), findableByContacts: true, premiumUntil: null, createdAt: world.now() };
    const account = createAccount({ ...body, ...fresh, email });
    accounts.set(email, account);
    return meOf(account, world);
  });

  serve(userRoutes.me, ({ account }) => meOf(account, world));

  serve(userRoutes.update, ({ account, body, email }) => {
    claim(body.handle, email);
    Object.assign(account.profile, body);
    return meOf(account, world);
  });

  serve(userRoutes.remove, ({ email }) => {
    accounts.delete(email);
    for (const [token, owner] of sessions) if (owner === email) sessions.delete(token);
  });
}
