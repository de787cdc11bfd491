import type { Refusal } from '@rackmates/core/api/contract';
import { isAxiosError } from 'axios';
import { StorageError } from '../storage/StorageError';

const UNREACHABLE: Refusal = {
  code: 'unreachable',
  message: 'Can’t reach Rackmates. Check your connection and try again.',
};
const UNEXPECTED: Refusal = { code: 'unexpected', message: 'Something went wrong. Try again in a moment.' };

export class ApiError extends Error {
  /** `status` is null when no reply came. */
  constructor(
    readonly status: number | null,
    readonly refusal: Refusal,
  ) {
    super(refusal.message);
  }
}

const isRefusal = (body: unknown): body is Refusal =>
  typeof body === 'object' && body !== null && 'code' in body && 'message' in body;

export function toApiError(cause: unknown): ApiError {
  const reply = isAxiosError<unknown>(cause) ? cause.response : undefined;
  if (!reply) return new ApiError(null, UNREACHABLE);
  return new ApiError(reply.status, isRefusal(reply.data) ? reply.data : UNEXPECTED);
}

/** Any failure, in a lifter's words. */
export const reasonFor = (error: unknown): string =>
  (error instanceof ApiError || error instanceof StorageError ? error : UNEXPECTED).message;
