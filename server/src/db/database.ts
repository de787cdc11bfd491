import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Client, Pool, PoolClient } from 'pg';

/** The database itself, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = Database & { $client: Pool };

export const databaseOn = <Link extends Pool | PoolClient | Client>(client: Link) =>
  drizzle({ client, casing: 'snake_case' });
