import { authRoutes } from '@rackmates/core/auth/contract';
import { userRoutes } from '@rackmates/core/users/contract';
import { expect, test } from 'vitest';
import { refusalOf } from '../../support/refusalOf';
import { onBothBackends } from './backends';

onBothBackends((backend) => {
  test('a mailed code signs in once, and onboarding opens the account', async () => {
    const [visitor, email] = [backend.clientFor(), 'noor@example.com'];
    await visitor.call(authRoutes.requestCode, { body: { email } });
    const signIn = () => visitor.call(authRoutes.signIn, { body });
    const body = { email, code: backend.codeFor(email) };
    const { token, me } = await signIn();
    expect(me).toBeNull();
    expect(await refusalOf(signIn())).toMatchObject({ status: 400, code: 'wrong_code', field: 'code' });

    const api = backend.clientFor(token);
    expect(await refusalOf(api.call(userRoutes.me))).toMatchObject({ status: 403, code: 'not_onboarded' });
    const profile = {
      handle: '@Noor',
      displayName: 'Noor',
      unit: 'lb',
      timeZone: 'UTC',
      bodyWeightKg: null,
    } as const;
    await api.call(userRoutes.onboard, { body: profile });
    const account = userRoutes.me.reply.strict().parse(await api.call(userRoutes.me));
    expect(account).toMatchObject({ email, handle: 'noor', unit: 'lb', xp: 0, level: 1, isPremium: false });
  });

  test('a handle belongs to one lifter', async () => {
    const [{ me }, { api }] = [await backend.signUp(), await backend.signUp()];
    expect(await api.call(userRoutes.checkHandle, { params: me })).toEqual({ available: false });
    const taking = api.call(userRoutes.update, { body: { handle: me.handle } });
    expect(await refusalOf(taking)).toMatchObject({ status: 409, code: 'handle_taken', field: 'handle' });
    expect(await api.call(userRoutes.update, { body: { handle: 'theo' } })).toMatchObject({ handle: 'theo' });
  });

  test.for([authRoutes.signOut, userRoutes.remove])(
    'the token is refused after $method $url',
    async (ending) => {
      const { api } = await backend.signUp();
      await api.call(ending);
      expect(await refusalOf(api.call(userRoutes.me))).toMatchObject({ status: 401 });
    },
  );
});
