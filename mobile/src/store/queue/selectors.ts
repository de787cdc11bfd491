import { subjectOf } from '@rackmates/core/sync/fold';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { holdsChange, isWaiting } from './queueItem';

const selectQueue = (state: RootState) => state.queue;

/** Failed and discarded ones too, since their data stays on the device. */
export const selectUnsentChanges = (state: RootState) =>
  state.queue.filter(holdsChange).map(({ write }) => write);

export const selectFailedItems = createSelector([selectQueue], (queue) =>
  queue.filter((item) => !isWaiting(item) && !item.discarded),
);

/** The latest waiting item for each thing: a workout is one thing to a lifter, however many items carry it. */
export const selectWaitingThings = createSelector([selectQueue], (queue) => [
  ...new Map(
    queue.filter(isWaiting).map((item) => [holdsChange(item) ? subjectOf(item.write) : item.id, item]),
  ).values(),
]);

/** How many things the server does not have yet, failed ones included. */
export const selectUnsentCount = (state: RootState): number =>
  selectWaitingThings(state).length + selectFailedItems(state).length + state.imports.length;
