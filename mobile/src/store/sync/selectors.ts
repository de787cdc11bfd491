import { createSelector } from '@reduxjs/toolkit';
import { selectFailedItems, selectUnsentCount } from '../queue/selectors';
import type { RootState } from '../store';

export interface SyncStatus {
  /** How many things the server does not have yet, failed ones included. */
  unsent: number;
  failed: number;
  /** A new phone's progress in workouts. `total` is 0 until it is known. */
  restoring: { done: number; total: number } | null;
  isOffline: boolean;
  isServerFailing: boolean;
  cannotSave: boolean;
}

/** Until a new phone has the account's records it cannot tell a PR from any other set. */
export const selectRecordsKnown = ({ sync }: RootState): boolean =>
  sync.position.restore?.stage !== 'records';

export const selectIsOffline = ({ sync }: RootState): boolean =>
  !sync.hasConnection || sync.server === 'unreachable';

export const selectRestoring = createSelector([({ sync }: RootState) => sync.position.restore], (restore) => {
  if (restore?.stage === 'workouts') return { done: restore.done, total: restore.done + restore.remaining };
  return restore && { done: 0, total: 0 };
});

export const selectSyncStatus = (state: RootState): SyncStatus => ({
  unsent: selectUnsentCount(state),
  failed: selectFailedItems(state).length,
  restoring: selectRestoring(state),
  isOffline: selectIsOffline(state),
  isServerFailing: state.sync.server === 'failing',
  cannotSave: state.sync.cannotSave,
});
