import { DAY } from '@rackmates/core/time/spans';
import { challenge, say, startRivalry } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { openSampleCrew } from '@rackmates/dev/sampleCrew/seed';
import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { signUp } from '@rackmates/dev/server/signUp';
import { button, field, press, shown, test } from '../journeys/fixtures';
import { finishWorkout, logSet, startWorkout } from '../journeys/steps/logging';
import { setsOf, train } from '../support/competing';
import { liftersNamed } from '../support/lifters';
import { flip } from '../support/devControls';
import { shoot } from './shoot';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';

const openSegment = (page, name) => page.getByRole('tab', { name }).click();

test('the sample crew', async ({ server, openApp }) => {
  const { noor } = await openSampleCrew(server);
  const page = await openApp(noor, { path: '/compete' });
  await button(page, /, You, /).waitFor();
  await shoot(page, 'compete-board');
  await openSegment(page, 'Rivalries');
  await shoot(page, 'compete-rivalries');
  await press(page, /^Back rivalry/);
  await shoot(page, 'compete-invitation');
  await press(page, 'Back', /^Sessions rivalry/);
  await shoot(page, 'compete-ended');
  await press(page, 'Rematch');
  await shoot(page, 'compete-form');
  await page.getByRole('radio', { name: 'Muscle group' }).click();
  await press(page, 'Send challenge');
  await shoot(page, 'compete-form-error');
  await press(page, 'Close', 'Discard', 'Back', /^Volume rivalry/);
  await shoot(page, 'compete-active');
  await flip(page, { network: false });
  await field(page, 'Message').fill('No signal down here');
  await press(page, 'Send');
  await shoot(page, 'compete-active-offline');
  await page.reload();
  await shown(page, 'Catch me if you can').waitFor();
  await shown(page, 'No signal down here').waitFor();
  await page.goto('/compete');
  await button(page, /, You, /).waitFor();
  await shoot(page, 'compete-board-offline');
});

test('a new lifter', async ({ server, openApp }) => {
  const [noor, theo] = await liftersNamed(server, 'Noor', 'Theo');
  const page = await openApp(noor, { path: '/compete' });
  await shown(page, 'Nobody to beat yet').waitFor();
  await shoot(page, 'compete-board-alone');
  await makeFriends(noor, theo);
  for (const lifter of [noor, theo]) await train(server, lifter);
  await page.reload();
  await shown(page, 'Level with Theo').waitFor();
  await shoot(page, 'compete-board-tie');
  await openSegment(page, 'Rivalries');
  await shoot(page, 'compete-rivalries-empty');
  await challenge(server, noor, [theo]);
  await press(page, /^Volume rivalry/);
  await shoot(page, 'compete-pending');
  server.clock.advance(2 * DAY);
  await server.runJobs();
  await shoot(page, 'compete-cancelled');
});

test('ten rivals, long names and large numbers', async ({ server, openApp }) => {
  const names = [
    'Noor',
    LONG_NAME,
    'Bartholomew Featherstonehaugh-Cholmondel',
    ...'Ines Theo Omar Mika Lou Sam Yuki'.split(' '),
  ];
  const [noor, ...rivals] = await Promise.all(
    names.map((displayName) => signUp(server, { displayName, unit: 'lb' })),
  );
  const { id, endAt } = await startRivalry(server, noor, rivals, { metric: 'muscle', muscle: 'hamstrings' });
  const heavy = { exerciseId: 'romanian-deadlift', reps: 50, weightKg: 400, isPr: true };
  for (const [index, rival] of [...rivals.entries()].reverse()) {
    await train(server, rival, { name: LONG_NAME, sets: Array(index < 2 ? 60 : 10 - index).fill(heavy) });
  }
  await train(server, noor, setsOf(1));
  await say(rivals[0], id, `${LONG_NAME} has entered the building, and has a great deal to say about it`);
  const page = await openApp(noor, { path: '/compete' });
  await button(page, /^1st, Max/).waitFor();
  await shoot(page, 'compete-board-long');
  await openSegment(page, 'Rivalries');
  await press(page, /^Hamstrings rivalry/);
  await shoot(page, 'compete-active-long');
  server.clock.set(endAt);
  await server.runJobs();
  await shoot(page, 'compete-ended-tie');
  await press(page, 'See all 10');
  await shoot(page, 'compete-standings');
});

test('what a workout changed', async ({ server, openApp }) => {
  const [noor, theo] = await liftersNamed(server, 'Noor', 'Theo');
  await startRivalry(server, noor, [theo]);
  await train(server, theo);
  const page = await openApp(noor);
  await startWorkout(page, 'Bench Press');
  await logSet(page, { weight: 80, reps: 5 });
  await finishWorkout(page);
  await shown(page, 'Volume rivalry').scrollIntoViewIfNeeded();
  await shoot(page, 'compete-summary');
});

test('a slow and a failing server', async ({ server, openApp, newLifter }) => {
  const page = await openApp(await newLifter(), {
    path: '/compete',
    beforeLoad: (context) => context.route(`${server.url}/board`, () => {}),
  });
  await shown(page, 'Weekly board').waitFor();
  await shoot(page, 'compete-board-loading');
  await page.route(`${server.url}/board`, (route) =>
    route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.reload();
  await button(page, 'Retry').waitFor();
  await shoot(page, 'compete-board-failed');
});
