import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Client, Pool } from 'pg';

/** The database itself, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const databaseOn = (client: Pool | Client): Database => drizzle({ client, casing: 'snake_case' });
