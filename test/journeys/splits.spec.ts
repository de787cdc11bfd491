import type { Page } from '@playwright/test';
import { uploadSplit } from '@rackmates/dev/sampleCrew/premium';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { grantPremium } from '@rackmates/dev/server/grantPremium';
import { aSplit } from '../../core/test/splitBuilders';
import { changeDevState, flip, readDevState } from '../support/devControls';
import { pastWorkout, straightSets } from '../support/pastWorkout';
import { test as base, button, expect, field, openTab, press, shown } from './fixtures';
import { exerciseCard } from './steps/logging';

// Berlin's clocks go forward within the eight weeks that follow.
const MONDAY_MORNING = Date.parse('2027-03-01T08:00:00+01:00');
const inBerlin = { now: MONDAY_MORNING, timezoneId: 'Europe/Berlin' };
const WALL_CLOCK = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Berlin',
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

const test = base.extend({
  async lifter({ server, newLifter }, provide) {
    server.clock.set(MONDAY_MORNING);
    const lifter = await newLifter();
    await grantPremium(server, lifter);
    await provide(lifter);
  },
});

const eventsIn = async (page: Page) => (await readDevState(page, 'calendar')).events;

/** Counts the calendar's events by weekday, time and title. */
const expectCalendar = (page: Page, counts: Record<string, number>) =>
  expect
    .poll(async () => {
      const names = (await eventsIn(page)).map(
        ({ startsAt, title }) => `${WALL_CLOCK.format(startsAt)} ${title}`,
      );
      return Object.fromEntries(names.map((name) => [name, names.filter((other) => other === name).length]));
    })
    .toEqual(counts);

const expectEventCount = (page: Page, count: number) => expect.poll(() => eventsIn(page)).toHaveLength(count);

test('acceptance 10: scheduling a Mon, Wed and Fri split puts 24 events in the calendar', async ({
  openApp,
  lifter,
}) => {
  const dentist = {
    title: 'Dentist',
    notes: '',
    startsAt: Date.parse('2027-03-02T09:00Z'),
    endsAt: Date.parse('2027-03-02T10:00Z'),
  };
  const page = await openApp(lifter, { ...inBerlin, devState: { calendar: { events: [dentist] } } });
  await openTab(page, 'Profile');
  await press(page, 'Splits', 'Push Pull Legs', 'Next', 'Save split', 'Schedule');
  await expect(shown(page, '24 sessions ahead in your calendar')).toBeVisible();
  await expectCalendar(page, {
    'Tue 10:00 Dentist': 1,
    'Mon 18:00 Push · Push Pull Legs': 8,
    'Wed 18:00 Pull · Push Pull Legs': 8,
    'Fri 18:00 Legs · Push Pull Legs': 8,
  });

  await test.step('a failure halfway and an event deleted by hand double nothing', async () => {
    await changeDevState(page, 'calendar', {
      failsHalfway: true,
      events: (await eventsIn(page)).slice(0, -1),
    });
    await page.getByLabel('Time of day').fill('19:30');
    await press(page, 'Schedule again');
    await expect(shown(page, /calendar is missing \d+ sessions/)).toBeVisible();
    await changeDevState(page, 'calendar', { failsHalfway: false });
    await press(page, 'Schedule again');
    await expectEventCount(page, 25);
  });

  await test.step('an edit replaces the events', async () => {
    await press(page, 'Split options', 'Edit split', 'Less training');
    await field(page, 'Split name').fill('Twice');
    await press(page, /^Day 2 weekday/, 'Saturday', 'Next', 'Save split');
    await expectCalendar(page, {
      'Tue 10:00 Dentist': 1,
      'Mon 19:30 Push · Twice': 8,
      'Sat 19:30 Pull · Twice': 8,
    });
  });

  await press(page, 'Split options', 'Delete split', 'Delete');
  await expectCalendar(page, { 'Tue 10:00 Dentist': 1 });
});

test('with calendar access denied, a split built from scratch is saved with a notice and starts from Log', async ({
  openApp,
  lifter,
}) => {
  const lastWeek = { startedAt: Date.parse('2027-02-22T17:00Z') };
  await uploadTraining(lifter, [pastWorkout({ squat: straightSets(3, 102.5, 5) }, lastWeek)]);
  const page = await openApp(lifter, { ...inBerlin, path: '/splits', switches: { calendar: false } });
  await press(page, 'New split', 'From scratch', 'Less training', 'Less training', 'Next');
  await expect(shown(page, 'Name your split')).toBeVisible();
  await field(page, 'Split name').fill('Basics');
  await field(page, 'Day 1 name').fill('Heavy');
  await press(page, 'Next', 'Save split');
  await expect(shown(page, 'Add at least one exercise')).toBeVisible();
  await press(page, 'Add exercises to Heavy');
  for (const name of ['Deadlift', 'Squat']) {
    await field(page, 'Search exercises').fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await press(page, /^Add 2/, 'Move Squat up', 'Close', 'Keep editing', 'Save split', 'Schedule');
  await expect(shown(page, 'Saved without events: calendar access is off.')).toBeVisible();
  expect(await eventsIn(page)).toEqual([]);

  await flip(page, { awake: false });
  await flip(page, { calendar: true, awake: true });
  await expectCalendar(page, { 'Mon 18:00 Heavy · Basics': 8 });

  await press(page, 'Back', 'Back');
  await expect(shown(page, 'Squat, Deadlift')).toBeVisible();
  await press(page, 'Start Heavy');
  await expect(button(exerciseCard(page, 'Squat'), 'Set 1 weight')).toHaveText('102.5');
});

test('a second device leaves the calendar to the first, which follows the sync switch and extends in the last week', async ({
  openApp,
  lifter,
}) => {
  const split = aSplit();
  await uploadSplit(lifter, split);
  const phone = await openApp(lifter, { ...inBerlin, path: `/splits/${split.id}` });
  await press(phone, 'Schedule');
  await expect(shown(phone, '24 sessions ahead')).toBeVisible();
  await phone.goto('/settings');
  await expect(shown(phone, 'All synced')).toBeVisible();

  const tablet = await openApp(lifter, { ...inBerlin, path: `/splits/${split.id}` });
  await expect(shown(tablet, 'Scheduled on another device')).toBeVisible();
  expect(await eventsIn(tablet)).toEqual([]);

  await phone.getByRole('switch', { name: 'Calendar sync' }).click();
  await expectEventCount(phone, 0);
  await phone.getByRole('switch', { name: 'Calendar sync' }).click();
  await expectEventCount(phone, 24);
  await expect(shown(phone, 'All synced')).toBeVisible();

  await phone.clock.setSystemTime('2027-04-20T08:00Z');
  await phone.goto('/');
  await press(phone, 'Extend', 'Extend schedule');
  await expectEventCount(phone, 22 + 24);
});
