import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** Drizzle's wrapper quotes the query's parameters, so it must never reach a log or a reply. */
export const withoutQuery = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

function fromPostgres(error: unknown): DatabaseError | undefined {
  const cause = withoutQuery(error);
  return cause instanceof DatabaseError ? cause : undefined;
}

export const violates = (error: unknown, constraint: string): boolean =>
  fromPostgres(error)?.constraint === constraint;

/** PostgreSQL refused the values themselves, so sending them again cannot help. */
export const isBadData = (error: unknown): boolean => /^2[23]/.test(fromPostgres(error)?.code ?? '');

// Connection faults, deadlocks, exhausted resources and shutdowns.
const PASSING_STATES = /^(08|40|53|57)/;
// The driver gives these no code.
const LOST_CONNECTION = /^Connection terminated|not queryable|when trying to connect/;
const NETWORK_CALLS = new Set<unknown>(['connect', 'getaddrinfo', 'read', 'write']);
// File errors also carry the `read` or `write` syscall.
const DISK_ERROR_CODES = new Set<unknown>(['ENOSPC', 'EDQUOT', 'EIO']);

/** The same request should succeed once PostgreSQL is back. */
export function isDatabaseAway(error: unknown): boolean {
  const cause = withoutQuery(error);
  if (cause instanceof DatabaseError) return PASSING_STATES.test(cause.code ?? '');
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseAway);
  if (!(cause instanceof Error)) return false;
  if ('code' in cause && DISK_ERROR_CODES.has(cause.code)) return false;
  return LOST_CONNECTION.test(cause.message) || ('syscall' in cause && NETWORK_CALLS.has(cause.syscall));
}
