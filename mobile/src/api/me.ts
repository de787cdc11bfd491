import type { RouteInput } from '@rackmates/core/api/contract';
import { userRoutes } from '@rackmates/core/users/contract';
import type { ApiClient } from './client';

export type NewProfile = RouteInput<typeof userRoutes.onboard>['body'];
export type ProfileChange = RouteInput<typeof userRoutes.update>['body'];

export const checkHandle = (api: ApiClient, handle: string) =>
  api.call(userRoutes.checkHandle, { params: { handle } });

export const createProfile = (api: ApiClient, body: NewProfile) => api.call(userRoutes.onboard, { body });

export const fetchMe = (api: ApiClient) => api.call(userRoutes.me);

export const updateMe = (api: ApiClient, body: ProfileChange) => api.call(userRoutes.update, { body });

export const deleteMe = (api: ApiClient) => api.call(userRoutes.remove);
