import { checkDatabaseServer, onDatabaseServer, urlOfDatabase } from '@rackmates/dev/server/localDatabase';
import { sha256 } from '@rackmates/server/auth/hashes';
import { migrateDatabase, MIGRATIONS_FOLDER } from '@rackmates/server/migrations';
import { readMigrationFiles } from 'drizzle-orm/migrator';

/** The name of a migrated, empty database to clone. Runs with the same migrations share it. */
export async function templateDatabase(): Promise<string> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  const name = `rackmates_template_${sha256(migrations.map(({ hash }) => hash).join()).slice(0, 12)}`;
  await checkDatabaseServer();
  await onDatabaseServer(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const existing = await client.query('select from pg_database where datname = $1', [name]);
    if (existing.rowCount) return;
    // Built under another name, so that an interrupted run leaves no half-made template.
    const draft = `${name}_draft`;
    await client.query(`drop database if exists ${draft}`);
    await client.query(`create database ${draft}`);
    await migrateDatabase(urlOfDatabase(draft));
    await client.query(`alter database ${draft} rename to ${name}`);
  });
  return name;
}

export async function setup() {
  await templateDatabase();
}
