import { expect, jest, test } from '@jest/globals';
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
  await press('kg', 'Continue');
  expect(await screen.findByText('No workouts yet – start your first')).toBeOnTheScreen();

  await press('Start workout', 'Add exercise');
  await type('Search exercises', 'benhc');
  await press('Bench Press', /^Add 1/);
  await press('Set 1 weight', 'Key 6', 'Key 0', 'Set 1 reps', 'Key 5', 'Check set 1');
  expect(await screen.findByText('PR')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: 'Rest' })).toHaveTextContent(/^[01]:\d\d$/);

  await press('Finish');
  expect(await screen.findByText('+76 XP')).toBeOnTheScreen();
  const { api } = await routes.signUp('noor');
  await waitFor(async () => {
    const { workouts } = await api.call(syncRoutes.history, { query: {} });
    expect(workouts).toMatchObject([{ state: 'finished', sets: [{ weightKg: 60, reps: 5, isPr: true }] }]);
  });
});

test('a render error in one screen leaves the live workout usable', async () => {
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const routes = createMemoryRoutes();
  function ThrowingDatePicker() {
    throw new Error('DatePicker failed to render');
  }
  await renderApp(routes, await routes.signUp('noor'), { DatePicker: ThrowingDatePicker });
  await press('Start workout', 'Add exercise', 'Bench Press', /^Add 1/);
  await screen.findByLabelText('Check set 1');

  await press('Minimise workout', 'Progress', 'Custom');
  await screen.findByText('This screen hit a problem');

  await press(/^Resume/);
  expect(await screen.findByLabelText('Check set 1')).toBeOnTheScreen();
  consoleError.mockRestore();
});
