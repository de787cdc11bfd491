import { authRoutes } from '@rackmates/core/auth/contract';
import type { ApiClient } from './client';

export const requestCode = (api: ApiClient, email: string) =>
  api.call(authRoutes.requestCode, { body: { email } });

export const exchangeCode = (api: ApiClient, body: { email: string; code: string }) =>
  api.call(authRoutes.signIn, { body });

export const revokeSession = (api: ApiClient) => api.call(authRoutes.signOut);
