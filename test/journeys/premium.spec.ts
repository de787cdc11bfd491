import { DAY } from '@rackmates/core/time/spans';
import { userRoutes } from '@rackmates/core/users/contract';
import { uploadSplit } from '@rackmates/dev/sampleCrew/premium';
import { grantPremium } from '@rackmates/dev/server/grantPremium';
import { aSplit } from '../../core/test/splitBuilders';
import { changeDevState, flip } from '../support/devControls';
import { button, expect, openTab, press, shown, test } from './fixtures';

const WITH_DEV_PANEL = { viewport: { width: 1280, height: 900 } };

test('a cancelled, refused, slow or pending purchase unlocks nothing, and an approval carries on', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  const page = await openApp(lifter, { ...WITH_DEV_PANEL, now: Date.now() });
  await openTab(page, 'Profile');
  await press(page, 'Splits', 'Restore');
  await expect(page.getByRole('heading', { name: 'Put your split in your calendar' })).toBeVisible();
  await expect(shown(page, 'no active subscription to restore')).toBeVisible();
  await page.getByRole('radio', { name: 'Monthly' }).click();

  const outcomes = {
    Cancelled: 'You weren’t charged',
    Refused: 'The store refused',
    Slow: 'The store hasn’t answered',
  };
  for (const [name, words] of Object.entries(outcomes)) {
    await page.getByRole('checkbox', { name }).click();
    await press(page, 'Subscribe for $2.99 a month');
    if (name === 'Slow') await page.clock.fastForward('00:16');
    await expect(shown(page, words)).toBeVisible();
  }
  await page.getByRole('checkbox', { name: 'Pending' }).click();
  await expect(shown(page, 'waiting for approval')).toBeVisible();
  expect(await lifter.api.call(userRoutes.me)).toMatchObject({ isPremium: false });

  await press(page, 'Approve the subscription');
  await expect(shown(page, 'Plan your week once')).toBeVisible();
});

test('a purchase that the server missed is redeemed at the next launch, and only for its buyer', async ({
  openApp,
  newLifter,
  server,
}) => {
  const buyer = await newLifter();
  const page = await openApp(buyer, { path: '/settings/subscription' });
  server.devStores.outage.isOn = true;
  await press(page, 'See plans', 'Subscribe for $23.99 a year');
  await expect(shown(page, 'We couldn’t confirm your purchase yet')).toBeVisible();
  server.devStores.outage.isOn = false;
  await page.goto('/settings/subscription');
  await expect(shown(page, 'Premium · Annual')).toBeVisible();

  const samePhone = await openApp(await newLifter(), { path: '/settings/subscription' });
  await button(samePhone, 'See plans').waitFor();
  await changeDevState(samePhone, 'billing', { receipts: [server.devStores.ledger.latestOf(buyer.me.id)] });
  await press(samePhone, 'Restore purchases');
  await expect(shown(samePhone, 'belongs to another Rackmates account')).toBeVisible();
  await expect(button(samePhone, 'See plans')).toBeVisible();
});

test('after a lapse a split stays readable, and scheduling it goes through the Paywall', async ({
  openApp,
  newLifter,
  server,
}) => {
  const [lifter, split] = [await newLifter(), aSplit()];
  await grantPremium(server, lifter);
  await uploadSplit(lifter, split);
  const page = await openApp(lifter, { ...WITH_DEV_PANEL, path: `/splits/${split.id}` });
  await button(page, 'Start Legs').waitFor();
  await press(page, 'Lapse the subscription');
  await expect(shown(page, 'Your splits are kept')).toBeVisible();
  await expect(shown(page, 'Romanian Deadlift')).toBeVisible();

  await press(page, 'Schedule', 'Close');
  await expect(shown(page, '0 events in the phone’s calendar')).toBeVisible();
  await press(page, 'Schedule', /^Subscribe for/);
  await expect(shown(page, '24 events in the phone’s calendar')).toBeVisible();
});

test('premium holds offline until its expiry', async ({ openApp, newLifter, server }) => {
  const lifter = await newLifter();
  await grantPremium(server, lifter, 'monthly');
  const page = await openApp(lifter, {
    path: '/settings/subscription',
    now: Date.now() + 29 * DAY,
    switches: { network: false },
  });
  await expect(shown(page, /^Paid until/)).toBeVisible();
  await page.clock.fastForward(DAY + 1);
  await expect(shown(page, /^Premium ended/)).toBeVisible();

  server.clock.advance(30 * DAY + 1);
  await server.runJobs();
  await flip(page, { network: true });
  await expect(shown(page, /^Renews on/)).toBeVisible();
});
