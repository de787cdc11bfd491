import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { postRoutes } from '@rackmates/core/posts/contract';
import { rivalryRoutes } from '@rackmates/core/rivalries/contract';
import { syncRoutes } from '@rackmates/core/sync/contract';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import { stackScreens } from '@rackmates/mobile/src/navigation/routes';
import { act, screen } from '@testing-library/react-native';
import { getAdapter } from 'axios/dist/node/axios.cjs';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Linking } from 'react-native';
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
  Paywall: /Rackmates Premium/i,
};

let server;
let sample;

beforeAll(async () => {
  server = fork(require.resolve('./sampleServer'), { execArgv: ['--import', 'tsx'] });
  [sample] = await once(server, 'message');
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'disconnect');
});

test('every screen renders a sample lifter’s data', async () => {
  expect([...Object.keys(SCREENS), 'LiveWorkout'].sort()).toEqual(Object.keys(stackScreens).sort());
  const { apiUrl, lifter, friendId } = sample;
  const adapter = getAdapter('http');
  const api = createApiClient({ baseUrl: apiUrl, token: lifter.token, adapter });
  const params = {
    userId: friendId,
    exerciseId: 'bench-press',
    workoutId: (await api.call(syncRoutes.history, { query: {} })).workouts[0].id,
    splitId: (await api.call(syncRoutes.changes, { query: { after: 0, workouts: 'skip' } })).splits[0].id,
    postId: (await api.call(postRoutes.feed, { query: {} })).posts[0].id,
    rivalryId: (await api.call(rivalryRoutes.list)).find(({ state }) => state === 'active').id,
  };
  const linkListeners = jest.mocked(Linking.addEventListener).mockReturnValue({ remove() {} });
  await renderApp({ adapter, apiUrl }, lifter);
  await screen.findByText('Last week');

  for (const [tab, text] of Object.entries(TABS)) {
    await press(new RegExp(`^${tab}`));
    await screen.findAllByText(text);
  }
  for (const [name, text] of Object.entries(SCREENS)) {
    const path = stackScreens[name].path.replace(/:(\w+)/, (_, key) => params[key]);
    await act(async () => linkListeners.mock.lastCall[1]({ url: `rackmates://${path}` }));
    await screen.findAllByText(text);
    await act(async () => linkListeners.mock.lastCall[1]({ url: 'rackmates://' }));
  }
  await press('Start workout');
  expect(await screen.findByLabelText('Add exercise')).toBeOnTheScreen();
});
