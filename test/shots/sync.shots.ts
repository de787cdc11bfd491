import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { changePreferences, saveCustomExercise, saveSplit } from '@rackmates/mobile/src/store/account/thunks';
import { saveWorkout } from '@rackmates/mobile/src/store/history/saveWorkout';
import { aWorkout } from '../../core/test/builders';
import { aCustomExercise } from '../../core/test/exerciseBuilders';
import { aSplit } from '../../core/test/splitBuilders';
import { press, shown, test } from '../journeys/fixtures';
import { deviceAfter } from '../support/deviceHolding';
import { flip } from '../support/devControls';
import { importTraining, logWorkout } from '../support/lifting';
import { shoot } from './shoot';

test('the queue, from waiting to failed to sent', async ({ openApp, newLifter }) => {
  const lifter = await newLifter();
  const beforeLoad = await deviceAfter(lifter, async (phone) => {
    const name = 'Heavy lower body with long paused squats';
    await importTraining(phone, sampleTraining({ workouts: 24, until: Date.now() }));
    await logWorkout(phone, {}, {});
    await phone.dispatch(saveWorkout({ workout: aWorkout({ name, sets: [{ weightKg: 1200 }] }) }));
    phone.dispatch(saveCustomExercise(aCustomExercise()));
    phone.dispatch(saveSplit(aSplit()));
    phone.dispatch(changePreferences({ restSeconds: 120 }));
  });
  const page = await openApp(lifter, { beforeLoad, switches: { network: false } });
  await shown(page, /^Offline/).waitFor();
  await shoot(page, 'sync-log-offline');
  await press(page, 'Sync: Offline');
  await shoot(page, 'sync-waiting');

  await flip(page, { network: true });
  await shown(page, '2 changes couldn’t be sent').waitFor();
  await shoot(page, 'sync-failed');

  await press(page, 'Discard Push Pull Legs');
  await shoot(page, 'sync-discard');
  await press(page, 'Discard', /^Discard Heavy/, 'Discard');
  await shown(page, 'All synced').waitFor();
  await shoot(page, 'sync-done');
});

test('a restore that the server interrupts', async ({ openApp, newLifter }) => {
  const lifter = await newLifter();
  await uploadTraining(lifter, sampleTraining({ workouts: 240, until: Date.now() }));
  const unavailable = { status: 503, headers: { 'Access-Control-Allow-Origin': '*' } };
  const page = await openApp(lifter, {
    beforeLoad: (context) => context.route(/beforeId/, (route) => route.fulfill(unavailable)),
  });
  await shown(page, '100 of 240 workouts').waitFor();
  await shoot(page, 'sync-log-restoring');
  await press(page, /^Sync:/);
  await shoot(page, 'sync-server-failing');
});

test('a full phone', async ({ openApp, newLifter }) => {
  const page = await openApp(await newLifter(), { switches: { storage: false } });
  await shown(page, 'This phone can’t save').waitFor();
  await shoot(page, 'sync-storage-full');
});
