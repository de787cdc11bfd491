import { ApiError } from './ApiError';

/** Null for something that was deleted or is no longer ours to see, so that it replaces any cached copy. */
export const unlessGone = <Reply>(read: Promise<Reply>): Promise<Reply | null> =>
  read.catch((error: unknown) => {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  });
