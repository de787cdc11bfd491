import type { Page } from '@playwright/test';
import { userRoutes } from '@rackmates/core/users/contract';
import { uploadSplit } from '@rackmates/dev/sampleCrew/premium';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { grantPremium } from '@rackmates/dev/server/grantPremium';
import { aSplit } from '../../core/test/splitBuilders';
import { flip, readDevState } from '../support/devControls';
import { pastWorkout, straightSets } from '../support/pastWorkout';
import { refusalOf } from '../support/refusalOf';
import { button, expect, field, press, shown, test } from './fixtures';
import { logSet, restTimer, startWorkout } from './steps/logging';

async function toggle(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('switch', { name }).click();
}

const noticesOn = async (page: Page) =>
  (await readDevState(page, 'notifications')).notices.map(({ title }) => title);

test('each setting acts, and follows the lifter to the server', async ({ openApp, newLifter, server }) => {
  const lifter = await newLifter();
  const page = await openApp(lifter, { path: '/settings' });
  await page.getByRole('tab', { name: 'lb' }).click();
  await press(page, 'More rest', 'More rest', 'More rest', 'More rest', 'Allow');
  await toggle(page, 'Rest sound', 'Rest is over', 'Cheers', 'Crew activity', 'Let contacts find me');
  await expect(page.getByRole('switch', { name: 'Let contacts find me' })).not.toBeChecked();
  await expect(shown(page, 'All synced')).toBeVisible();
  expect(await lifter.api.call(userRoutes.export)).toMatchObject({
    profile: { findableByContacts: false },
    preferences: { unit: 'lb', restSeconds: 150, restSound: false, notifyCrew: false, notifyRivalries: true },
  });

  await press(page, 'Back');
  await startWorkout(page, 'Bench Press');
  await logSet(page, { weight: 135, reps: 5 });
  await expect(restTimer(page)).toContainText(/2:\d\d/);
  await expect(shown(page, /675 lb/)).toBeVisible();

  await flip(page, { awake: false });
  for (const topic of ['cheers', 'crew', 'rivalries'] as const) {
    server.context.realtime.emit([lifter.me.id], 'push:message', {
      topic,
      title: topic,
      body: '',
      path: `/${topic}`,
    });
  }
  await expect.poll(() => noticesOn(page)).toEqual(['rivalries']);
});

test('deleting the account asks, warns of billing, clears this phone and signs out the other', async ({
  openApp,
  newLifter,
  server,
}) => {
  const [lifter, split] = [await newLifter({ handle: 'noor' }), aSplit()];
  await grantPremium(server, lifter);
  await uploadSplit(lifter, split);
  await uploadTraining(lifter, [pastWorkout({ squat: straightSets(3, 100, 5) })]);
  const other = await openApp(await newLifter({ handle: 'noor' }));
  const page = await openApp(lifter, { path: `/splits/${split.id}` });
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await press(page, 'Schedule');
  await expect(shown(page, '24 sessions ahead')).toBeVisible();
  expect(await stored()).toContain(`account/${lifter.me.id}`);

  await page.goto('/settings');
  await press(page, 'Delete account');
  await expect(shown(page, 'Store billing continues')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await field(page, 'Type noor to confirm').fill('@Noor');
  await press(page, 'Delete my account');

  await expect(shown(page, 'Your account was deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`${lifter.me.id}|noor|Push Pull Legs`));
  await expect(button(other, 'Sign in')).toBeVisible();
});

test('an account can be deleted on the web page, with a mailed code', async ({
  openApp,
  newLifter,
  server,
}) => {
  const { me, api } = await newLifter();
  const page = await openApp(null, { path: `${server.url}/delete-account` });
  await field(page, 'Email').fill(me.email);
  await press(page, 'Send code');
  await field(page, 'Code').fill('12');
  await press(page, 'Delete my account');
  await expect(page.getByRole('status')).toContainText('Enter all 6 digits');

  await field(page, 'Code').fill(server.inbox.codeFor(me.email));
  await press(page, 'Delete my account');
  await expect(page.getByRole('status')).toHaveText('Your account was deleted.');
  expect(await refusalOf(api.call(userRoutes.me))).toMatchObject({ status: 401 });
});

test('deleting the account clears the device when the first response is lost', async ({
  openApp,
  newLifter,
}) => {
  const page = await openApp(await newLifter({ handle: 'noor' }), { path: '/settings' });
  await press(page, 'Delete account');
  await field(page, 'Type noor to confirm').fill('noor');
  let isFirstDeletion = true;
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE' || !isFirstDeletion) return route.continue();
    isFirstDeletion = false;
    await route.fetch();
    await route.abort();
  });
  await press(page, 'Delete my account');
  await expect(shown(page, 'Your account was deleted')).toBeVisible();
});

test('signing out with queued changes shows a warning first', async ({ openApp, newLifter }) => {
  const page = await openApp(await newLifter(), { path: '/settings', switches: { network: false } });
  await press(page, 'More rest', 'Sign out');
  await expect(shown(page, 'Sign out with 1 unsent change?')).toBeVisible();
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
});
