import type { Change } from '@rackmates/core/sync/change';
import type { Verdict } from '@rackmates/core/sync/contract';
import type { QueuedMessage } from '../../api/messageDelivery';
import type { QueuedPost } from '../../api/postDelivery';

export type Write = Change | { kind: 'post'; post: QueuedPost } | { kind: 'message'; message: QueuedMessage };

export interface QueueItem<Kind extends Write = Write> {
  id: string;
  write: Kind;
  queuedAt: number;
  /** It may have reached the server, which applies an id only once, so nothing more can be folded into it. */
  sealed: boolean;
  /** Why the server refused it. Such an item waits on the failed list for the lifter. */
  refusal: Verdict['refusal'];
  /** The lifter gave up on sending it. It is kept out of sight, so that no pull takes its sets off the device. */
  discarded?: boolean;
}

export const holdsChange = (item: QueueItem): item is QueueItem<Change> =>
  item.write.kind !== 'post' && item.write.kind !== 'message';

export const isWaiting = (item: QueueItem): boolean => item.refusal === null;
