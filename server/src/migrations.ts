import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withConnection } from './db/pool';

// The same path from src/ and from the bundle in dist/.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));

/** Processes that start together take turns, and the later ones find nothing left to do. */
export const migrateDatabase = (databaseUrl: string): Promise<void> =>
  withConnection(databaseUrl, async (client) => {
    await client.query(`select pg_advisory_lock(hashtext('rackmates migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  });
