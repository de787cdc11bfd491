import { grantPremium, lapsePremium } from '@rackmates/dev/server/grantPremium';
import { button, field, press, shown, test } from '../journeys/fixtures';
import { changeDevState, flip } from '../support/devControls';
import { shoot } from './shoot';

test('the Paywall', async ({ openApp, newLifter }) => {
  const page = await openApp(await newLifter(), { path: '/premium?gate=rivalry', now: Date.now() });
  await button(page, /^Subscribe for/).waitFor();
  await shoot(page, 'paywall');

  const outcomes = {
    cancelled: /cancelled/,
    pending: /waiting for approval/,
    refused: /refused/,
    slow: /hasn’t answered/,
  };
  for (const [answer, words] of Object.entries(outcomes)) {
    await changeDevState(page, 'billing', { answer });
    await press(page, /^Subscribe for/);
    if (answer === 'slow') await page.clock.fastForward('00:16');
    await shown(page, words).waitFor();
    await shoot(page, `paywall-${answer}`);
  }
});

test('the Paywall without prices', async ({ openApp, newLifter }) => {
  const page = await openApp(await newLifter(), {
    path: '/settings/subscription',
    devState: { billing: { listsPrices: false } },
  });
  await button(page, 'See plans').waitFor();
  await shoot(page, 'subscription-free');
  await press(page, 'See plans');
  await button(page, 'Retry').waitFor();
  await shoot(page, 'paywall-failed');

  await press(page, 'Close');
  await flip(page, { network: false });
  await press(page, 'See plans');
  await shoot(page, 'paywall-offline');

  await page.route('**/billing/entitlement', () => undefined);
  await flip(page, { network: true });
  await shoot(page, 'paywall-loading');
});

test('Settings', async ({ openApp, newLifter, server }) => {
  const noor = await newLifter({ displayName: 'Noor', handle: 'noor_lifts', email: 'noor@example.com' });
  await grantPremium(server, noor);
  const page = await openApp(noor, { path: '/settings', switches: { notifications: false } });
  await shown(page, /Renews on/).waitFor();
  await shoot(page, 'settings');
  await shown(page, /^Notifications$/).evaluate((heading) => heading.scrollIntoView());
  await shoot(page, 'settings-notifications');
  await shown(page, 'Your data').evaluate((heading) => heading.scrollIntoView());
  await shoot(page, 'settings-account');

  await press(page, 'Delete account');
  await shoot(page, 'delete-account');
  await field(page, 'Type noor_lifts to confirm').fill('noor_lifts');
  await flip(page, { network: false });
  await press(page, 'Delete my account');
  await shoot(page, 'delete-account-offline');

  await flip(page, { network: true });
  await press(page, 'Manage');
  await shoot(page, 'subscription');
  await lapsePremium(server, noor);
  await page.reload();
  await shown(page, /Premium ended/).waitFor();
  await shoot(page, 'subscription-lapsed');

  for (const name of ['terms', 'privacy', 'delete-account']) {
    await page.goto(`${server.url}/${name}`);
    await shoot(page, `page-${name}`);
  }
});
