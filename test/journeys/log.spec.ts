import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { grantPremium } from '@rackmates/dev/server/grantPremium';
import { pushChanges } from '../support/training';
import { button, expect, openTab, press, shown, test } from './fixtures';
import { expectTotals, logged } from './steps/progress';

test('just after midnight in Kolkata it is Monday and a new week, in en-US too', async ({
  openApp,
  newLifter,
  server,
}) => {
  const now = Date.parse('2027-01-11T00:55+05:30');
  server.clock.set(now);
  const lifter = await newLifter({ timeZone: 'Asia/Kolkata' });
  const monday = logged('Early', '2027-01-11T00:45+05:30', ['squat', 100, 1]);
  Object.assign(monday.value, { day: '2027-01-11', endedAt: now });
  await pushChanges(
    lifter.api,
    logged('Midweek', '2027-01-06T18:00+05:30', ['squat', 100, 2]),
    logged('Past midnight', '2027-01-10T23:40+05:30', ['squat', 100, 3]),
    monday,
  );
  const page = await openApp(lifter, { now, timezoneId: 'Asia/Kolkata', locale: 'en-US' });

  const week = (title: string) => shown(page, title).locator('..');
  await expect(page.getByRole('img', { name: 'Monday, today: trained' })).toBeVisible();
  await expect(week('This week')).toContainText('1 workout · 100 kg');
  await expect(week('Last week')).toContainText('2 workouts · 500 kg');
  await expect(button(page, /^Midweek/)).toContainText('Wed, Jan 6');

  await openTab(page, 'Progress');
  await expectTotals(page, 'Workouts: 1', 'Volume: 100 kg');
  await press(page, 'Previous period');
  await expectTotals(page, 'Workouts: 2', 'Volume: 500 kg');
});

test('Log jumps to any day, and starts the workout that is due in one tap', async ({
  openApp,
  newLifter,
  server,
}) => {
  const now = Date.parse('2027-01-07T19:00Z');
  server.clock.set(now);
  const lifter = await newLifter();
  await grantPremium(server, lifter);
  await uploadTraining(lifter, sampleTraining({ workouts: 61, workoutsPerWeek: 1, until: now }));
  await pushChanges(lifter.api, logged('Meet day', '2026-01-17T10:00Z', ['squat', 100, 1]));
  const page = await openApp(lifter, { now });
  await button(page, 'Sync: All synced').waitFor();
  // After a launch only the newest workouts are in memory.
  await page.reload();

  await press(page, 'Calendar', 'Previous year', '17 Jan 2026: Meet day');
  const meetDay = button(page, 'Meet day, 17 Jan 2026');
  await expect(meetDay).toBeInViewport({ ratio: 1 });
  await meetDay.click();
  await press(page, 'Back');
  await expect(meetDay).toBeInViewport({ ratio: 1 });

  await openTab(page, 'Log');
  await press(page, 'Start next: Pull');
  await expect(button(page, 'Finish')).toBeVisible();
  await expect(shown(page, 'Barbell Row').first()).toBeVisible();
});
