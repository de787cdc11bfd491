import { userRoutes } from '@rackmates/core/users/contract';
import { flip } from '../support/devControls';
import { pushChanges } from '../support/training';
import { expect, field, openTab, press, shown, test } from './fixtures';
import { logged } from './steps/progress';

test('acceptance 8: 2,450 XP is level 4 and Beginner', async ({ openApp, newLifter, server }) => {
  const now = Date.parse('2027-01-07T19:00Z');
  server.clock.set(now);
  const lifter = await newLifter();
  // 25 workouts of 98 XP: 50 for finishing, 23 sets and one PR.
  const workouts = Array.from({ length: 25 }, (_, n) =>
    logged(
      'Legs',
      `2026-12-${String(7 + n).padStart(2, '0')}T18:00Z`,
      ['squat', 100 + n, 5, 'PR'],
      ...Array(22).fill(['squat', 60, 5]),
    ),
  );
  await pushChanges(lifter.api, ...workouts);
  const page = await openApp(lifter, { now });
  await openTab(page, 'Profile');

  const level = page.getByRole('region', { name: 'Your level' });
  await expect(level).toContainText('Level 4 · 2,450 XP');
  await expect(level).toContainText('Beginner');
  await expect(level).toContainText('50 to level 5');
  await expect(page.getByRole('group', { name: 'PRs: 25' })).toBeVisible();
  await expect(shown(page, '4-week streak')).toBeVisible();
});

test('a profile edit that cannot be saved keeps what was typed', async ({ openApp, newLifter }) => {
  await newLifter({ handle: 'taken' });
  const lifter = await newLifter({ unit: 'lb', bodyWeightKg: 80 });
  const page = await openApp(lifter);
  await openTab(page, 'Profile');
  await press(page, 'Edit profile');
  await field(page, 'Display name').fill('Noor');
  await field(page, 'Handle').fill('taken');
  await expect(shown(page, '@taken is taken')).toBeVisible();

  await field(page, 'Handle').fill('noor_lifts');
  await flip(page, { network: false });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(/connection/);
  await flip(page, { network: true });
  await press(page, 'Save');
  await expect(page.getByRole('region', { name: 'Your level' })).toContainText('Noor@noor_lifts');
  expect(await lifter.api.call(userRoutes.me)).toMatchObject({ handle: 'noor_lifts', bodyWeightKg: 80 });

  await press(page, 'Edit profile');
  await field(page, 'Body weight').fill('180,2');
  await press(page, 'Save');
  await expect(shown(page, '180 lb')).toBeVisible();
});
