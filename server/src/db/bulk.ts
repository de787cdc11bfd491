import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/** Like `inArray`, but with one parameter however long the list is. */
export const isAnyOf = (value: SQLWrapper, list: readonly string[]): SQL =>
  sql`${value} = any(${sql.param(list)})`;

/**
 * Whole rows for `insert(table).select(…)`, with one parameter for each column. `values()` takes one for each
 * cell, which is slow for thousands of rows and fails past 65,535. Not for tables with array columns.
 */
export function manyRows<Table extends PgTable>(table: Table, rows: Table['$inferSelect'][]): SQL {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => {
    const cells = rows.map((row) => (row[field] === null ? null : column.mapToDriverValue(row[field])));
    return sql`${sql.param(cells)}::${sql.raw(column.getSQLType())}[]`;
  });
  return sql`select * from unnest(${sql.join(columns, sql`, `)})`;
}

/** The `set` of an upsert that replaces the whole row. */
export const incomingRow = (table: PgTable): Record<string, SQL> =>
  Object.fromEntries(
    Object.keys(getTableColumns(table)).map((field) => [field, sql.raw(`excluded."${toSnakeCase(field)}"`)]),
  );
