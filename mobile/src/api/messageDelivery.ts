import type { ApiClient } from './client';

export interface QueuedMessage {
  id: string;
  rivalryId: string;
  body: string;
}

export async function deliverMessage(_api: ApiClient, _message: QueuedMessage): Promise<void> {} // SEED
