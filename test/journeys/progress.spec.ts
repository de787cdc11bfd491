import { pushChanges } from '../support/training';
import { flip } from '../support/devControls';
import { button, expect, field, openTab, press, shown, test } from './fixtures';
import { choose, expectTotals, logged, tapChart } from './steps/progress';

const now = Date.parse('2027-01-12T20:00Z');
test.beforeEach(({ server }) => server.clock.set(now));

test('acceptance 1: a new account sees the empty Log and zero totals', async ({ openApp, newLifter }) => {
  const page = await openApp(await newLifter(), { now });
  await expect(shown(page, 'No workouts yet – start your first')).toBeVisible();
  await expect(button(page, 'Start workout')).toBeVisible();
  await press(page, 'Import workouts');
  await expect(page).toHaveURL(/import/);
  await press(page, 'Back');

  await openTab(page, 'Progress');
  await expectTotals(page, 'Workouts: 0', 'Sets: 0', 'Reps: 0', 'Volume: 0 kg', 'Time: 0 min', 'PRs: 0');
});

test('any period’s totals, bars and muscles are worked out offline', async ({ openApp, newLifter }) => {
  const lifter = await newLifter();
  await pushChanges(
    lifter.api,
    logged('Push', '2026-12-30T18:00Z', ['bench-press', 50, 10]),
    logged('Push', '2027-01-04T18:00Z', ['bench-press', 100, 10]),
    logged('Legs', '2027-01-08T18:00Z', ['squat', 100, 20], ['leg-press', 200, 10]),
    logged('Upper', '2027-01-11T18:00Z', ['bench-press', 100, 5], ['barbell-row', 75, 10]),
  );
  const page = await openApp(lifter, { now });
  await button(page, 'Sync: All synced').waitFor();
  await flip(page, { network: false });
  await openTab(page, 'Progress');

  await test.step('on a Tuesday the unfinished week does not look like a collapse', async () => {
    await expectTotals(
      page,
      'Workouts: 1. Even',
      'Sets: 2. Up 100%',
      'Reps: 15. Up 50%',
      'Volume: 1,250 kg. Up 25%',
    );
    await expect(button(page, 'Next period')).toBeDisabled();
  });

  await press(page, 'Previous period');
  await expectTotals(page, 'Workouts: 2. Up 100%', 'Volume: 5,000 kg. Up 900%', 'Time: 2 h 00');
  await press(page, 'Chest, 1 set');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Yesterday · Upper');
  await expect(button(sheet, 'Bench Press')).toContainText('1 set · 10 reps · 1,000 kg');
  await press(sheet, 'Close');
  const front = page
    .getByRole('img', { name: 'Muscle heatmap, Last week. Most trained: Quads, Chest' })
    .locator('> *')
    .first();
  await front.click({ position: { x: 45, y: 135 } });
  await expect(sheet.getByRole('group', { name: 'Volume: 4,000 kg' })).toBeVisible();
  await press(sheet, 'Close');

  await choose(page, 'Custom');
  await page.getByLabel('From', { exact: true }).fill('2026-12-30');
  await page.getByLabel('To', { exact: true }).fill('2027-01-08');
  await expect(page.getByLabel('To', { exact: true })).toHaveAttribute('min', '2026-12-30');
  await expectTotals(page, 'Workouts: 3', 'Volume: 5,500 kg');

  await page.getByRole('radio', { name: 'Reps:' }).click();
  await tapChart(page, 0.98);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Fri 8 Jan. Reps: 30');
  await press(page, 'Legs');
  await expect(button(page, 'Repeat workout')).toBeVisible();
});

test('a record’s climb can be found and scrubbed, and outlives a deleted workout', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  const deleted = logged('Push', '2026-12-06T18:00Z', ['bench-press', 85, 5, 'PR']);
  await pushChanges(
    lifter.api,
    logged('Push', '2026-11-02T18:00Z', ['bench-press', 80, 8, 'PR']),
    deleted,
    logged('Heavy day', '2027-01-09T18:00Z', ['bench-press', 90, 3, 'PR']),
    logged('Pull', '2027-01-11T18:00Z', ['pull-up', 0, 12, 'PR']),
    { kind: 'deletion', id: deleted.id, entries: [] },
  );
  const page = await openApp(lifter, { now, path: '/records' });
  await expect(button(page, / record, /)).toContainText([/Pull Up.*12 reps/, /Bench Press.*90 kg/]);
  await field(page, 'Search records').fill('benhc');
  await expect(button(page, / record, /)).toHaveCount(1);
  await press(page, / record, /);

  const chart = page.getByRole('slider', { name: 'Heaviest: 90 kg, up 10 kg since 2 Nov' });
  await chart.hover({ position: { x: 45, y: 60 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 180, y: 60 } });
  await expect(chart).toHaveAttribute('aria-valuetext', '85 kg, Sun 6 Dec');
  await page.mouse.up();

  await expect(button(page, / kg × /)).toContainText(['90 kg × 3', '80 kg × 8']);
  await expect(shown(page, '85 kg × 5')).toBeVisible();
  await expect(button(page, '85 kg × 5')).toBeHidden();

  await choose(page, 'By reps');
  await expect(button(page, / reps: /)).toHaveCount(2);
  await press(page, '3 reps: 90 kg');
  await expect(shown(page, 'Heavy day')).toBeVisible();
});

test('history past 90 days shows as locked until the lifter subscribes', async ({ openApp, newLifter }) => {
  const lifter = await newLifter();
  await pushChanges(
    lifter.api,
    logged('Day 91', '2026-10-13T18:00Z', ['squat', 100, 7, 'PR'], ['deadlift', 150, 1, 'PR']),
    logged('Day 90', '2026-10-14T18:00Z', ['squat', 110, 5, 'PR']),
  );
  const page = await openApp(lifter, { now });
  await expect(button(page, /^Day 90/)).toContainText('550 kg');
  await expect(button(page, /^Day 91.*locked$/)).not.toContainText('kg');
  await expect(shown(page, '2 workouts · totals locked')).toBeVisible();
  await press(page, /^Day 91/);
  await expect(shown(page, 'Rackmates Premium')).toBeVisible();
  await press(page, 'Close');

  await openTab(page, 'Profile');
  await expect(page.getByRole('group', { name: 'Volume: 1,400 kg' })).toBeVisible();

  await openTab(page, 'Progress');
  await expect(button(page, 'Deadlift record, 150 kg')).toBeVisible();
  await press(page, 'Squat record, 110 kg');
  await expect(shown(page, '1 earlier step locked')).toBeVisible();
  await expect(shown(page, '100 kg × 7')).toBeHidden();
  await press(page, 'Back');

  await choose(page, 'Month');
  await press(page, 'Previous period', 'Previous period');
  await expect(shown(page, 'Comparison locked')).toBeVisible();
  await press(page, 'Previous period');
  await expect(shown(page, 'This period is locked')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);

  await press(page, 'Unlock all history', /^Subscribe for/);
  await expectTotals(page, 'Workouts: 2', 'Volume: 1,400 kg');
  await openTab(page, 'Log');
  await expect(button(page, /^Day 91/)).toContainText('850 kg');
});
