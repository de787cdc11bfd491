import { randomUUID } from 'node:crypto';
import { resizeWeek } from '@rackmates/core/splits/building';
import { STARTERS } from '@rackmates/core/splits/starters';
import { dayOf, shiftDay } from '@rackmates/core/time/day';
import { uploadSplit } from '@rackmates/dev/sampleCrew/premium';
import { grantPremium, lapsePremium } from '@rackmates/dev/server/grantPremium';
import { aSplit } from '../../core/test/splitBuilders';
import { button, press, shown, test } from '../journeys/fixtures';
import { flip } from '../support/devControls';
import { shoot } from './shoot';

const LONG_NAME = 'Powerbuilding for the long winter months';

test('building and scheduling a split', async ({ openApp, newLifter, server }) => {
  const lifter = await newLifter();
  await grantPremium(server, lifter);
  const page = await openApp(lifter, { path: '/splits', switches: { calendar: false } });
  await button(page, 'New split').waitFor();
  await shoot(page, 'splits-empty');
  await press(page, 'New split');
  await shoot(page, 'splits-builder-start');
  await press(page, 'Push Pull Legs');
  await shoot(page, 'splits-builder-week');
  await press(page, /^Day 3 weekday/);
  await shoot(page, 'splits-builder-weekday');
  await shown(page, 'Saturday').click();
  await press(page, 'Next');
  await shoot(page, 'splits-builder-exercises');
  await press(page, 'Save split');
  await shoot(page, 'splits-preview');
  await press(page, 'Schedule');
  await shown(page, /calendar access is off/).waitFor();
  await shoot(page, 'splits-calendar-denied');
  await flip(page, { calendar: true });
  await press(page, 'Schedule again');
  await shown(page, /in your calendar/).waitFor();
  await shoot(page, 'splits-scheduled');
  await page.goto(`/splits/${randomUUID()}`);
  await shown(page, 'This split was deleted').waitFor();
  await shoot(page, 'splits-deleted');
});

test('several splits, long names, the last week and a lapse', async ({ openApp, newLifter, server }) => {
  const lifter = await newLifter();
  await grantPremium(server, lifter);
  const daysOf = (rotation, count) => resizeWeek([], count, { rotation, newId: randomUUID });
  for (const { name, rotation, daysPerWeek } of STARTERS) {
    await uploadSplit(lifter, aSplit({ name, days: daysOf(rotation, daysPerWeek) }));
  }
  const longDay = { ...aSplit().days[0], name: 'Shoulders, triceps and a little bit more' };
  const days = daysOf([], 7).map(({ id, weekday }) => ({ ...longDay, id, weekday }));
  await uploadSplit(
    lifter,
    aSplit({
      name: LONG_NAME,
      days,
      calendarDeviceId: randomUUID(),
      startDate: shiftDay(dayOf(Date.now()), -52),
    }),
  );

  const page = await openApp(lifter);
  await button(page, 'Extend').waitFor();
  await shoot(page, 'splits-today');
  await press(page, 'Extend');
  await shoot(page, 'splits-last-week');
  await press(page, 'Split options');
  await shoot(page, 'splits-menu');
  await page.goto('/splits');
  await button(page, LONG_NAME).waitFor();
  await shoot(page, 'splits');
  await lapsePremium(server, lifter);
  await page.reload();
  await button(page, 'Renew').waitFor();
  await press(page, 'Upper Lower');
  await shoot(page, 'splits-locked');
});
