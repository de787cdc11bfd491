import { authRoutes } from '@rackmates/core/auth/contract';
import { userRoutes } from '@rackmates/core/users/contract';
import { signUp } from '@rackmates/dev/server/signUp';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';
import { pullPage, pushChanges, wholeWorkout } from '../support/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a new account can only onboard, and onboarding twice makes one profile', async () => {
  const email = 'ada@example.com';
  const visitor = createApiClient({ baseUrl: server.url });
  await visitor.call(authRoutes.requestCode, { body: { email } });
  const { token } = await visitor.call(authRoutes.signIn, {
    body: { email, code: server.inbox.codeFor(email) },
  });
  const api = createApiClient({ baseUrl: server.url, token });
  expect(await refusalOf(pullPage(api))).toMatchObject({ status: 403, code: 'not_onboarded' });

  const body = {
    displayName: ' Ada ',
    handle: '@Ada_L',
    unit: 'lb',
    bodyWeightKg: 61.23497,
    timeZone: 'Asia/Kolkata',
  } as const;
  const [me, repeat] = await Promise.all([
    api.call(userRoutes.onboard, { body }),
    api.call(userRoutes.onboard, { body }),
  ]);

  expect(me).toMatchObject({
    ...body,
    displayName: 'Ada',
    handle: 'ada_l',
    xp: 0,
    level: 1,
    tier: 'beginner',
    isPremium: false,
  });
  expect(repeat).toEqual(me);
  expect((await pullPage(api)).preferences.unit).toBe('lb');
});

test('a handle belongs to one lifter', async () => {
  const [holder, other] = [await signUp(server, { handle: 'taken' }), await signUp(server)];
  const params = { handle: 'TAKEN' };
  const refusal = { status: 409, code: 'handle_taken', field: 'handle' };

  expect(await holder.api.call(userRoutes.checkHandle, { params })).toEqual({ available: true });
  expect(await other.api.call(userRoutes.checkHandle, { params })).toEqual({ available: false });
  expect(await refusalOf(other.api.call(userRoutes.update, { body: params }))).toMatchObject(refusal);
  expect(await refusalOf(signUp(server, { handle: 'taken', email: 'late@example.com' }))).toMatchObject(
    refusal,
  );
});

test('a profile changes only in the fields that are sent, and a bad one is named', async () => {
  const { api, me } = await signUp(server);
  const update = (body: object) => api.call(userRoutes.update, { body });

  expect(await update({ xp: 9000, premiumUntil: 9e12 })).toEqual(me);
  expect(await update({ displayName: 'Bo' })).toEqual({ ...me, displayName: 'Bo' });
  expect(await refusalOf(update({ handle: 'no' }))).toEqual({
    status: 400,
    code: 'invalid',
    field: 'handle',
    message: 'Use at least 3 characters',
  });
});

test('a request that cannot be read is refused in the usual shape', async () => {
  const { api, token } = await signUp(server);
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };

  const broken = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body: '{"handle":' });

  expect([broken.status, await broken.json()]).toMatchObject([400, { code: 'invalid' }]);
  expect(await refusalOf(api.http.get('/handles/%E0'))).toMatchObject({ status: 400, code: 'invalid' });
  expect(await refusalOf(api.http.get('/nowhere'))).toMatchObject({ status: 404, code: 'not_found' });
});

test('requests are limited for each lifter, not for the address that a gym shares', async () => {
  const strict = await server.startPeer({ REQUESTS_PER_MINUTE: 5 });
  const [eager, other] = [await signUp(strict), await signUp(strict)];
  for (let call = 0; call < 4; call += 1) await eager.api.call(userRoutes.me);

  expect(await refusalOf(pullPage(eager.api))).toMatchObject({
    status: 429,
    retryAfterSeconds: expect.any(Number),
  });
  expect(await other.api.call(userRoutes.me)).toEqual(other.me);
});

test('the export holds the account’s own training, and nobody else’s', async () => {
  const [{ api, me }, other] = [await signUp(server), await signUp(server)];
  const workout = aWorkout({ sets: [{ isPr: true }] });
  await pushChanges(api, wholeWorkout(workout));
  await pushChanges(other.api, wholeWorkout(aWorkout({ sets: [{ isPr: true }] })));

  expect(await api.call(userRoutes.export)).toMatchObject({
    profile: { email: me.email, xp: 76 },
    preferences: { restSeconds: 90 },
    workouts: [workout],
    records: [{ workoutId: workout.id, weightKg: 60 }],
  });
});

test('deleting the account ends every session, and its address and handle can start afresh', async () => {
  const phone = await signUp(server);
  const { email, handle, id } = phone.me;
  const tablet = await signUp(server, { email });
  await pushChanges(phone.api, wholeWorkout(aWorkout({ sets: [{ isPr: true }] })));

  await phone.api.call(userRoutes.remove);
  const afresh = await signUp(server, { email, handle });

  expect(await refusalOf(tablet.api.call(userRoutes.me))).toMatchObject({ status: 401 });
  expect(afresh.me.id).not.toBe(id);
  expect(await pullPage(afresh.api)).toMatchObject({ me: { xp: 0 }, workouts: [], entries: [] });
});
