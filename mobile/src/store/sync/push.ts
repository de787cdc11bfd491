import { MAX_ITEMS_PER_PUSH } from '@rackmates/core/sync/limits';
import { importsTaken } from '../queue/importsSlice';
import { holdsChange, isWaiting } from '../queue/queueItem';
import { itemDelivered, itemRefused, itemsSealed } from '../queue/queueSlice';
import { queueImport, readImports } from '../queue/unsentImports';
import type { AppThunk } from '../store';
import { syncRequested } from './syncSlice';
import { firstBatch, verdictsOn, type Outgoing } from './verdicts';

const isLive = ({ change }: Outgoing) => change.kind === 'workout' && change.value.state === 'live';

/** Sends the oldest waiting changes, and tells whether there were any. */
export const pushQueuedChanges =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { api, saved }) => {
    const waiting = getState().queue.filter(isWaiting).filter(holdsChange);
    if (waiting.length === 0) return false;
    // While sent items are unanswered only they are repeated, so that later writes can go on folding.
    const unanswered = waiting.slice(0, waiting.findLastIndex((item) => item.sealed) + 1);
    const due = unanswered.length > 0 ? unanswered : waiting;
    const batch = firstBatch(due.map(({ id, write }) => ({ id, change: write })));
    dispatch(itemsSealed(batch.map(({ id }) => id)));
    // If the device cannot save, the server is the only safe place, so the batch goes either way.
    await saved();
    const answered = await verdictsOn(api, batch);
    for (const { id, change, refusal } of answered) {
      dispatch(refusal ? itemRefused({ id, refusal }) : itemDelivered({ id, write: change }));
    }
    if (!answered.every(isLive)) dispatch(syncRequested());
    return true;
  };

/** Sends some of the imported workouts that wait, and tells whether there were any. */
export const pushImports =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { api, services }) => {
    const ids = getState().imports.slice(0, MAX_ITEMS_PER_PUSH);
    const changes = ids.length > 0 ? await dispatch(readImports(ids)) : [];
    if (changes.length === 0) return false;
    const answered = await verdictsOn(
      api,
      firstBatch(changes.map((change) => ({ id: services.newId(), change }))),
    );
    for (const { change, refusal } of answered) if (refusal) dispatch(queueImport(change, refusal));
    dispatch(importsTaken(answered.map(({ change }) => change.id)));
    return true;
  };
