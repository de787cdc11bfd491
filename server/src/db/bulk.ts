import { getTableColumns, SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Slot } from './prepared';

/** Like `inArray`, but with one parameter however long the list is, so the list can be a prepared query's slot. */
export const isAnyOf = (value: SQLWrapper, list: readonly string[] | SQL): SQL =>
  sql`${value} = any(${list instanceof SQL ? list : sql.param(list)})`;

/** Rows turned on their side: for each field, its value in every row. */
export type ByColumn = Record<string, unknown[]>;

export const byColumn = <Table extends PgTable>(table: Table, rows: Table['$inferSelect'][]): ByColumn =>
  Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([field, column]) => [
      field,
      rows.map((row) => (row[field] === null ? null : column.mapToDriverValue(row[field]))),
    ]),
  );

/**
 * For a prepared `insert(table).select(…)` that takes any number of whole rows, `byColumn`. `values()` needs a
 * parameter for each cell, which is slow for thousands of rows. Not for tables with array columns.
 */
export function manyRows(table: PgTable, slot: Slot<ByColumn>): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([field, column]) => sql`${slot(field)}::${sql.raw(column.getSQLType())}[]`,
  );
  return sql`select * from unnest(${sql.join(columns, sql`, `)})`;
}

/** The `set` of an upsert that replaces the whole row. */
export const incomingRow = (table: PgTable): Record<string, SQL> =>
  Object.fromEntries(
    Object.keys(getTableColumns(table)).map((field) => [field, sql.raw(`excluded."${toSnakeCase(field)}"`)]),
  );
