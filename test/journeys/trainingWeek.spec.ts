import { DAY, HOUR } from '@rackmates/core/time/spans';
import { startRivalry } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { flip } from '../support/devControls';
import { button, expect, openTab, press, shown, test } from './fixtures';
import { finishWorkout, logSet, startWorkout, typeInto } from './steps/logging';

const MONDAY = Date.parse('2027-02-01T17:00Z');

/** Backgrounds every app, moves all clocks to `instant`, and foregrounds the apps without a restart. */
async function resumeAt(instant, server, pages) {
  for (const page of pages) await flip(page, { awake: false });
  server.clock.set(instant);
  await server.runJobs();
  for (const page of pages) {
    await page.clock.setSystemTime(instant);
    await flip(page, { awake: true });
  }
}

async function repeatWorkout(page, weight) {
  await press(page, /^Start next/);
  await typeInto(button(page, 'Set 1 weight'), weight);
  await press(page, 'Check set 1');
  await finishWorkout(page);
  await press(page, 'Done');
}

test('rivals in lb and kg see the same week, each in their own unit', async ({
  server,
  newLifter,
  openApp,
}) => {
  test.slow();
  server.clock.set(MONDAY - HOUR);
  const ada = await newLifter({ displayName: 'Ada', unit: 'lb', timeZone: 'America/New_York' });
  const bo = await newLifter({ displayName: 'Bo', unit: 'kg', timeZone: 'Europe/Berlin' });
  await startRivalry(server, ada, [bo]);
  server.clock.set(MONDAY);
  const adaPage = await openApp(ada, { now: MONDAY, timezoneId: 'America/New_York', locale: 'en-US' });
  const boPage = await openApp(bo, { now: MONDAY, timezoneId: 'Europe/Berlin' });
  const pages = [adaPage, boPage];

  for (const [page, weight] of [
    [adaPage, 225],
    [boPage, 100],
  ]) {
    await startWorkout(page, 'Bench Press');
    await logSet(page, { weight, reps: 5 });
    await finishWorkout(page);
    await press(page, 'Done');
  }
  await resumeAt(MONDAY + 2 * DAY, server, pages);
  await repeatWorkout(adaPage, 230);
  await repeatWorkout(boPage, 105);
  await resumeAt(MONDAY + 4 * DAY, server, pages);
  await repeatWorkout(adaPage, 235);
  await repeatWorkout(boPage, 102.5);
  await expect(shown(adaPage, '3 workouts · 3,450 lb')).toBeVisible();
  await expect(shown(boPage, '3 workouts · 1,537.5 kg')).toBeVisible();
  await openTab(boPage, 'Compete');
  await expect(shown(boPage, '25 XP behind Ada')).toBeVisible();

  await resumeAt(MONDAY + 8 * DAY, server, pages);
  await expect(shown(adaPage, 'Last week')).toBeVisible();
  await openTab(adaPage, 'Compete');
  for (const page of pages) {
    await page.getByRole('tab', { name: 'Rivalries' }).click();
    await press(page, /^Volume rivalry/);
  }
  await expect(shown(adaPage, 'Winner with 3,450 lb')).toBeVisible();
  await expect(shown(boPage, 'Winner with 1,565 kg')).toBeVisible();
});
