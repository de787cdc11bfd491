import { saveSplit } from '@rackmates/mobile/src/store/account/thunks';
import { grantPremium } from '@rackmates/dev/server/grantPremium';
import { aSplit } from '../../core/test/splitBuilders';
import { accountOnServer } from '../support/accountOnServer';
import { flip } from '../support/devControls';
import { deviceAfter } from '../support/deviceHolding';
import { storedOnDevice } from '../support/storedOnDevice';
import { button, expect, press, shown, test } from './fixtures';
import { finishWorkout, logSet, restTimer, startWorkout, typeInto } from './steps/logging';
import { signIn } from './steps/signIn';

test('acceptance 4: a workout finished in airplane mode is kept, and reaches the server and a second phone', async ({
  openApp,
  newLifter,
  server,
}) => {
  const lifter = await newLifter();
  const page = await openApp(lifter);
  await button(page, 'Sync: All synced').waitFor();
  await flip(page, { network: false });
  await startWorkout(page, 'Bench Press');
  await logSet(page, { weight: 60, reps: 5 });
  await finishWorkout(page);
  await press(page, 'Done');
  await page.reload();
  await expect(shown(page, /^300 kg$/)).toBeVisible();
  await expect(button(page, 'Sync: Offline')).toBeVisible();
  expect((await accountOnServer(lifter.api)).workouts).toEqual([]);

  await flip(page, { network: true });
  await button(page, 'Sync: All synced').waitFor();
  expect(await accountOnServer(lifter.api)).toMatchObject({
    workouts: [{ state: 'finished', sets: [{ weightKg: 60, reps: 5, isPr: true }] }],
    me: { xp: 76 },
  });

  const secondPhone = await openApp(null);
  await signIn(secondPhone, server, lifter.me.email);
  await expect(shown(secondPhone, /^300 kg$/)).toBeVisible();
});

test('after a kill, with the server unreachable, the sets, a half-typed one and the timer return', async ({
  openApp,
  newLifter,
  server,
}) => {
  const page = await openApp(await newLifter());
  await startWorkout(page, 'Bench Press');
  await logSet(page, { weight: 60, reps: 5 });
  await press(page, 'Add set', 'Check set 2', 'Add set', 'Check set 3', 'Add set');
  await typeInto(button(page, 'Set 4 weight'), 7);
  await storedOnDevice(page, '"text":"7"');

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.goto('/');
  await expect(button(page, 'Sync: Offline')).toBeVisible();
  await press(page, 'Resume workout');
  for (const set of [1, 2, 3])
    await expect(button(page, `Check set ${set}`)).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'Set 4 weight')).toHaveText('7');
  await press(page, 'Next');
  await expect(restTimer(page)).toContainText(/[01]:\d\d/);
});

test('a refused change shows its reason, and Retry sends it', async ({ openApp, newLifter, server }) => {
  const lifter = await newLifter();
  const beforeLoad = await deviceAfter(lifter, (phone) => phone.dispatch(saveSplit(aSplit())));
  const page = await openApp(lifter, { beforeLoad });
  await press(page, 'Sync: 1 change couldn’t be sent');
  await expect(shown(page, 'Saving a split needs Premium.')).toBeVisible();

  await grantPremium(server, lifter);
  await press(page, 'Retry Push Pull Legs');
  await expect(shown(page, 'All synced')).toBeVisible();
  expect((await accountOnServer(lifter.api)).splits).toMatchObject([{ name: 'Push Pull Legs' }]);
});
