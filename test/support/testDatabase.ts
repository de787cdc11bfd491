import { randomBytes } from 'node:crypto';
import { onDatabaseServer, urlOfDatabase } from '@rackmates/dev/server/localDatabase';
import { templateDatabase } from './templateDatabase';

/** A throw-away database: migrated, unless it is cloned from another template such as `template0`. */
export async function createTestDatabase(template?: string) {
  const name = `rackmates_test_${randomBytes(6).toString('hex')}`;
  const source = template ?? (await templateDatabase());
  await onDatabaseServer((client) => client.query(`create database ${name} template ${source}`));
  return {
    name,
    url: urlOfDatabase(name),
    drop: async () => {
      await onDatabaseServer((client) => client.query(`drop database ${name} with (force)`));
    },
  };
}
