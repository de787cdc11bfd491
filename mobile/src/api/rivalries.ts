import { rivalryRoutes, type NewRivalry } from '@rackmates/core/rivalries/contract';
import type { ApiClient } from './client';

export const fetchRivalries = (api: ApiClient) => api.call(rivalryRoutes.list);

export const createRivalry = (api: ApiClient, body: NewRivalry) => api.call(rivalryRoutes.create, { body });

export const joinRivalry = (api: ApiClient, rivalryId: string) =>
  api.call(rivalryRoutes.join, { params: { rivalryId } });

export const leaveRivalry = (api: ApiClient, rivalryId: string) =>
  api.call(rivalryRoutes.leave, { params: { rivalryId } });

export const cancelRivalry = (api: ApiClient, rivalryId: string) =>
  api.call(rivalryRoutes.cancel, { params: { rivalryId } });

export const fetchMessages = (api: ApiClient, rivalryId: string, before?: number) =>
  api.call(rivalryRoutes.messages, { params: { rivalryId }, query: { before } });

export const markChatRead = (api: ApiClient, rivalryId: string, position: number) =>
  api.call(rivalryRoutes.markRead, { params: { rivalryId }, body: { position } });
