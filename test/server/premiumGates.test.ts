import { randomUUID } from 'node:crypto';
import { billingRoutes } from '@rackmates/core/premium/contract';
import { PRODUCT_IDS } from '@rackmates/core/premium/plans';
import { editBetween } from '@rackmates/core/sync/edit';
import { DAY } from '@rackmates/core/time/spans';
import { userRoutes } from '@rackmates/core/users/contract';
import { uploadSplit } from '@rackmates/dev/sampleCrew/premium';
import { challenge } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { pushChanges } from '@rackmates/dev/sampleCrew/upload';
import { grantPremium, lapsePremium } from '@rackmates/dev/server/grantPremium';
import { signUp } from '@rackmates/dev/server/signUp';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import { buildServer } from '@rackmates/server/buildServer';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { aSplit } from '../../core/test/splitBuilders';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function newExercise(name) {
  const details = { primaryMuscle: 'back', secondaryMuscles: [], equipment: 'cable', loadType: 'weighted' };
  const value = {
    id: randomUUID(),
    name,
    ...details,
    historyOnly: false,
    createdAt: server.clock.now(),
    deletedAt: null,
  };
  return { kind: 'exercise', id: value.id, ...editBetween(undefined, value) };
}

const held = (lifter) => lifter.api.call(userRoutes.export);
const inPicker = async (lifter) => (await held(lifter)).exercises.filter((exercise) => !exercise.historyOnly);

test('calling the server directly gets a free lifter past no gate', async () => {
  const lifter = await signUp(server);
  const claim = { displayName: 'Sly', isPremium: true, premiumUntil: server.clock.now() + DAY };
  expect(await lifter.api.call(userRoutes.update, { body: claim })).toMatchObject({ isPremium: false });

  const friend = await signUp(server);
  await makeFriends(lifter, friend);
  const posingAsPremium = { ...lifter, me: { ...lifter.me, ...claim } };
  expect(await refusalOf(challenge(server, posingAsPremium, [friend]))).toMatchObject({
    status: 403,
    code: 'premium_required',
  });

  await expect(uploadSplit(lifter, aSplit())).rejects.toThrow('Saving a split needs Premium.');
  expect((await held(lifter)).splits).toEqual([]);

  await pushChanges(lifter, ['One', 'Two', 'Three', 'Four'].map(newExercise));
  expect(await inPicker(lifter)).toHaveLength(3);
});

test('a lapse deletes nothing, locks rescheduling, and still lets a split be deleted', async () => {
  const lifter = await signUp(server);
  const split = aSplit({ startDate: '2027-01-11' });
  await grantPremium(server, lifter);
  await uploadSplit(lifter, split);
  await pushChanges(lifter, ['One', 'Two', 'Three', 'Four'].map(newExercise));
  await lapsePremium(server, lifter);

  await expect(uploadSplit(lifter, { ...split, startDate: '2027-03-08' })).rejects.toThrow('needs Premium');
  expect((await held(lifter)).splits).toEqual([split]);
  expect(await inPicker(lifter)).toHaveLength(4);
  await expect(uploadSplit(lifter, { ...split, deletedAt: server.clock.now() })).resolves.toBeUndefined();
});

test('with no store configured, purchases are reported as unavailable', async () => {
  const { me, token } = await signUp(server);
  const { settings, clock, mailer } = server.context;
  const storeless = await buildServer({ settings, clock, mailer, stores: {} });
  onTestFinished(() => storeless.close());
  const api = createApiClient({ baseUrl: await storeless.listen(), token });
  const { store, proof } = server.devStores.ledger.sell({
    store: 'apple',
    productId: PRODUCT_IDS.annual,
    buyerId: me.id,
  });

  const refusal = await refusalOf(api.call(billingRoutes.redeem, { body: { store, proof } }));
  expect(refusal).toMatchObject({ status: 503, code: 'purchases_unavailable' });
  expect(await api.call(billingRoutes.entitlement)).toMatchObject({ isPremium: false, stores: [] });
});
