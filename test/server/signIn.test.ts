import { randomUUID } from 'node:crypto';
import { authRoutes } from '@rackmates/core/auth/contract';
import { DAY, MINUTE } from '@rackmates/core/time/spans';
import { userRoutes } from '@rackmates/core/users/contract';
import type { DevServer } from '@rackmates/dev/server/devServer';
import { signUp } from '@rackmates/dev/server/signUp';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import { SIGN_IN_LIMITS } from '@rackmates/server/auth/attempts';
import { sha256 } from '@rackmates/server/auth/hashes';
import { sessions, signInAttempts, signInCodes } from '@rackmates/server/auth/tables';
import { users } from '@rackmates/server/users/tables';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let behindProxy: DevServer;
let email: string;
const newAddress = () => `${randomUUID()}@example.com`;

beforeAll(async () => {
  server = await startTestServer();
  behindProxy = await server.startPeer({ TRUSTED_PROXIES: ['127.0.0.1'] });
});
beforeEach(async () => {
  email = newAddress();
  behindProxy.clock.set(server.clock.now());
  await server.context.db.delete(signInAttempts);
});
afterAll(() => server.close());

const visitor = (on: DevServer = server) => createApiClient({ baseUrl: on.url });
const signIn = (code: string) => visitor().call(authRoutes.signIn, { body: { email, code } });
const otherThan = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const times = <Result>(count: number, make: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

async function askCode(on: DevServer = server) {
  await visitor(on).call(authRoutes.requestCode, { body: { email } });
  return on.inbox.codeFor(email);
}

const askAs = (on: DevServer, forwardedFor: string, address = newAddress()) =>
  visitor(on).http.post(
    authRoutes.requestCode.url,
    { email: address },
    { headers: { 'X-Forwarded-For': forwardedFor } },
  );

test('a code works once, even when it is sent several times at once', async () => {
  const code = await askCode();

  const outcomes = await Promise.allSettled([signIn(code), signIn(code), signIn(code)]);

  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toMatchObject([{ value: { me: null } }]);
});

test('a code works for 10 minutes', async () => {
  const timely = await askCode();
  server.clock.advance(9 * MINUTE);
  await signIn(timely);

  const late = await askCode();
  server.clock.advance(10 * MINUTE);
  expect(await refusalOf(signIn(late))).toMatchObject({ status: 400, code: 'wrong_code', field: 'code' });
});

test('a code survives 4 wrong tries, and is dead after 5', async () => {
  const first = await askCode();
  await times(4, () => refusalOf(signIn(otherThan(first))));
  await signIn(first);

  const second = await askCode();
  await times(5, () => refusalOf(signIn(otherThan(second))));
  expect(await refusalOf(signIn(second))).toMatchObject({ code: 'wrong_code' });
});

test('a code works only for the address that it was sent to', async () => {
  const code = await askCode();
  email = newAddress();

  expect(await refusalOf(signIn(code))).toMatchObject({ code: 'wrong_code' });
});

test('neither codes nor tokens can be read from the database', async () => {
  const { db } = server.context;
  const code = await askCode();
  const [stored] = await db.select().from(signInCodes).where(eq(signInCodes.email, email));
  const { token } = await signIn(code);

  expect([code, sha256(code)]).not.toContain(stored.codeHash);
  expect(JSON.stringify(await db.select().from(sessions))).not.toContain(token);
});

test('replies do not reveal whether an account exists', async () => {
  const replies = [];
  for (email of [(await signUp(server)).me.email, newAddress()]) {
    const { status, data } = await askAs(server, '', email);
    replies.push([status, data, await refusalOf(signIn(otherThan(server.inbox.codeFor(email))))]);
  }

  expect(replies[0]).toEqual(replies[1]);
});

test('an address finds its account in any letter case, and the dev inbox shows its mail', async () => {
  const { me } = await signUp(server, { email });
  const typed = ` ${email.toUpperCase()} `;
  await askAs(server, '', typed);
  const code = server.inbox.codeFor(email);

  const mail = await visitor().http.get('/dev/inbox', { params: { to: email } });
  expect(mail.data).toEqual({ subject: expect.stringContaining(code), text: expect.stringContaining(code) });
  expect(await visitor().call(authRoutes.signIn, { body: { email: typed, code } })).toMatchObject({ me });
});

test('codes are limited per address across processes, until the window has passed', async () => {
  const { max, windowMs } = SIGN_IN_LIMITS.codesPerAddress;
  await times(max, (index) => askCode(index % 2 ? server : behindProxy));

  expect(await refusalOf(askCode())).toMatchObject({
    status: 429,
    message: 'Too many tries. Try again in 15 minutes.',
  });
  server.clock.advance(windowMs);
  expect(await signIn(await askCode())).toHaveProperty('token');
});

test('codes are limited per client, and a forged forwarding header does not help', async () => {
  await times(SIGN_IN_LIMITS.codesPerClient.max, (index) => askAs(server, `192.0.2.${index}`));

  expect(await refusalOf(askAs(server, '192.0.2.200'))).toMatchObject({ status: 429 });
});

test('behind a trusted proxy, the client is the address that the proxy added', async () => {
  await times(SIGN_IN_LIMITS.codesPerClient.max, (index) =>
    askAs(behindProxy, `192.0.2.${index}, 198.51.100.1`),
  );

  expect(await refusalOf(askAs(behindProxy, '198.51.100.1'))).toMatchObject({ status: 429 });
  expect((await askAs(behindProxy, '198.51.100.2')).status).toBe(204);
});

test('signing out ends that session alone', async () => {
  const [phone, tablet] = [await signUp(server, { email }), await signUp(server, { email })];

  await phone.api.call(authRoutes.signOut);

  expect(await refusalOf(phone.api.call(userRoutes.me))).toMatchObject({ status: 401 });
  expect(await tablet.api.call(userRoutes.me)).toEqual(phone.me);
});

test('a suspended lifter is signed out, and told why on signing in', async () => {
  const { api } = await signUp(server, { email });
  await server.context.db
    .update(users)
    .set({ suspendedAt: server.clock.now() })
    .where(eq(users.email, email));

  expect(await refusalOf(api.call(userRoutes.me))).toMatchObject({ status: 401 });
  expect(await refusalOf(signIn(await askCode()))).toMatchObject({ status: 403, code: 'suspended' });
});

test('the address of someone who never finished onboarding is dropped, and lifters stay signed in', async () => {
  const lifter = await signUp(server);
  await signIn(await askCode());
  await askCode();

  server.clock.advance(31 * DAY);
  await server.runJobs();

  const { db } = server.context;
  expect([await db.$count(sessions, eq(sessions.email, email)), await db.$count(signInCodes)]).toEqual([
    0, 0,
  ]);
  expect(await lifter.api.call(userRoutes.me)).toEqual(lifter.me);
});
