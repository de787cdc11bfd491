import { POLL_EVERY } from '@rackmates/core/crew/presence';
import { DAY } from '@rackmates/core/time/spans';
import { challenge, say, startRivalry } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { grantPremium } from '@rackmates/dev/server/grantPremium';
import { unfriend } from '@rackmates/mobile/src/api/crew';
import { fetchMessages, fetchRivalries } from '@rackmates/mobile/src/api/rivalries';
import { readRivalry, setsOf, train, volumeOf } from '../support/competing';
import { liftersNamed } from '../support/lifters';
import { flip } from '../support/devControls';
import { button, expect, field, openTab, press, shown, test } from './fixtures';
import { logSet, startWorkout } from './steps/logging';

const RIVALRIES = '/compete?segment=rivalries';

const rival = (page, name) => page.getByRole('checkbox', { name, exact: true });
const question = (page) => page.getByRole('dialog', { name: /\?$/ });
const standing = (page, name) => page.getByRole('listitem', { name });

test('acceptance 6: New rivalry opens the paywall for a free lifter, and the form after a purchase', async ({
  server,
  openApp,
}) => {
  const [omar, theo] = await liftersNamed(server, 'Omar', 'Theo');
  await makeFriends(omar, theo);
  const page = await openApp(omar);
  await openTab(page, 'Compete');
  await page.getByRole('tab', { name: 'Rivalries' }).click();
  await press(page, 'New rivalry');
  await expect(shown(page, 'Rackmates Premium')).toBeVisible();

  await press(page, /^Subscribe for/);
  await page.getByRole('radio', { name: 'Sessions' }).click();
  await rival(page, 'Theo').click();
  await press(page, 'Send challenge');
  await expect(shown(page, 'Waiting for Theo')).toBeVisible();
  expect(await fetchRivalries(theo.api)).toMatchObject([{ metric: 'sessions', myStatus: 'invited' }]);
});

test('acceptance 7: when the end time passes, the higher volume is shown as the winner', async ({
  server,
  openApp,
}) => {
  const [noor, theo] = await liftersNamed(server, 'Noor', 'Theo');
  const { id, endAt } = await startRivalry(server, noor, [theo]);
  await train(server, noor, volumeOf(500));
  const page = await openApp(noor, { path: `/rivalries/${id}` });
  await expect(standing(page, '1st, You, 500 kg')).toBeVisible();

  await train(server, theo, volumeOf(800));
  await expect(standing(page, '1st, Theo, 800 kg')).toBeVisible();
  await expect(shown(page, 'Theo took the lead')).toBeVisible();

  server.clock.set(endAt);
  await server.runJobs();
  await expect(shown(page, 'Theo won')).toBeVisible();
  expect(await readRivalry(theo, id)).toMatchObject({ state: 'ended' });
  await press(page, 'Rematch');
  await expect(rival(page, 'Theo')).toBeChecked();
});

test('acceptance 9: third last week and first now shows an up arrow', async ({ server, openApp }) => {
  const thursday = Date.parse('2027-01-14T12:00Z');
  server.clock.set(thursday - 8 * DAY);
  const [ines, noor, theo] = await liftersNamed(server, 'Ines', 'Noor', 'Theo');
  await makeFriends(noor, ines, theo);
  for (const [index, lifter] of [ines, noor, theo].entries()) await train(server, lifter, setsOf(index + 1));
  server.clock.set(thursday);
  await train(server, noor, setsOf(1));
  const page = await openApp(noor, { path: '/compete', now: thursday });
  await expect(button(page, /^1st, You/)).toBeVisible();

  await train(server, ines, setsOf(10));
  await expect(button(page, '1st, Ines, 60 XP, up 2 places')).toBeVisible();
  await expect(shown(page, '9 XP behind Ines')).toBeVisible();
  await press(page, 'Earlier week');
  await expect(button(page, /^3rd, Ines, 51 XP/)).toBeVisible();
});

test('Summary says whom a workout passed, and a double-tapped Finish posts one card', async ({
  server,
  openApp,
}) => {
  const [noor, theo] = await liftersNamed(server, 'Noor', 'Theo');
  const { id } = await startRivalry(server, noor, [theo]);
  await train(server, theo, volumeOf(300));
  const page = await openApp(noor);
  await startWorkout(page, 'Bench Press');
  await logSet(page, { weight: 80, reps: 5 });
  await button(page, 'Finish').dblclick();
  await expect(shown(page, 'You passed Theo on the weekly board')).toBeVisible();
  await expect(shown(page, '100 kg ahead of Theo')).toBeVisible();
  expect(await readRivalry(theo, id)).toMatchObject({ unread: 1 });
});

