import { field, press, shown, test } from '../journeys/fixtures';
import { shoot } from './shoot';

test('signing in', async ({ openApp, newLifter, server }) => {
  await newLifter({ handle: 'taken' });
  const page = await openApp(null);
  await shown(page, 'Log every set.').waitFor();
  await shoot(page, 'auth-sign-in');

  await press(page, 'Sign in');
  await field(page, 'Email').fill('noor@');
  await press(page, 'Send code');
  await shoot(page, 'auth-email-error');

  await field(page, 'Email').fill('noor@example.com');
  await press(page, 'Send code');
  await field(page, 'Code').fill('4071');
  await shoot(page, 'auth-code');

  await field(page, 'Code').fill(server.inbox.codeFor('noor@example.com'));
  await field(page, 'Display name').fill('Noor');
  await field(page, 'Handle').fill('taken');
  await shown(page, '@taken is taken').waitFor();
  await shoot(page, 'auth-onboarding');
});
