import { authRoutes } from '@rackmates/core/auth/contract';
import { userRoutes } from '@rackmates/core/users/contract';
import type { DevServer } from '@rackmates/dev/server/devServer';
import { signUp } from '@rackmates/dev/server/signUp';
import { users } from '@rackmates/server/users/tables';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connectSocket } from '../support/connectSocket';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let peer: DevServer;
beforeAll(async () => {
  server = await startTestServer();
  peer = await server.startPeer();
});
afterAll(() => server.close());

async function listen(on: DevServer, token: string) {
  const socket = await connectSocket(on, token);
  const heard: string[] = [];
  socket.on('crew:changed', ({ userId }) => heard.push(userId));
  return heard;
}

test('a handshake without a valid token is refused', async () => {
  await expect(connectSocket(server, 'made-up')).rejects.toMatchObject({ data: { status: 401 } });
});

test('an event reaches its lifter on every process, in order, and nobody else', async () => {
  const [ada, bo] = [await signUp(server), await signUp(server)];
  const [here, there, other] = [
    await listen(server, ada.token),
    await listen(peer, ada.token),
    await listen(peer, bo.token),
  ];

  server.context.realtime.emit([], 'crew:changed', { userId: 'nobody' });
  server.context.realtime.emit([ada.me.id], 'crew:changed', { userId: 'ada' });
  server.context.realtime.emit([ada.me.id, bo.me.id], 'crew:changed', { userId: 'both' });

  await expect.poll(() => [here, there, other]).toEqual([['ada', 'both'], ['ada', 'both'], ['both']]);
});

test('an event too large for NOTIFY arrives once on every process', async () => {
  const ada = await signUp(server);
  const [here, there] = [await listen(server, ada.token), await listen(peer, ada.token)];
  const large = 'x'.repeat(9000);

  server.context.realtime.emit([ada.me.id], 'crew:changed', { userId: large });
  await expect.poll(() => there.length).toBe(1);
  server.context.realtime.emit([ada.me.id], 'crew:changed', { userId: 'last' });

  await expect.poll(() => [here.at(-1), there.at(-1)]).toEqual(['last', 'last']);
  expect([here.length, there.length]).toEqual([2, 2]);
});

test('signing out closes that session’s sockets on every process, and no others', async () => {
  const phone = await signUp(server);
  const tablet = await signUp(server, { email: phone.me.email });
  const [onPhone, onTablet] = [
    await connectSocket(peer, phone.token),
    await connectSocket(peer, tablet.token),
  ];

  await phone.api.call(authRoutes.signOut);

  await expect.poll(() => onPhone.connected).toBe(false);
  expect(onTablet.connected).toBe(true);
});

test('deleting the account closes all of its sockets', async () => {
  const phone = await signUp(server);
  const tablet = await signUp(server, { email: phone.me.email });
  const sockets = [await connectSocket(server, phone.token), await connectSocket(peer, tablet.token)];

  await phone.api.call(userRoutes.remove);

  await expect.poll(() => sockets.map((socket) => socket.connected)).toEqual([false, false]);
});

test('a suspended lifter’s socket is closed, and cannot be opened again', async () => {
  const [ada, bo] = [await signUp(server), await signUp(server)];
  const [suspended, other] = [await connectSocket(server, ada.token), await connectSocket(server, bo.token)];

  await server.context.db
    .update(users)
    .set({ suspendedAt: server.clock.now() })
    .where(eq(users.id, ada.me.id));
  await server.runJobs();

  await expect.poll(() => suspended.connected).toBe(false);
  expect(other.connected).toBe(true);
  await expect(connectSocket(server, ada.token)).rejects.toMatchObject({ data: { status: 401 } });
});
