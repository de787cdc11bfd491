import { userRoutes } from '@rackmates/core/users/contract';
import { unzipSync } from 'fflate';
import { sampleExport, strongFile } from '../../core/test/importing';
import { flip } from '../support/devControls';
import { trainAndPost } from '../support/posting';
import { strongHistory } from '../support/strongHistory';
import { pullPage } from '../support/training';
import { button, expect, field, press, shown, test } from './fixtures';
import { answerWith, chooseFile, exportedText, readExportedFile } from './steps/transfer';

const setsOnServer = async (lifter) => (await pullPage(lifter.api)).workouts.flatMap(({ sets }) => sets);

test('a Strong file is checked, imported offline, uploaded, and adds nothing a second time', async ({
  openApp,
  newLifter,
}) => {
  const later = '03/09/2026 18:00';
  const file = strongFile(
    { date: '03/02/2026 18:00', weight: 90 },
    { date: later, weight: 860 },
    { date: later, exercise: 'The Blue Machine', weight: 40 },
    { date: later, exercise: 'Tyre Flip', weight: 350 },
    { date: later, exercise: 'Plank', weight: 0, reps: 0, seconds: 60 },
  );
  const lifter = await newLifter();
  const page = await openApp(lifter);
  await press(page, /^Import/);
  await expect(button(page, 'Choose file')).toBeEnabled();
  await flip(page, { network: false });

  await chooseFile(page, 'Name,Amount\nRent,900');
  await expect(page.getByRole('alert')).toContainText('not a CSV export');

  await chooseFile(page, file);
  await answerWith(page, /Mar/);
  await expect(page.getByRole('radio', { name: /^Pounds.*390 kg × 5/ })).not.toBeChecked();
  await expect(button(page, 'Continue')).toBeDisabled();
  await answerWith(page, 'Kilograms');

  await expect(page.getByRole('group', { name: 'Can’t be kept' })).toContainText('Timed or distance sets');
  await expect(page.getByRole('switch', { name: '860 kg × 5' })).not.toBeChecked();
  await page.getByRole('switch', { name: '350 kg × 5' }).click();
  await press(page, 'Match The Blue Machine');
  await field(page, 'Search exercises').fill('pec deck');
  await press(page, 'Pec Deck');
  await expect(button(page, 'The Blue Machine, matched to Pec Deck')).toBeVisible();
  await press(page, 'Import 2 workouts', 'Open Log');
  await expect(shown(page, 'No workouts yet')).toBeHidden();

  await flip(page, { network: true });
  await expect.poll(() => setsOnServer(lifter)).toHaveLength(4);
  const { profile, exercises, records } = await lifter.api.call(userRoutes.export);
  expect(profile.xp).toBe(0);
  expect(exercises).toMatchObject([{ name: 'Tyre Flip', historyOnly: true }]);
  expect(Object.fromEntries(records.map(({ exerciseId, weightKg }) => [weightKg, exerciseId]))).toEqual({
    90: 'bench-press',
    40: 'pec-deck',
    350: exercises[0].id,
  });

  await page.goto('/import');
  await chooseFile(page, file);
  await answerWith(page, /Mar/);
  await answerWith(page, 'Kilograms');
  await expect(shown(page, 'Nothing new in this file')).toBeVisible();
});

test('an import cut short by a full phone is finished by running it again', async ({
  openApp,
  newLifter,
}) => {
  const file = strongHistory(1200).replace('Weight', 'Weight (kg)');
  const lifter = await newLifter();
  const page = await openApp(lifter, { path: '/import' });
  await chooseFile(page, file);
  await flip(page, { storage: false });
  await press(page, /^Import \d+ workouts/);
  await expect(page.getByRole('alert')).toContainText('could not save');

  await flip(page, { storage: true });
  await page.reload();
  await chooseFile(page, file);
  await press(page, /^Import \d+ workouts/);
  await expect(shown(page, 'Your history is in')).toBeVisible();
  await expect.poll(async () => (await setsOnServer(lifter)).length).toBe(1200);
});

test('both exports hold unsent work, and the CSV imports into another account', async ({
  openApp,
  newLifter,
}) => {
  const [lifter, other] = [await newLifter({ handle: 'noor' }), await newLifter()];
  const page = await openApp(lifter, { path: '/import' });
  // Uploads hang, so the server never has these workouts.
  await page.route('**/sync/workouts', () => undefined);
  await chooseFile(page, sampleExport('hevy-lb.csv'));
  await press(page, 'Import 2 workouts');
  await expect(shown(page, 'Your history is in')).toBeVisible();

  await page.goto('/export');
  const account = JSON.parse(await exportedText(page, 'Export JSON'));
  expect(account).toMatchObject({
    profile: { handle: 'noor' },
    exercises: [{ historyOnly: true }],
    posts: [],
  });
  expect(account.workouts.map(({ name }) => name).sort()).toEqual(['Arms 💪', 'Back']);
  expect(await setsOnServer(lifter)).toEqual([]);

  await flip(page, { network: false });
  await expect(button(page, 'Export JSON')).toBeDisabled();
  const csv = await exportedText(page, 'Export CSV');

  const otherPhone = await openApp(other, { path: '/import', timezoneId: 'Asia/Kolkata' });
  await chooseFile(otherPhone, csv);
  await press(otherPhone, 'Import 2 workouts');
  const lifts = (sets) =>
    sets.map(({ weightKg, reps, label, completedAt }) => [completedAt, weightKg, reps, label].join()).sort();
  await expect
    .poll(async () => lifts(await setsOnServer(other)))
    .toEqual(lifts(account.workouts.flatMap(({ sets }) => sets)));
});

test('posted selfies are exported as a ZIP archive', async ({ openApp, newLifter }) => {
  const lifter = await newLifter();
  const { imageKey } = await trainAndPost(lifter);
  const page = await openApp(lifter, { path: '/export' });
  const archive = unzipSync(await readExportedFile(page, 'Export ZIP'));
  expect(Object.keys(archive)).toEqual([expect.stringContaining(`${imageKey}.jpg`), 'posts.json']);
});
