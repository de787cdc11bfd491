import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { bigint, customType, numeric } from 'drizzle-orm/pg-core';

/** A `timestamptz` that code reads and writes as epoch milliseconds. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (ms) => new Date(ms).toISOString(),
  fromDriver: (text) => Date.parse(text),
});

export const kilograms = () => numeric({ precision: 18, scale: 6, mode: 'number' });

/** Where a row's last change stands in its owner's sequence of changes. Devices pull by it. */
export const stamp = () => bigint({ mode: 'number' }).notNull().default(0);

/** For check constraints, which cannot take parameters. */
export const inRange = (value: SQLWrapper, min: number, max: number): SQL =>
  sql`${value} between ${sql.raw(String(min))} and ${sql.raw(String(max))}`;

export const lengthInRange = (text: SQLWrapper, min: number, max: number): SQL =>
  inRange(sql`char_length(${text})`, min, max);
