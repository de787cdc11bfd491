import { authRoutes } from '@rackmates/core/auth/contract';
import { flip } from '../support/devControls';
import { button, expect, field, press, shown, test } from './fixtures';
import { askForCode, signIn } from './steps/signIn';

test('a new lifter signs in, sets up a profile and stays signed in', async ({
  openApp,
  newLifter,
  server,
}) => {
  await newLifter({ handle: 'noor' });
  const page = await openApp(null, { locale: 'en-US' });
  await askForCode(page, ' Noor.B@Example.com ');
  const code = server.inbox.codeFor('noor.b@example.com');
  await field(page, 'Code').fill(code === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toContainText('code');
  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('tab', { name: 'lb', selected: true })).toBeVisible();
  await field(page, 'Display name').fill('Noor');
  await field(page, 'Handle').fill('Noor');
  await expect(shown(page, '@noor is taken')).toBeVisible();
  await field(page, 'Handle').fill('@Noor_Lifts');
  await field(page, 'Body weight').fill('heavy');
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('or leave it empty');
  await field(page, 'Body weight').fill('150,5');
  await press(page, 'Continue');
  await expect(button(page, 'Start workout')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Start workout')).toBeVisible();
  const { me } = await newLifter({ email: 'noor.b@example.com' });
  expect(me).toMatchObject({ handle: 'noor_lifts', unit: 'lb', bodyWeightKg: 68.265652 });
});

test('with no connection, asking for a code says why and keeps the address', async ({ openApp }) => {
  const page = await openApp(null, { switches: { network: false } });
  await press(page, 'Sign in');
  await field(page, 'Email').fill('noor@example.com');
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await flip(page, { network: true });
  await press(page, 'Send code');
  await expect(shown(page, 'noor@example.com')).toBeVisible();
});

test('a session that the server has ended returns to Sign-in', async ({ openApp, newLifter, server }) => {
  const lifter = await newLifter();
  await lifter.api.call(authRoutes.signOut);
  const page = await openApp(lifter);
  await expect(shown(page, 'You were signed out')).toBeVisible();

  await signIn(page, server, lifter.me.email);
  await expect(button(page, 'Start workout')).toBeVisible();
});
