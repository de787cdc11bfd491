import type { FastifyBaseLogger } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseAway } from '../db/errors';
import { Refused } from './Refused';

const UNREADABLE = 'Rackmates could not read that request. Update the app, then try again.';

export const invalid = (message = UNREADABLE, field?: string) =>
  new Refused(400, { code: 'invalid', message, field: field || undefined });

/** Fastify and its plugins mark the caller's faults with a status. */
function callerFault(error: unknown): Refused | undefined {
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    return invalid(issue?.message, issue?.instancePath.split('/')[1]);
  }
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new Refused(413, { code: 'too_large', message: 'That is too large to send.' });
  return status >= 400 && status < 500 ? new Refused(status, invalid().refusal) : undefined;
}

/** What the caller is told about a failure. Faults of the server's own are logged, and not described. */
export function toRefused(error: unknown, log: FastifyBaseLogger): Refused {
  const refused = error instanceof Refused ? error : callerFault(error);
  if (refused) return refused;
  if (isDatabaseAway(error)) {
    log.warn({ err: error }, 'the database is away');
    return new Refused(503, {
      code: 'unavailable',
      message: 'Rackmates is briefly unavailable. Try again in a moment.',
      retryAfterSeconds: 2,
    });
  }
  log.error({ err: error }, 'a request failed');
  return new Refused(500, { code: 'unexpected', message: 'Something went wrong. Try again in a moment.' });
}
