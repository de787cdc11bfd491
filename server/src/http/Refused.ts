import type { Refusal } from '@rackmates/core/api/contract';
import { MINUTE, SECOND } from '@rackmates/core/time/spans';

/** Thrown by a route or socket handler to answer with a refusal. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
  ) {
    super(refusal.message);
  }
}

/** Also the answer for what the caller may not see, so that its existence is not given away. */
export const notFound = (message = 'That isn’t here any more.') =>
  new Refused(404, { code: 'not_found', message });

export const signedOut = () =>
  new Refused(401, { code: 'signed_out', message: 'Sign in again to carry on.' });

export function tooManyRequests(waitMs: number): Refused {
  const minutes = Math.ceil(waitMs / MINUTE);
  const wait =
    minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refused(429, {
    code: 'too_many_requests',
    message: `Too many tries. Try again in ${wait}.`,
    retryAfterSeconds: Math.ceil(waitMs / SECOND),
  });
}
