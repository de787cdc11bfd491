import { configuredDatabaseUrl, prepareDevDatabase } from '@rackmates/dev/server/localDatabase';
import { withConnection } from '@rackmates/server/db/pool';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startDatabaseRelay } from '../support/databaseRelay';
import { createTestDatabase } from '../support/testDatabase';

afterEach(() => vi.unstubAllEnvs());

test('the development database is created when it is missing', async () => {
  const { name, url, drop } = await createTestDatabase('template0');
  await drop();
  onTestFinished(drop);
  vi.stubEnv('DATABASE_URL', url);

  const { rows } = await withConnection(await prepareDevDatabase(), (client) =>
    client.query('select current_database() as name'),
  );

  expect(rows).toEqual([{ name }]);
});

test('a newcomer is told what to do when PostgreSQL refuses them, or is not running', async () => {
  const relay = await startDatabaseRelay(configuredDatabaseUrl());
  vi.stubEnv('DATABASE_URL', relay.url.replace(/\/\/.*@/, '//no_such_role:wrong@'));
  await expect(prepareDevDatabase()).rejects.toThrow(/PostgreSQL refused.*createuser.*DATABASE_URL/s);

  relay.cut();
  await expect(prepareDevDatabase()).rejects.toThrow(/cannot be reached\. Start it.*DATABASE_URL/s);
});
