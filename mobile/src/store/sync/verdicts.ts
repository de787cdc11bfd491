import { changeSize, type Change } from '@rackmates/core/sync/change';
import type { Verdict } from '@rackmates/core/sync/contract';
import { MAX_ITEMS_PER_PUSH } from '@rackmates/core/sync/limits';
import { ApiError } from '../../api/ApiError';
import type { ApiClient } from '../../api/client';
import { pushChanges } from '../../api/sync';

/** About 300 kB, which a weak signal can carry before the request times out. */
const BATCH_SIZE = 1000;

/** These say "sign in again" and "not now", and nothing about the item. */
const NO_VERDICT = [401, 408, 429];

export interface Outgoing<Kind extends Change = Change> {
  id: string;
  change: Kind;
}

/** The refusal in a failed request. Any other failure is thrown on, to be retried. */
export function refusalIn(error: unknown): NonNullable<Verdict['refusal']> {
  if (!(error instanceof ApiError) || error.status === null) throw error;
  if (error.status < 400 || error.status >= 500 || NO_VERDICT.includes(error.status)) throw error;
  return { code: error.refusal.code, message: error.refusal.message };
}

export function firstBatch<Item extends Outgoing>(items: Item[]): Item[] {
  let size = 0;
  return items
    .slice(0, MAX_ITEMS_PER_PUSH)
    .filter(({ change }, place) => (size += changeSize(change)) <= BATCH_SIZE || place === 0);
}

/** The server's verdicts on the first items of a batch: on all of them, unless it refused the request whole. */
export async function verdictsOn<Item extends Outgoing>(
  api: ApiClient,
  batch: Item[],
): Promise<(Item & Verdict)[]> {
  try {
    const { verdicts } = await pushChanges(api, batch);
    return batch.map((item) => {
      const verdict = verdicts.find(({ id }) => id === item.id);
      if (!verdict) throw new Error('The reply gives no verdict on an item');
      return { ...item, ...verdict };
    });
  } catch (error) {
    const refusal = refusalIn(error);
    // One item is enough to have a request refused, and the others must not fail with it.
    return batch.length > 1
      ? verdictsOn(api, batch.slice(0, batch.length / 2))
      : batch.map((item) => ({ ...item, refusal }));
  }
}
