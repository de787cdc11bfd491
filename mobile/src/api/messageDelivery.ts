import { rivalryRoutes } from '@rackmates/core/rivalries/contract';
import type { ApiClient } from './client';

export interface QueuedMessage {
  id: string;
  rivalryId: string;
  body: string;
}

export const deliverMessage = (api: ApiClient, { rivalryId, id, body }: QueuedMessage) =>
  api.call(rivalryRoutes.send, { params: { rivalryId }, body: { id, body } });
