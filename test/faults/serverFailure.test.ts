import { syncRoutes } from '@rackmates/core/sync/contract';
import { withConnection } from '@rackmates/server/db/pool';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { connectSocket } from '../support/connectSocket';
import { startDatabaseRelay } from '../support/databaseRelay';
import { deploy, type Deployment } from '../support/deployment';
import { refusalOf } from '../support/refusalOf';
import type { ServerProcess } from '../support/serverProcess';
import { asItem, pullPage, pushChanges, wholeWorkout } from '../support/training';

const PATIENCE = { timeout: 20_000 };
const OF_THE_SERVER = `from pg_stat_activity where datname = current_database() and application_name = 'rackmates'`;

let deployment: Deployment;
beforeAll(async () => {
  deployment = await deploy();
});
afterAll(() => deployment.close());

const query = (text: string) =>
  withConnection(deployment.settings.DATABASE_URL, (client) => client.query(text));
const health = async (server: ServerProcess) => (await fetch(`${server.url}/health`)).status;
const withRecord = () => aWorkout({ sets: [{ isPr: true }, {}] });

async function start(overrides?: Record<string, string>) {
  const server = await deployment.start(overrides);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** One workout is acknowledged. The fault strikes when a second has its record and row written, but no sets. */
async function interruptSync(server: ServerProcess, fault: () => unknown) {
  const { api } = await deployment.signUp(server);
  const [acknowledged, interrupted] = [withRecord(), withRecord()];
  await pushChanges(api, wholeWorkout(acknowledged));
  const items = [asItem(wholeWorkout(interrupted))];
  const send = () => api.call(syncRoutes.push, { body: { items } });

  const { reply } = await withConnection(deployment.settings.DATABASE_URL, async (blocker) => {
    await blocker.query('begin; lock table set_entries in exclusive mode');
    const sent = send().catch((error) => refusalOf(Promise.reject(error)));
    const waiting = async () =>
      (await query(`select ${OF_THE_SERVER} and wait_event_type = 'Lock'`)).rowCount;
    await expect.poll(waiting, PATIENCE).toBe(1);
    await fault();
    return { reply: sent };
  });

  async function expectHeld(...held: (typeof acknowledged)[]) {
    const { workouts, entries, me } = await pullPage(api);
    expect(new Set(workouts)).toEqual(new Set(held.map((workout) => ({ ...workout, provisional: false }))));
    expect([entries.length, me.xp]).toEqual([held.length, 77 * held.length]);
  }

  return {
    reply: await reply,
    expectBothHeld: () => expectHeld(acknowledged, interrupted),
    async expectNothingLostOnRetry() {
      await expectHeld(acknowledged);
      await send();
      await send();
      await expectHeld(acknowledged, interrupted);
    },
  };
}

test('a server that is killed in mid-sync keeps no half workout, and the retry loses nothing', async () => {
  const server = await start();

  const sync = await interruptSync(server, () => server.stop('SIGKILL'));

  expect(sync.reply).toMatchObject({ code: 'unreachable' });
  await start({ PORT: server.port });
  await sync.expectNothingLostOnRetry();
});

test('a server that is asked to stop in mid-sync finishes that sync, and exits cleanly', async () => {
  const server = await start();
  const socket = await connectSocket(server, (await deployment.signUp(server)).token);
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));
  let exited;

  const sync = await interruptSync(server, () => {
    exited = server.stop('SIGTERM');
    return closed;
  });

  expect(sync.reply).toMatchObject({ verdicts: [{ refusal: null }] });
  expect(await exited).toBe(0);
  // After this reason, unlike after a kick, the app's socket reconnects by itself.
  expect(await closed).toBe('transport close');
  await start({ PORT: server.port });
  await sync.expectBothHeld();
});

test('while PostgreSQL is away the server answers 503, and afterwards nothing is lost', async () => {
  const relay = await startDatabaseRelay(deployment.settings.DATABASE_URL);
  onTestFinished(relay.cut);
  const server = await start({ DATABASE_URL: relay.url });
  const bystander = await deployment.signUp(server);
  const socket = await connectSocket(server, bystander.token);

  const sync = await interruptSync(server, relay.cut);

  expect(sync.reply).toMatchObject({ status: 503, retryAfterSeconds: 2 });
  expect(await refusalOf(pullPage(bystander.api))).toMatchObject({ status: 503 });
  await expect(connectSocket(server, bystander.token)).rejects.toMatchObject({ data: { status: 503 } });
  expect(await health(server)).toBe(503);

  await relay.mend();
  expect(await health(server)).toBe(200);
  await sync.expectNothingLostOnRetry();
  expect(socket.connected).toBe(true);
});

test('connections that are cut again and again use up no pool, and events flow again', async () => {
  const server = await start({ DATABASE_POOL_SIZE: '2' });
  const cutConnections = () => query(`select pg_terminate_backend(pid) ${OF_THE_SERVER}`);
  const listeners = async () => (await query(`select ${OF_THE_SERVER} and query like 'LISTEN%'`)).rowCount;

  const sync = await interruptSync(server, cutConnections);
  expect(sync.reply).toMatchObject({ status: 503 });
  await expect.poll(listeners, PATIENCE).toBe(1);
  for (let round = 0; round < 4; round += 1) {
    const [, ...statuses] = await Promise.all([
      cutConnections(),
      ...Array.from({ length: 20 }, () => health(server)),
    ]);
    expect(statuses.filter((status) => status !== 200 && status !== 503)).toEqual([]);
  }

  await expect.poll(listeners, PATIENCE).toBe(1);
  await sync.expectNothingLostOnRetry();
});
