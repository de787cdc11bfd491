import { CHEER_COOLDOWN } from '@rackmates/core/crew/cheers';
import { HEARTBEAT_EVERY, POLL_EVERY } from '@rackmates/core/crew/presence';
import { MINUTE, SECOND } from '@rackmates/core/time/spans';
import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { fetchCheers, fetchCrew, postCheer } from '@rackmates/mobile/src/api/crew';
import { deploy } from '../support/deployment';
import { flip, readDevState } from '../support/devControls';
import { liftersNamed } from '../support/lifters';
import { beat } from '../support/presence';
import { button, expect, openTab, press, shown, test } from './fixtures';
import { finishWorkout, logSet, startWorkout } from './steps/logging';

let ada, bo;
test.beforeEach(async ({ server }) => {
  [ada, bo] = await liftersNamed(server, 'Ada', 'Bo');
  await makeFriends(ada, bo);
});

test('acceptance 5: a friend shows under Training now within 10 s, and a cheer reaches them', async ({
  openApp,
}) => {
  const [a, b] = await Promise.all([openApp(ada, { switches: { notifications: false } }), openApp(bo)]);
  await startWorkout(a, 'Bench Press');
  await openTab(b, 'Crew');
  await expect(button(b, /^Ada, Bench Press/)).toBeVisible({ timeout: 10 * SECOND });
  await logSet(a, { weight: 60, reps: 5 });
  await expect(shown(b, '60 kg × 5')).toBeVisible();

  await press(b, 'Change emoji');
  await b.getByRole('radio', { name: 'Strong' }).click();
  await press(b, 'Cheer Ada');
  await expect(a.getByRole('status').filter({ hasText: 'Bo is cheering you on' })).toContainText('💪');
  expect((await readDevState(a, 'feedback')).haptic).toBe('cheer');
  await expect(shown(b, /^Sent · [01]:/)).toBeVisible();

  await finishWorkout(a);
  await expect(shown(a, 'Bo cheered you on')).toBeVisible();
  await expect(shown(b, 'Nobody’s lifting right now')).toBeVisible();
});

test('acceptance 5: also with the two on different server processes', async ({ openApp, server }) => {
  const release = await deploy();
  try {
    const second = await release.start({ DATABASE_URL: server.databaseUrl, CORS_ORIGINS: '*' });
    const [a, b] = await Promise.all([openApp(ada), openApp(bo, { path: '/crew', apiUrl: second.url })]);
    await press(a, 'Start workout');
    await expect(button(b, 'Cheer Ada')).toBeVisible({ timeout: 10 * SECOND });

    await press(b, 'Cheer Ada');
    await expect(shown(a, 'Bo is cheering you on')).toBeVisible();
  } finally {
    await release.close();
  }
});

test('acceptance 5: with the socket cut, Training now is polled; offline, a cheer is dropped', async ({
  openApp,
  server,
}) => {
  const b = await openApp(bo, { path: '/crew', switches: { socket: false }, now: Date.now() });
  await expect(shown(b, 'Nobody’s lifting right now')).toBeVisible();
  const { workoutId } = await beat(ada);
  await b.clock.fastForward(POLL_EVERY);
  await expect(button(b, 'Cheer Ada')).toBeVisible({ timeout: 5 * SECOND });

  await flip(b, { network: false });
  await press(b, 'Cheer Ada');
  await expect(shown(b, 'No connection, so your cheer wasn’t sent.')).toBeVisible();
  await expect(shown(b, /^Offline/)).toBeVisible();

  await flip(b, { network: true });
  await press(b, 'Cheer Ada');
  await expect(shown(b, /^Sent · /)).toBeVisible();
  expect(await fetchCheers(ada.api, workoutId)).toHaveLength(1);

  await b.reload();
  await expect(shown(b, /^Sent · /)).toBeVisible();
  server.clock.advance(CHEER_COOLDOWN);
  await b.clock.fastForward(CHEER_COOLDOWN);
  await expect(button(b, 'Cheer Ada')).toBeVisible();
});

test('heartbeats keep a lifter shown, and cheers missed while asleep or offline show afterwards', async ({
  openApp,
  server,
}) => {
  const a = await openApp(ada, { devState: { notifications: { asked: true } }, now: Date.now() });
  const training = async () => (await fetchCrew(bo.api)).training;
  await press(a, 'Start workout');
  await expect.poll(training).toHaveLength(1);
  server.clock.advance(3 * MINUTE);
  await a.clock.fastForward(HEARTBEAT_EVERY);
  await expect.poll(training).toHaveLength(1);

  const [{ workoutId }] = await training();
  await flip(a, { awake: false });
  await expect(async () => {
    server.clock.advance(CHEER_COOLDOWN);
    await postCheer(bo.api, { toUserId: ada.me.id, workoutId, emoji: '🔥' });
    expect((await readDevState(a, 'notifications')).notices).toMatchObject([
      { title: 'Bo is cheering you on' },
    ]);
  }).toPass();
  await a.clock.fastForward(MINUTE);
  await expect(shown(a, 'is cheering you on')).toBeHidden();

  await flip(a, { awake: true });
  await expect(shown(a, 'Bo is cheering you on')).toBeVisible();
  await a.clock.fastForward(6 * SECOND);
  await expect(shown(a, 'is cheering you on')).toBeHidden();

  await flip(a, { network: false });
  server.clock.advance(CHEER_COOLDOWN);
  await postCheer(bo.api, { toUserId: ada.me.id, workoutId, emoji: '🚀' });
  await flip(a, { network: true });
  await expect(shown(a, '🚀')).toBeVisible();
});
