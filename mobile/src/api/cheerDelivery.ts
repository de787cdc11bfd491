import type { NewCheer } from '@rackmates/core/crew/contract';
import type { RealtimeConnection } from '../services/realtime/realtime';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { postCheer } from './crew';

const DROPPED = { code: 'cheer_dropped', message: 'No connection, so your cheer wasn’t sent.' };

/** Over the socket, or over HTTP while that is down. A cheer is for this minute, so it is never queued. */
export async function sendCheer(
  api: ApiClient,
  connection: RealtimeConnection,
  cheer: NewCheer,
): Promise<void> {
  const refusal = connection.connected.current()
    ? await connection.sendCheer(cheer).catch(() => DROPPED)
    : await postCheer(api, cheer).catch((error: ApiError) =>
        error.status === null ? DROPPED : error.refusal,
      );
  if (refusal) throw new ApiError(null, refusal);
}
