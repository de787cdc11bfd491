import type { RouteInput } from '@rackmates/core/api/contract';
import type { Change } from '@rackmates/core/sync/change';
import { syncRoutes } from '@rackmates/core/sync/contract';
import type { ApiClient } from './client';

export const pushChanges = (api: ApiClient, items: { id: string; change: Change }[]) =>
  api.call(syncRoutes.push, { body: { items } });

export const fetchChanges = (api: ApiClient, query: RouteInput<typeof syncRoutes.changes>['query']) =>
  api.call(syncRoutes.changes, { query });

export const fetchHistory = (api: ApiClient, query: RouteInput<typeof syncRoutes.history>['query']) =>
  api.call(syncRoutes.history, { query });
