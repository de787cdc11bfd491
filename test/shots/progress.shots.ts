import type { Page } from '@playwright/test';
import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { grantPremium } from '@rackmates/dev/server/grantPremium';
import { randomUUID } from 'node:crypto';
import { aWorkout } from '../../core/test/builders';
import { button, field, openTab, press, shown, test } from '../journeys/fixtures';
import { choose, tapChart } from '../journeys/steps/progress';
import { flip } from '../support/devControls';
import { pushChanges, wholeWorkout } from '../support/training';
import { shoot } from './shoot';

const now = Date.parse('2027-01-07T19:00Z');
test.beforeEach(({ server }) => server.clock.set(now));

const scrollTo = (page: Page, text: string | RegExp) =>
  shown(page, text).evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView();
  });

test('a new lifter', async ({ openApp, newLifter }) => {
  const page = await openApp(await newLifter({ displayName: 'Noor', handle: 'noor_lifts' }), { now });
  await shown(page, 'No workouts yet').waitFor();
  await shoot(page, 'log-empty');
  await openTab(page, 'Progress');
  await shoot(page, 'progress-empty');
  await press(page, 'Records');
  await shoot(page, 'records-empty');
  await press(page, 'Back');
  await openTab(page, 'Profile');
  await shoot(page, 'profile-new');
});

test('over a year of training', async ({ openApp, newLifter, server }) => {
  const noor = await newLifter({ displayName: 'Noor', handle: 'noor_lifts' });
  await grantPremium(server, noor);
  await uploadTraining(noor, sampleTraining({ workouts: 200, until: now }));
  const page = await openApp(noor, { now });
  await button(page, 'Sync: All synced').waitFor();
  await shoot(page, 'log');
  await press(page, 'Calendar', 'Previous month');
  await shoot(page, 'log-calendar');
  await press(page, 'Close');

  await openTab(page, 'Progress');
  await shoot(page, 'progress-week');
  await choose(page, 'Year');
  await press(page, 'Previous period');
  await tapChart(page, 0.6);
  await shoot(page, 'progress-bar');
  await choose(page, 'Custom');
  await shoot(page, 'progress-custom');
  await choose(page, 'Month');
  await press(page, 'Previous period');
  await shoot(page, 'progress-month');
  await scrollTo(page, 'Sets by muscle');
  await shoot(page, 'progress-muscles');
  await press(page, /^Chest, /);
  await shoot(page, 'progress-muscle');
  await press(page, 'Close');
  await scrollTo(page, /^Exercises$/);
  await shoot(page, 'progress-lists');

  await press(page, 'Records');
  await shoot(page, 'records');
  await field(page, 'Search records').fill('bench');
  await press(page, /^Bench Press record/);
  await choose(page, 'Heaviest');
  await shoot(page, 'record-climb');
  await choose(page, 'Est. 1RM');
  await tapChart(page, 0.5);
  await shoot(page, 'record-scrubbed');
  await choose(page, 'By reps');
  await shoot(page, 'record-by-reps');
  await press(page, 'Back', 'Back');

  await openTab(page, 'Profile');
  await shoot(page, 'profile');
  await scrollTo(page, 'The ladder');
  await shoot(page, 'profile-ladder');
  await flip(page, { network: false });
  await press(page, 'Edit profile');
  await shoot(page, 'profile-edit-offline');
  await press(page, 'Back');
  await openTab(page, 'Log');
  await shoot(page, 'log-offline');
});

test('the free window', async ({ openApp, newLifter }) => {
  const theo = await newLifter({ unit: 'lb' });
  await uploadTraining(theo, sampleTraining({ workouts: 30, workoutsPerWeek: 1.3, until: now, unit: 'lb' }));
  const page = await openApp(theo, { now, locale: 'en-US' });
  await button(page, 'Sync: All synced').waitFor();
  await press(page, 'Calendar', 'Previous month', 'Previous month', 'Previous month');
  await shoot(page, 'log-calendar-locked');
  await button(page, /2026: (Push|Pull|Legs)$/)
    .first()
    .click();
  await shoot(page, 'log-locked');
  await openTab(page, 'Progress');
  await choose(page, 'All');
  await shoot(page, 'progress-locked');
  await press(page, 'Show the last 90 days');
  await shoot(page, 'progress-90-days');
  await page.goto('/records/squat');
  await shown(page, 'How it climbed').waitFor();
  await shoot(page, 'record-locked');
});

test('long names and large numbers', async ({ openApp, newLifter }) => {
  const lifter = await newLifter({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Roe',
    handle: 'wwwwwwwwww_wwwwwwwww',
    unit: 'lb',
    bodyWeightKg: 180,
  });
  const exercise = {
    id: randomUUID(),
    name: 'Wide-Stance Banded Machine Hack Squat WW',
    primaryMuscle: 'hamstrings',
    secondaryMuscles: [],
    equipment: 'machine',
    loadType: 'weighted',
    historyOnly: false,
    createdAt: now,
    deletedAt: null,
  };
  const sets = Array.from({ length: 480 }, (_, n) => ({
    exerciseId: exercise.id,
    weightKg: 997.5,
    reps: 99,
    isPr: n === 0,
  }));
  const workout = aWorkout({
    name: 'Wednesday marathon with the whole crew at the old gym',
    startedAt: now - 9e7,
    sets,
  });
  await pushChanges(
    lifter.api,
    { kind: 'exercise', id: exercise.id, value: exercise, edited: [] },
    wholeWorkout(workout),
  );
  const page = await openApp(lifter, { now });
  await button(page, 'Sync: All synced').waitFor();
  await shoot(page, 'log-long');
  await openTab(page, 'Profile');
  await shoot(page, 'profile-long');
  await openTab(page, 'Progress');
  await shoot(page, 'progress-long');
  await press(page, / record, /);
  await shoot(page, 'record-single-point');
});

test('history that is slow to read, or cannot be read', async ({ openApp, newLifter }) => {
  const lifter = await newLifter();
  await uploadTraining(lifter, sampleTraining({ workouts: 90, until: now }));
  const page = await openApp(lifter, { now });
  await button(page, 'Sync: All synced').waitFor();
  for (const state of ['loading', 'failed']) {
    await page.goto('/records/squat');
    await shown(page, 'How it climbed').waitFor();
    await page.evaluate((fails) => {
      IDBObjectStore.prototype.get = () => {
        if (fails) throw new Error('Unreadable');
        return {};
      };
    }, state === 'failed');
    await choose(page, 'By reps');
    await shoot(page, `record-${state}`);
  }
});
