import { secondsLeft } from '@rackmates/core/rest/rest';
import { SECOND } from '@rackmates/core/time/spans';
import { browserNotifications, notificationCentre } from '@rackmates/dev/app/standIns/browserNotifications';
import { changeExerciseSettings, changePreferences } from '@rackmates/mobile/src/store/account/thunks';
import { edits } from '@rackmates/mobile/src/store/live/editorSlice';
import { discardLive } from '@rackmates/mobile/src/store/live/ending';
import { watchRest } from '@rackmates/mobile/src/store/live/restAlerts';
import { selectRest } from '@rackmates/mobile/src/store/live/selectors';
import { expect, vi } from 'vitest';
import { liveScreen } from '../support/liveScreen';
import { test as base } from '../support/phoneTest';

const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * SECOND);

const test = base.extend({
  /** A phone on which the first of three sets has just been checked. */
  async resting({ phone }, provide) {
    const screen = liveScreen(phone);
    await screen.add('bench-press', 'squat');
    notificationCentre.change({ asked: true, notices: [] });
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
    const start = Date.now();
    const felt = [];
    const stop = watchRest(phone.store, {
      now: phone.clock.now,
      foreground: phone.foreground,
      notifications: browserNotifications,
      haptics: { play: (cue) => felt.push(cue) },
      restSound: { play: () => felt.push('chime') },
    });
    screen.log(60, 5);
    await wait(0);
    async function alerts() {
      await wait(0);
      return notificationCentre.get().notices.map(({ at, body }) => ({ after: (at - start) / SECOND, body }));
    }
    await provide({ phone, screen, felt, alerts });
    stop();
    await wait(0);
    vi.useRealTimers();
  },
  async phone({ newPhone, lifter }, provide) {
    const phone = newPhone({ notifications: browserNotifications });
    await phone.launch(lifter, { isNew: true });
    await provide(phone);
  },
});

test('Timer: after the app was killed for 60 s, 30 s are left', async ({ resting: { phone }, lifter }) => {
  await phone.saved();
  phone.kill();
  await wait(60);
  await phone.launch(lifter);
  expect(secondsLeft(selectRest(phone.state), phone.clock.now())).toBe(30);
});

test('Timer: after +15 and locking the phone there is one alert, at 105 s, naming the next set', async ({
  resting,
}) => {
  const { phone, felt, alerts } = resting;
  phone.dispatch(edits.restAdjusted({ at: Date.now(), direction: 1 }));
  phone.foreground.set(false);
  await wait(120);
  expect(await alerts()).toEqual([{ after: 105, body: 'Next: Bench Press, set 2 · 60 kg × 5' }]);
  expect(felt).toEqual([]);
});

test.for([
  ['Skip', ({ phone }) => phone.dispatch(edits.restSkipped())],
  ['Finish', ({ screen }) => screen.finish()],
  ['Discard', ({ phone }) => phone.dispatch(discardLive())],
  ['unchecking', ({ screen }) => screen.send(edits.rowUnchecked(screen.rows()[0].id))],
])('Timer: no alert comes after %s', async ([, end], { resting }) => {
  await end(resting);
  await wait(120);
  expect([await resting.alerts(), resting.felt]).toEqual([[], []]);
});

test('Timer: the next check replaces the alert, with the rest that its exercise remembers', async ({
  resting,
}) => {
  resting.phone.dispatch(changeExerciseSettings('bench-press', { restSeconds: 180 }));
  await wait(30);
  resting.screen.check();
  expect(await resting.alerts()).toMatchObject([{ after: 210 }]);
});

test('Timer: in the foreground there is one haptic and one chime, even with alerts turned off', async ({
  resting,
}) => {
  resting.phone.dispatch(changePreferences({ notifyRest: false }));
  await wait(89);
  expect(resting.felt).toEqual([]);
  await wait(60);
  expect([await resting.alerts(), resting.felt]).toEqual([[], ['restOver', 'chime']]);
});
