import '@testing-library/react-native/dont-cleanup-after-each';
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { postRoutes } from '@rackmates/core/posts/contract';
import { rivalryRoutes } from '@rackmates/core/rivalries/contract';
import { syncRoutes } from '@rackmates/core/sync/contract';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import { stackScreens } from '@rackmates/mobile/src/navigation/routes';
import { act, cleanup, screen } from '@testing-library/react-native';
import { getAdapter } from 'axios/dist/node/axios.cjs';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Linking } from 'react-native';
import { createMemoryRoutes } from '../memoryRoutes/memoryRoutes';
import { press, renderApp } from './renderApp';

/** Text that each screen shows only once it has its data. */
const TABS = { Crew: 'Training now', Compete: 'Theo', Progress: 'Sets by muscle', Profile: '@noor_lifts' };
const SCREENS = {
  Summary: /, done$/,
  WorkoutDetail: /Repeat/,
  BarAndPlates: 'Bar and plates',
  ExercisePicker: 'Exercises',
  ExerciseForm: 'New exercise',
  CustomExercises: 'Custom exercises',
  Records: 'Records',
  Record: 'How it climbed',
  EditProfile: 'Edit profile',
  SyncStatus: 'Sync',
  AddFriends: 'Add friends',
  Contacts: 'Agree and find friends',
  Friends: /^\d friends$/,
  Lifter: /Recent PRs/,
  PostDetail: /^Comments/,
  PostSelfie: 'Post selfie',
  BlockedPeople: 'Blocked people',
  Rivalry: /^Ends /,
  NewRivalry: 'New rivalry',
  Subscription: 'Subscription',
  Splits: 'Push Pull Legs',
  Split: /^Schedule/,
  SplitBuilder: 'New split',
  Settings: 'Settings',
  DeleteAccount: 'Delete account',
  Import: 'Import',
  Export: 'Export',
};

let serverProcess;
let routeParams;
const addLinkListener = jest.mocked(Linking.addEventListener).mockReturnValue({ remove() {} });

const openLink = (path: string) =>
  act(async () => addLinkListener.mock.lastCall[1]({ url: `rackmates://${path}` }));

// All tests share one mounted app, because restoring the sample history takes several seconds.
beforeAll(async () => {
  serverProcess = fork(require.resolve('./sampleServer'), { execArgv: ['--import', 'tsx'] });
  const [{ apiUrl, lifter, friendId }] = await once(serverProcess, 'message');
  const adapter = getAdapter('http');
  const api = createApiClient({ baseUrl: apiUrl, token: lifter.token, adapter });
  routeParams = {
    userId: friendId,
    exerciseId: 'bench-press',
    workoutId: (await api.call(syncRoutes.history, { query: {} })).workouts[0].id,
    splitId: (await api.call(syncRoutes.changes, { query: { after: 0, workouts: 'skip' } })).splits[0].id,
    postId: (await api.call(postRoutes.feed, { query: {} })).posts[0].id,
    rivalryId: (await api.call(rivalryRoutes.list)).find(({ state }) => state === 'active').id,
  };
  await renderApp({ adapter, apiUrl }, lifter);
  await screen.findByText('Last week');
});

afterAll(async () => {
  cleanup();
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

test('every stack screen has a test here', () => {
  expect([...Object.keys(SCREENS), 'LiveWorkout', 'Paywall'].sort()).toEqual(
    Object.keys(stackScreens).sort(),
  );
});

test.each(Object.entries(SCREENS))('the %s screen renders', async (name, expectedText) => {
  await openLink(stackScreens[name].path.replace(/:(\w+)/, (_, key) => routeParams[key]));
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  await openLink('');
});

test.each(Object.entries(TABS))('the %s tab renders', async (name, expectedText) => {
  await press(new RegExp(`^${name}`));
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('the LiveWorkout screen renders', async () => {
  await press('Log', 'Start workout');
  expect(await screen.findByLabelText('Add exercise')).toBeOnTheScreen();
});

test('the Paywall screen renders for a free account', async () => {
  cleanup();
  const routes = createMemoryRoutes();
  await renderApp(routes, await routes.signUp('sam'));
  await screen.findByLabelText('Start workout');
  await openLink(stackScreens.Paywall.path);
  expect(await screen.findByText('Rackmates Premium')).toBeOnTheScreen();
});
