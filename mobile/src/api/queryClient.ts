import { DAY, SECOND } from '@rackmates/core/time/spans';
import { QueryClient, type Query } from '@tanstack/react-query';
import { ApiError } from './ApiError';

/** How long a server read is kept for offline use. */
export const CACHE_LIFE = 14 * DAY;
const RETRIES = 2;

const isRefused = (error: unknown) =>
  error instanceof ApiError && error.status !== null && error.status < 500;

/** A read whose last refresh failed is kept too, since that is when it is needed. `gcTime: 0` opts out. */
export const isWorthKeeping = (query: Query): boolean => query.state.data !== undefined && query.gcTime > 0;

export const createQueryClient = (gcTime = CACHE_LIFE) =>
  new QueryClient({
    defaultOptions: {
      queries: {
        gcTime,
        staleTime: 5 * SECOND,
        retry: (failures, error) => failures < RETRIES && !isRefused(error),
      },
      // Writes that can wait go through the sync queue. The rest fail at once offline, and say so.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
