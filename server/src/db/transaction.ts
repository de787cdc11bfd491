import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database';

export interface Transaction {
  tx: Database;
  /** For what cannot be rolled back, such as events and files. A failure there is logged and undoes nothing. */
  afterCommit: (effect: () => unknown) => void;
}

export async function inTransaction<Result>(
  { db, log }: { db: Database; log: FastifyBaseLogger },
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const effects: (() => unknown)[] = [];
  const result = await db.transaction((tx) => work({ tx, afterCommit: (effect) => effects.push(effect) }));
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
export const inSnapshot = <Result>(db: Database, read: (tx: Database) => Promise<Result>): Promise<Result> =>
  db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
