import { SECOND } from '@rackmates/core/time/spans';
import { formatEffort, spotName } from '../../format/sets';
import type { Services } from '../../services/services';
import { selectPreferences } from '../account/selectors';
import type { AppStore, AppThunk, RootState } from '../store';
import { selectCurrentExerciseName, selectRest, selectSpot } from './selectors';

const REST_NOTICE = { id: 'rest', channel: 'rest', title: 'Rest is over', path: '/workout' } as const;
/** Timers stop while the app sleeps. One that fires later than this would repeat what the notification said. */
const STILL_ON_TIME = 2 * SECOND;

function nextSetText(state: RootState): string {
  const spot = selectSpot(state);
  if (!spot?.row) return 'One more set, or finish?';
  const { load, reps } = spot.row;
  const { unit } = selectPreferences(state);
  const set = `Next: ${selectCurrentExerciseName(state)}, ${spotName(spot).toLowerCase()}`;
  return load && reps ? `${set} · ${formatEffort({ load, reps }, unit, ` ${unit}`)}` : set;
}

const alertTime = (state: RootState) =>
  selectPreferences(state).notifyRest ? selectRest(state)?.endsAt : undefined;

/** Makes the phone hold the one notification that the rest calls for, or none. */
export const placeRestAlert =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { services: { notifications, now } }) => {
    const at = alertTime(getState());
    await notifications.cancel(REST_NOTICE.id);
    if (at === undefined || at <= now() || (await notifications.permission()) !== 'granted') return;
    await notifications.schedule({ ...REST_NOTICE, body: nextSetText(getState()) }, at);
  };

/** Keeps the notification, the chime and the haptic in step with the rest, until the returned function is called. */
export function watchRest(store: AppStore, services: Services): () => void {
  let placing = Promise.resolve();
  let chimeTimer: ReturnType<typeof setTimeout> | undefined;
  let followed = '';

  // One at a time, so that a slow schedule cannot land after the Skip that cancels it. The timer on screen
  // goes on working if the phone refuses.
  function inTurn(step: () => Promise<void>) {
    placing = placing.then(step).catch(() => undefined);
  }
  const place = () => inTurn(() => store.dispatch(placeRestAlert()));

  function chime(endsAt: number) {
    if (!services.foreground.current() || services.now() - endsAt > STILL_ON_TIME) return;
    services.haptics.play('restOver');
    if (selectPreferences(store.getState()).restSound) services.restSound.play();
  }

  function follow() {
    const state = store.getState();
    const rest = selectRest(state);
    const wanted = rest ? [rest.endsAt, alertTime(state), nextSetText(state)].join() : '';
    if (wanted === followed) return;
    followed = wanted;
    place();
    clearTimeout(chimeTimer);
    const wait = (rest?.endsAt ?? 0) - services.now();
    if (rest && wait > 0) chimeTimer = setTimeout(() => chime(rest.endsAt), wait);
  }

  follow();
  const stopFollowing = store.subscribe(follow);
  // The lifter may be back from allowing notifications in the phone's settings.
  const stopWaking = services.foreground.subscribe((isAwake) => isAwake && followed !== '' && place());
  return () => {
    stopFollowing();
    stopWaking();
    clearTimeout(chimeTimer);
    inTurn(() => services.notifications.cancel(REST_NOTICE.id));
  };
}
