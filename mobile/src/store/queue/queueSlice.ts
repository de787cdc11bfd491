import { isWorkoutChange, type Change } from '@rackmates/core/sync/change';
import type { Verdict } from '@rackmates/core/sync/contract';
import { catchUp, fold, subjectOf } from '@rackmates/core/sync/fold';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { holdsChange, isWaiting, type QueueItem, type Write } from './queueItem';

type Queue = QueueItem[];

const about = (queue: Queue, change: Change) =>
  queue.filter(holdsChange).filter(({ write }) => subjectOf(write) === subjectOf(change));

const without = (queue: Queue, id: string) => queue.filter((item) => item.id !== id);

function withChange(queue: Queue, item: QueueItem<Change>): Queue {
  const related = about(queue, item.write);
  // A failed item keeps up with later edits, so that Retry cannot undo them.
  const failed = related.find((held) => !isWaiting(held));
  const kept = queue.map((held) =>
    held === failed ? { ...held, write: catchUp(failed.write, item.write) } : held,
  );
  const last = related.at(-1);
  // A workout moves to the end, behind any exercise made for it. Other changes depend on their order.
  const folds = last && !last.sealed && (isWorkoutChange(item.write) || last === queue.at(-1));
  return folds
    ? [...without(kept, last.id), { ...last, write: fold(last.write, item.write) }]
    : [...kept, item];
}

/** The failed list has one item for each thing, however many of its changes were refused. */
function withRefusal(queue: Queue, { id, refusal }: Verdict): Queue {
  const place = queue.findIndex((held) => held.id === id);
  const item = queue[place];
  if (!item || !holdsChange(item)) return queue.map((held) => (held === item ? { ...held, refusal } : held));
  const failed = about(queue, item.write).find((held) => !isWaiting(held));
  const write = about(queue.slice(place + 1), item.write).reduce(
    (older, newer) => catchUp(older, newer.write),
    failed ? fold(failed.write, item.write) : item.write,
  );
  return queue
    .filter((held) => held !== failed)
    .map((held) => (held === item ? { ...held, write, refusal } : held));
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as Queue,
  reducers: {
    itemQueued: (queue, { payload: item }: PayloadAction<QueueItem>) =>
      holdsChange(item) ? withChange(current(queue), item) : [...current(queue), item],
    itemsSealed(queue, { payload: ids }: PayloadAction<string[]>) {
      for (const item of queue) if (ids.includes(item.id)) item.sealed = true;
    },
    itemDelivered: (queue, { payload: item }: PayloadAction<{ id: string; write: Write }>) =>
      without(current(queue), item.id),
    itemRefused: (queue, { payload: verdict }: PayloadAction<Verdict>) =>
      withRefusal(current(queue), verdict),
    itemDiscarded: (queue, { payload: id }: PayloadAction<string>) =>
      current(queue).flatMap((item) => {
        if (item.id !== id) return item;
        return isWorkoutChange(item.write) ? { ...item, discarded: true } : [];
      }),
    itemRemoved: (queue, { payload: id }: PayloadAction<string>) => without(current(queue), id),
  },
});

export const { itemQueued, itemsSealed, itemDelivered, itemRefused, itemDiscarded, itemRemoved } =
  queueSlice.actions;
