import { DAY, MINUTE } from '@rackmates/core/time/spans';
import { startRivalry } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { signUp } from '@rackmates/dev/server/signUp';
import { fetchMessages } from '@rackmates/mobile/src/api/rivalries';
import { deleteWorkout } from '@rackmates/mobile/src/store/history/deleteWorkout';
import { loadAllWorkouts } from '@rackmates/mobile/src/store/history/reading';
import { checkOf } from '@rackmates/mobile/src/store/live/checkOf';
import { editLive } from '@rackmates/mobile/src/store/live/editLive';
import { autoFinish, finishLive } from '@rackmates/mobile/src/store/live/ending';
import { selectDraft } from '@rackmates/mobile/src/store/live/selectors';
import { startLive } from '@rackmates/mobile/src/store/live/starting';
import { expect } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { accountOnServer } from '../support/accountOnServer';
import { breakDown } from '../support/memoryKeyValue';
import { losingReplies, working } from '../support/networks';
import type { Phone } from '../support/phone';
import { test } from '../support/phoneTest';

// These go through the live workout's own rows and thunks, where the other fault tests hand workouts to the store.

const rowsOn = (phone: Phone) => selectDraft(phone.state)?.blocks[0].rows ?? [];

const startThreeSets = (phone: Phone) =>
  phone.dispatch(startLive({ repeat: aWorkout({ sets: [{}, {}, {}] }) }));

function checkRow(phone: Phone, place: number) {
  phone.clock.advance(2 * MINUTE);
  phone.dispatch(editLive(phone.dispatch(checkOf(rowsOn(phone)[place].id))));
  return rowsOn(phone)[place];
}

test('a workout reopened the next day is finished at its last set, with every set, and pays once', async ({
  phone,
  server,
  lifter,
}) => {
  await startThreeSets(phone);
  checkRow(phone, 0);
  await phone.sync();
  const { completedAt } = checkRow(phone, 1);
  await phone.saved();

  for (const { clock } of [phone, server]) clock.advance(DAY);
  await server.runJobs();
  await phone.launch(lifter);
  phone.dispatch(autoFinish());
  await phone.sync();
  const workouts = [{ state: 'finished', endedAt: completedAt, sets: [{}, {}] }];
  expect(await phone.dispatch(loadAllWorkouts())).toMatchObject(workouts);
  expect(await accountOnServer(lifter.api)).toMatchObject({ workouts, me: { xp: 77 } });
});

test('Finish tapped twice, with its reply lost and retried, gives one workout, one award and one card', async ({
  phone,
  server,
  lifter,
}) => {
  const rivalry = await startRivalry(server, lifter, [await signUp(server)]);
  phone.clock.set(server.clock.now());
  await startThreeSets(phone);
  checkRow(phone, 0);
  phone.dispatch(finishLive());
  phone.dispatch(finishLive());
  phone.network = losingReplies;
  await expect(phone.sync()).rejects.toThrow();

  phone.network = working;
  await phone.sync();
  expect(await accountOnServer(lifter.api)).toMatchObject({ workouts: [{ sets: [{}] }], me: { xp: 76 } });
  expect((await fetchMessages(lifter.api, rivalry.id)).messages).toMatchObject([{ kind: 'workout_card' }]);
});

test('a set that a full phone could only send is checked again after a kill', async ({ phone, lifter }) => {
  await startThreeSets(phone);
  await phone.saved();
  phone.storage.beforeWrite = breakDown;
  const { id, completedAt } = checkRow(phone, 0);
  await phone.sync();

  await phone.launch(lifter);
  expect(rowsOn(phone)[0]).toMatchObject({ id, completedAt: null });
  await phone.sync();
  expect(rowsOn(phone)).toMatchObject([{ id, completedAt, isPr: true }, {}, {}]);
});

test('a PR checked before a new phone has the records gets its badge when they arrive', async ({
  newPhone,
  lifter,
}) => {
  const phone = newPhone();
  await phone.launch(lifter);
  await startThreeSets(phone);
  expect(checkRow(phone, 0).isPr).toBe(false);
  await phone.sync();
  expect(rowsOn(phone)[0].isPr).toBe(true);
});

test('a live workout outlasts the server’s own finish, but not the lifter’s deletion elsewhere', async ({
  phone,
  addPhone,
  server,
}) => {
  await startThreeSets(phone);
  checkRow(phone, 0);
  await phone.sync();
  server.clock.advance(DAY);
  await server.runJobs();
  await phone.sync();
  expect(rowsOn(phone)).toHaveLength(3);

  const other = await addPhone();
  const [closed] = await other.dispatch(loadAllWorkouts());
  await other.dispatch(deleteWorkout(closed.id));
  for (const each of [other, phone]) await each.sync();
  expect(selectDraft(phone.state)).toBeFalsy();
});
