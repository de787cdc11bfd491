import type { SyncedSections } from '@rackmates/core/export/withUnsent';
import { userRoutes } from '@rackmates/core/users/contract';
import type { ApiClient } from './client';

/** Years of training come in one reply, which a slow connection cannot carry within the usual limit. */
const TIMEOUT_MS = 180_000;

export const fetchAccountExport = async (api: ApiClient) =>
  (await api.http.get<SyncedSections>(userRoutes.export.url, { timeout: TIMEOUT_MS })).data;
