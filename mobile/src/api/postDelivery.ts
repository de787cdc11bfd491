import type { Services } from '../services/services';
import type { ApiClient } from './client';

export interface QueuedPost {
  id: string;
  workoutId: string;
  caption: string;
}

export async function deliverPost(_api: ApiClient, _services: Services, _post: QueuedPost): Promise<void> {} // SEED

export async function releasePost(_services: Services, _post: QueuedPost): Promise<void> {} // SEED
