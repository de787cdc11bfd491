import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from './database';

/** Stands in a query for one of its inputs. Name the column when the value needs converting, as an instant does. */
export type Slot<Input> = (name: keyof Input & string, column?: Column) => SQL;

interface Statement<Result> {
  execute: (input: Record<string, unknown>) => Promise<Result>;
}

const slot = (name: string, column?: Column) => sql`${sql.param(sql.placeholder(name), column)}`;

/**
 * A query that is built and parsed once for each connection. Building costs several times what running does,
 * so whatever runs for every request or every set is declared this way. `name` must be unique.
 */
export function prepared<Input extends object, Result>(
  name: string,
  build: (db: Database, slot: Slot<Input>) => { prepare: (name: string) => Statement<Result> },
): (db: Database, input: Input) => Promise<Result> {
  const bySession = new WeakMap<object, Statement<Result>>();
  return (db, input) => {
    const statement = bySession.get(db._.session) ?? build(db, slot).prepare(name);
    bySession.set(db._.session, statement);
    return statement.execute(input as Record<string, unknown>);
  };
}
