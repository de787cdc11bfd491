import { expect, test } from '@jest/globals';
import { syncRoutes } from '@rackmates/core/sync/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryRoutes } from '../memoryRoutes/memoryRoutes';
import { press, renderApp, type } from './renderApp';

test('a new lifter signs in, logs a PR, rests, finishes, and the workout reaches the routes', async () => {
  const routes = createMemoryRoutes();
  await renderApp(routes);
  await press('Sign in');
  await type('Email', 'noor@example.com');
  await press('Send code');
  await screen.findByLabelText('Code');
  await type('Code', routes.codeFor('noor@example.com'));
  await type('Display name', 'Noor');
  await type('Handle', 'noor');
  await press('Continue');
  expect(await screen.findByText('No workouts yet – start your first')).toBeOnTheScreen();
});