test('a free lifter joins from the badge, and chats offline on a small phone', async ({
  server,
  openApp,
}) => {
  const [ines, lou] = await liftersNamed(server, 'Ines', 'Lou');
  const page = await openApp(lou, { path: RIVALRIES });
  await expect(shown(page, 'No rivalries yet')).toBeVisible();
  const { id } = await challenge(server, ines, [lou]);
  await say(ines, id, 'Ready?');
  await expect(page.getByRole('tab', { name: 'Compete' })).toContainText('1');
  await press(page, 'Join Volume rivalry', /^Volume rivalry.*1 unread/);
  await expect(shown(page, 'Ready?')).toBeVisible();
  await expect.poll(async () => (await readRivalry(lou, id)).unread).toBe(0);

  await flip(page, { network: false });
  await expect(shown(page, /^Offline/)).toBeVisible();
  // What a 320 × 568 phone has left above its keyboard.
  await page.setViewportSize({ width: 320, height: 310 });
  await field(page, 'Message').fill('Born ready');
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
  await press(page, 'Send');
  await expect(shown(page, 'Sends when you’re back online')).toBeVisible();

  await say(ines, id, 'Hello?');
  await flip(page, { network: true });
  await expect(shown(page, 'Hello?')).toBeVisible();
  await expect.poll(async () => (await fetchMessages(ines.api, id)).messages.length).toBe(3);
  await expect(shown(page, 'Born ready')).toHaveCount(1);
});

test('a lifter pages back, blocks a rival, leaves, declines and cancels', async ({ server, openApp }) => {
  const [noor, theo, ines] = await liftersNamed(server, 'Noor', 'Theo', 'Ines');
  const { id } = await startRivalry(server, noor, [theo]);
  for (let line = 1; line <= 42; line++) await say(theo, id, `Line ${line}`);
  await challenge(server, noor, [ines], { metric: 'sessions' });
  await challenge(server, ines, [noor], { metric: 'muscle', muscle: 'core' });
  const page = await openApp(noor, { path: RIVALRIES });
  await press(page, /^Volume rivalry.*42 unread/);
  await button(page, 'Theo: Line 42').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(button(page, 'Theo: Line 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await press(page, 'Theo: Line 1', 'Block');
  await press(question(page), 'Block');
  await expect(shown(page, /^Line /)).toHaveCount(0);

  await press(page, 'Rivalry options', 'Leave rivalry', 'Leave', 'Decline Core rivalry', 'Decline');
  await press(page, /^Sessions rivalry/, 'Rivalry options', 'Cancel rivalry');
  await press(question(page), 'Cancel rivalry');
  await expect(button(page, 'Try again')).toBeVisible();
  expect(await fetchRivalries(noor.api)).toMatchObject([{ state: 'cancelled' }]);
});

test('a tenth invitee, a bad end date and a non-friend are each refused at the field, and the form is kept', async ({
  server,
  openApp,
}) => {
  const [noor, ...friends] = await liftersNamed(server, 'Noor', ...'ABCDEFGHIJ');
  await grantPremium(server, noor);
  await makeFriends(noor, ...friends);
  const page = await openApp(noor, { path: '/new-rivalry' });
  for (const name of 'ABCDEFGHIJ') await rival(page, name).click();
  await expect(shown(page, 'Invite up to 9 friends')).toBeVisible();
  await rival(page, 'J').click();

  // The phone's date is now too far behind for the two weeks that it asks for.
  server.clock.advance(9 * DAY);
  await press(page, 'Send challenge');
  await expect(shown(page, 'Pick a day 1 to 8 weeks from today')).toBeVisible();
  await page.getByRole('checkbox', { name: '4 weeks' }).click();

  await unfriend(friends[0].api, noor.me.id);
  await press(page, 'Send challenge');
  await expect(shown(page, 'You can only invite friends')).toBeVisible();
  await rival(page, 'A').click();
  await press(page, 'Send challenge');
  await expect(shown(page, 'Waiting for B, C and 6 others')).toBeVisible();
});

test('Rivalry Detail polls for new messages while the socket is disconnected', async ({
  openApp,
  newLifter,
  server,
}) => {
  const [viewer, sender] = [await newLifter(), await newLifter()];
  const { id } = await startRivalry(server, viewer, [sender]);
  await say(sender, id, 'First message');
  const page = await openApp(viewer, {
    path: `/rivalries/${id}`,
    switches: { socket: false },
    now: Date.now(),
  });
  await shown(page, 'First message').waitFor();
  await say(sender, id, 'Still here');
  await expect(async () => {
    await page.clock.fastForward(POLL_EVERY);
    await expect(shown(page, 'Still here')).toBeVisible({ timeout: 2000 });
  }).toPass();
});
