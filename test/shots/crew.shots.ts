import { HOUR, MINUTE } from '@rackmates/core/time/spans';
import { comment, makeFriends, postSelfie } from '@rackmates/dev/sampleCrew/social/acts';
import { drawSelfie } from '@rackmates/dev/sampleCrew/social/pictures/selfie';
import { befriend, fetchCrew, postCheer } from '@rackmates/mobile/src/api/crew';
import { aWorkout } from '../../core/test/builders';
import { button, press, shown, test } from '../journeys/fixtures';
import { finishWorkout, logSet, startWorkout } from '../journeys/steps/logging';
import { flip } from '../support/devControls';
import { liftersNamed } from '../support/lifters';
import { beat } from '../support/presence';
import { pushChanges, wholeWorkout } from '../support/training';
import { crewScene, LONG_NAMED } from './crewScene';
import { shoot } from './shoot';

test('the feed and a post', async ({ openApp, server }) => {
  const { noor } = await crewScene(server);
  const page = await openApp(noor, { path: '/crew' });
  await press(page, 'Cheer Theo');
  await shoot(page, 'crew-feed');

  await press(page, 'Change emoji');
  await shoot(page, 'crew-emoji');
  await page.getByRole('radio', { name: 'Strong' }).click();

  await button(page, /^Open Theo/).click();
  await shown(page, 'Leave some volume').scrollIntoViewIfNeeded();
  await shoot(page, 'crew-post');
  await press(page, /^Liked by/);
  await shoot(page, 'crew-post-likes');
  await press(page.getByRole('dialog'), 'Close');
  await press(page, 'Post options', 'Report post');
  await shoot(page, 'crew-report');
  await press(page.getByRole('dialog'), 'Close');

  await press(page, 'Back');
  await flip(page, { network: false });
  await press(page, 'Cheer Ines');
  await shoot(page, 'crew-offline');
});

test('being cheered', async ({ openApp, server }) => {
  const [noor, ...friends] = await liftersNamed(server, 'Noor', 'Ines', 'Theo');
  await makeFriends(noor, ...friends);
  const page = await openApp(noor, { now: Date.now() });
  await startWorkout(page, 'Bench Press');
  await logSet(page);
  const [{ workoutId }] = (await fetchCrew(friends[0].api)).training;
  await page.clock.fastForward(MINUTE);
  await postCheer(friends[0].api, { toUserId: noor.me.id, workoutId, emoji: '💪' });
  await postCheer(friends[1].api, { toUserId: noor.me.id, workoutId, emoji: '🔥' });
  await shoot(page, 'crew-cheer-banner');

  await finishWorkout(page);
  await shown(page, '2 cheers').scrollIntoViewIfNeeded();
  await shoot(page, 'crew-summary-cheers');
});

test('a new crew, and long names', async ({ openApp, newLifter }) => {
  const [me, friend, asker] = [
    await newLifter(),
    await newLifter(LONG_NAMED),
    await newLifter({ ...LONG_NAMED, handle: 'max' }),
  ];
  const page = await openApp(me, { path: '/crew' });
  await shown(page, 'Bring your crew').waitFor();
  await shoot(page, 'crew-empty');

  await makeFriends(me, friend);
  await shown(page, 'No selfies yet').waitFor();
  await shoot(page, 'crew-quiet');

  const exerciseName = 'Single-Arm Half-Kneeling Landmine Press';
  const workout = aWorkout({
    name: exerciseName,
    sets: Array(40).fill({ weightKg: 999.5, reps: 100, isPr: true }),
  });
  await pushChanges(friend.api, wholeWorkout(workout));
  const photo = await drawSelfie('lou', { pose: 'press', light: 'night' });
  const post = await postSelfie(friend, workout.id, photo, 'Yes'.padEnd(200, 's'));
  await comment(friend, post.id, 'No'.padEnd(300, 'o'));
  await beat(friend, {
    elapsedMs: 3 * HOUR,
    exerciseName,
    lastPr: { exerciseName, weightKg: 999.5, reps: 100 },
  });
  await befriend(asker.api, me.me.id);
  await page.reload();
  await shown(page, 'Requests').waitFor();
  await shoot(page, 'crew-long-names');
  await press(page, /^Open Max/);
  await shown(page, 'Nooo').waitFor();
  await shoot(page, 'crew-post-long-names');
});

test('Crew loading and failed', async ({ openApp, newLifter, server }) => {
  const reads = (url: URL) => url.origin === server.url && /^\/(crew|feed)/.test(url.pathname);
  const page = await openApp(await newLifter(), {
    path: '/crew',
    beforeLoad: (context) => context.route(reads, () => undefined),
  });
  await page.getByRole('progressbar').first().waitFor();
  await shoot(page, 'crew-loading');

  await page.route(reads, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.reload();
  await button(page, 'Retry').waitFor();
  await shoot(page, 'crew-failed');
});
