import type { RouteInput } from '@rackmates/core/api/contract';
import { userRoutes } from '@rackmates/core/users/contract';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';

export type NewProfile = RouteInput<typeof userRoutes.onboard>['body'];
export type ProfileChange = RouteInput<typeof userRoutes.update>['body'];

export const checkHandle = (api: ApiClient, handle: string) =>
  api.call(userRoutes.checkHandle, { params: { handle } });

export const createProfile = (api: ApiClient, body: NewProfile) => api.call(userRoutes.onboard, { body });

export const fetchMe = (api: ApiClient) => api.call(userRoutes.me);

export const updateMe = (api: ApiClient, body: ProfileChange) => api.call(userRoutes.update, { body });

const hasStatus = (error: unknown, status: number | null) =>
  error instanceof ApiError && error.status === status;

/** Retries once when no response arrives. A 401 on the retry means that the first request succeeded. */
export async function deleteMe(api: ApiClient): Promise<void> {
  try {
    await api.call(userRoutes.remove);
  } catch (error) {
    if (!hasStatus(error, null)) throw error;
    await api.call(userRoutes.remove).catch((retryError: unknown) => {
      if (!hasStatus(retryError, 401)) throw retryError;
    });
  }
}
