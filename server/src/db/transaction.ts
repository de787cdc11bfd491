import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import type { PoolClient } from 'pg';
import { databaseOn, type Database, type PooledDatabase } from './database';

export interface Transaction {
  tx: Database;
  /** For what cannot be rolled back, such as events and files. A failure there is logged and undoes nothing. */
  afterCommit: (effect: () => unknown) => void;
}

const byConnection = new WeakMap<PoolClient, Database>();

/** Unlike `db.transaction`, this keeps one Drizzle session for each connection, and so its prepared queries. */
async function transact<Result>(
  db: PooledDatabase,
  work: (tx: Database) => Promise<Result>,
  config?: PgTransactionConfig,
) {
  const connection = await db.$client.connect();
  try {
    const onConnection = byConnection.get(connection) ?? databaseOn(connection);
    byConnection.set(connection, onConnection);
    return await onConnection.transaction(work, config);
  } finally {
    connection.release();
  }
}

export async function inTransaction<Result>(
  { db, log }: { db: PooledDatabase; log: FastifyBaseLogger },
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const effects: (() => unknown)[] = [];
  const result = await transact(db, (tx) => work({ tx, afterCommit: (effect) => effects.push(effect) }));
  for (const effect of effects) {
    try {
      await effect();
    } catch (error) {
      log.error({ err: error }, 'a step after a commit failed');
    }
  }
  return result;
}

/** Several reads that all see the database as it was at the first. */
export const inSnapshot = <Result>(
  db: PooledDatabase,
  read: (tx: Database) => Promise<Result>,
): Promise<Result> => transact(db, read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
