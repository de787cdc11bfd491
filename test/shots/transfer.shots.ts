import { strongFile } from '../../core/test/importing';
import { button, expect, press, shown, test } from '../journeys/fixtures';
import { answerWith, chooseFile } from '../journeys/steps/transfer';
import { flip } from '../support/devControls';
import { strongHistory } from '../support/strongHistory';
import { shoot } from './shoot';

const oddities = strongFile(
  { weight: 860 },
  { exercise: 'Pull Up', weight: 0, reps: 88 },
  { exercise: 'Single Arm Cable Triceps Extension Across The Body', weight: 7.5 },
  { exercise: 'Leg Press by the Window', weight: 140 },
  { exercise: 'Plank', reps: 0, seconds: 60 },
  { exercise: 'Crunch', reps: 2020 },
);

test('importing and exporting', async ({ openApp, newLifter }) => {
  const file = strongHistory(4000).replace(/.*/, oddities);
  const page = await openApp(await newLifter(), { path: '/import' });
  await expect(button(page, 'Choose file')).toBeEnabled();
  await shoot(page, 'import-start');

  await chooseFile(page, 'Name,Amount\nRent,900');
  await shoot(page, 'import-refused');
  await chooseFile(page, strongFile({ date: '02/03/2026 18:00' }));
  await shoot(page, 'import-date');
  await press(page, 'Back');

  await chooseFile(page, file);
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await shoot(page, 'import-unit');
  await press(page, 'Continue');
  await shown(page, 'Possible typos').waitFor();
  await shoot(page, 'import-preview');
  await button(page, /^Show \d+ more/)
    .last()
    .scrollIntoViewIfNeeded();
  await shoot(page, 'import-preview-matches');

  await press(page, /^Import \d+ workouts/);
  await shown(page, 'Your history is in').waitFor();
  await shoot(page, 'import-done');

  await page.reload();
  await chooseFile(page, file);
  await answerWith(page, 'Kilograms');
  await shown(page, 'Nothing new').waitFor();
  await shoot(page, 'import-nothing-new');

  await page.goto('/export');
  await button(page, 'Export CSV').waitFor();
  await shoot(page, 'export');
  await page.route('**/me/export', () => undefined);
  await press(page, 'Export JSON');
  await shoot(page, 'export-preparing');
  await press(page, 'Stop');
  await flip(page, { network: false });
  await shoot(page, 'export-offline');
});
