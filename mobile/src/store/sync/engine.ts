import { MINUTE } from '@rackmates/core/time/spans';
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import type { Services } from '../../services/services';
import { fileEndedWorkouts } from '../history/saveWorkout';
import { importsAdded } from '../queue/importsSlice';
import { itemDiscarded, itemQueued } from '../queue/queueSlice';
import type { AppStore } from '../store';
import { deliverNextMessage, deliverNextPost } from './deliver';
import { exchangeWithServer } from './exchange';
import { createLane } from './lane';
import { pushImports } from './push';
import { selectRecordsKnown } from './selectors';
import { connectionChanged, syncRequested } from './syncSlice';

/** Long enough for the screen to answer a tap before a request is built. */
const SETTLE_MS = 250;
const POLL_EVERY_MS = MINUTE;

/** Keeps a store and the server in step until the returned function is called. */
export function startSync(store: AppStore, { online, foreground }: Services): () => void {
  const { dispatch } = store;
  // Each has its own request and backoff, so that neither an import nor a photo can hold up a set.
  const lanes = [exchangeWithServer, pushImports, deliverNextPost, deliverNextMessage].map((step) =>
    createLane(async () => online.current() && dispatch(step())),
  );

  const wake = (delayMs: number) => lanes.forEach((lane) => lane.wake(delayMs));

  function catchUp() {
    void dispatch(fileEndedWorkouts());
    dispatch(syncRequested());
  }

  const polling = setInterval(() => {
    const isTraining = store.getState().live.editor !== null;
    if (foreground.current() && !isTraining) catchUp();
  }, POLL_EVERY_MS);

  const subscriptions = [
    dispatch(
      addListener({
        matcher: isAnyOf(itemDiscarded, itemQueued, importsAdded, syncRequested),
        effect: () => wake(SETTLE_MS),
      }),
    ),
    online.subscribe((isOnline) => {
      dispatch(connectionChanged(isOnline));
      if (isOnline) catchUp();
    }),
    foreground.subscribe((isInFront) => isInFront && catchUp()),
  ];

  dispatch(connectionChanged(online.current()));
  // No PR can be told until the records are here, so a new phone does not wait for the screen.
  if (!selectRecordsKnown(store.getState())) wake(0);
  catchUp();

  return () => {
    clearInterval(polling);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    lanes.forEach((lane) => lane.stop());
  };
}
