import { randomUUID } from 'node:crypto';
import { workoutEdit, workoutImport } from '@rackmates/core/sync/change';
import { syncRoutes } from '@rackmates/core/sync/contract';
import { MAX_PUSH_BYTES } from '@rackmates/core/sync/limits';
import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';
import { signUp } from '@rackmates/dev/server/signUp';
import { personalRecords } from '@rackmates/server/records/tables';
import { setEntries, workouts } from '@rackmates/server/workouts/tables';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';
import { asItem, entriesOf, pullPage, pullPages, pushChanges, wholeWorkout } from '../support/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a workout comes back exactly as sent, with its XP worked out by the server', async () => {
  const { api } = await signUp(server);
  const note = `"quoted", {braced}, back\\slash, NULL, 💪`;
  const workout = aWorkout({
    name: 'NULL',
    sets: [
      { weightKg: 102.058283, typedIn: 'lb', isPr: true, rpe: 8.5, label: 'failure', note, superset: 0 },
      { exerciseId: 'assisted-pull-up', weightKg: 0, assistKg: 20 },
    ],
  });
  const entries = entriesOf(workout);

  expect(await pushChanges(api, workoutEdit(workout, entries))).toEqual([null]);

  const page = await pullPage(api);
  expect(page.workouts).toEqual([{ ...workout, provisional: false }]);
  expect(page).toMatchObject({ entries, me: { xp: 77 } });
});

test('a record’s value is derived from the weight and reps of its entry', async () => {
  const { api, me } = await signUp(server);
  await pushChanges(api, wholeWorkout(aWorkout({ sets: [{ weightKg: 60, reps: 5, isPr: true }] })));

  const { kind, valueKg, userId } = personalRecords;
  const rows = await server.context.db
    .select({ kind, valueKg })
    .from(personalRecords)
    .where(eq(userId, me.id))
    .orderBy(kind);
  expect(rows).toEqual([
    { kind: 'max_weight', valueKg: 60 },
    { kind: 'est_1rm', valueKg: 70 },
  ]);
});

test('the same batch sent many times at once pays once', async () => {
  const { api } = await signUp(server);
  const items = [
    { id: randomUUID().toUpperCase(), change: wholeWorkout(aWorkout({ sets: [{ isPr: true }] })) },
  ];

  await Promise.all(Array.from({ length: 8 }, () => api.call(syncRoutes.push, { body: { items } })));

  expect(await pullPage(api)).toMatchObject({ me: { xp: 76 }, workouts: [{}], entries: [{}] });
});

test('a cursor skips nothing while other writes commit around it', async () => {
  const { api } = await signUp(server);
  const sent = Array.from({ length: 40 }, () => aWorkout());
  const seen = new Set<string>();
  let [cursor, unanswered] = [0, sent.length];
  const lanes = [0, 1, 2, 3].map(async (lane) => {
    for (const workout of sent.filter((_, index) => index % 4 === lane)) {
      await pushChanges(api, wholeWorkout(workout));
      unanswered -= 1;
    }
  });

  for (let isLastPull = false; !isLastPull;) {
    isLastPull = unanswered === 0;
    const page = await pullPage(api, cursor);
    for (const { id } of page.workouts) seen.add(id);
    expect(page.me.xp).toBe(51 * seen.size);
    cursor = page.cursor;
  }

  await Promise.all(lanes);
  expect(seen).toEqual(new Set(sent.map(({ id }) => id)));
});

test('an item that PostgreSQL refuses fails alone, and the rest of its batch is stored', async () => {
  const { api } = await signUp(server);
  const batch = [aWorkout(), aWorkout({ day: '0000-01-01' }), aWorkout()];

  const refusals = await pushChanges(api, ...batch.map(wholeWorkout));

  expect(refusals.map((refusal) => refusal?.code)).toEqual([undefined, 'invalid_change', undefined]);
  expect((await pullPage(api)).me.xp).toBe(102);
});

test('another account can neither change nor delete a workout by its id', async () => {
  const [owner, other] = [await signUp(server), await signUp(server)];
  const workout = aWorkout();
  await pushChanges(owner.api, wholeWorkout(workout));

  const [refusal] = await pushChanges(other.api, wholeWorkout(aWorkout({ id: workout.id, name: 'Mine' })));
  await pushChanges(other.api, { kind: 'deletion', id: workout.id, entries: [] });

  expect(refusal?.code).toBe('not_yours');
  expect((await pullPage(owner.api)).workouts).toEqual([{ ...workout, provisional: false }]);
});

test('a time in the future counts as its arrival, and a later edit does not move that', async () => {
  const { api } = await signUp(server);
  const arrival = server.clock.now();
  const workout = aWorkout({ startedAt: arrival + 30 * DAY });
  await pushChanges(api, wholeWorkout(workout));
  server.clock.advance(HOUR);
  const edited = { ...workout, name: 'Pull', sets: workout.sets.map((set) => ({ ...set, reps: 6 })) };
  await pushChanges(api, workoutEdit(edited, [], workout));

  const [counted] = await server.context.db
    .select({ started: workouts.countedStartedAt, ended: workouts.countedEndedAt, set: setEntries.countedAt })
    .from(workouts)
    .innerJoin(setEntries, eq(setEntries.workoutId, workouts.id))
    .where(eq(workouts.id, workout.id));
  expect(Object.values(counted).map((time) => Math.floor((time - arrival) / MINUTE))).toEqual([0, 0, 0]);
  expect((await pullPage(api)).workouts).toMatchObject([edited]);
});

test('full batches of imported workouts are stored, earn nothing, and come back in pages', async () => {
  const { api } = await signUp(server);
  const sets = Array.from({ length: 45 }, () => ({}));
  for (const size of [100, 20]) {
    const imports = Array.from({ length: size }, () => workoutImport(aWorkout({ imported: true, sets }), []));
    await pushChanges(api, ...imports);
  }

  const pages = await pullPages(api);

  expect(pages.map((page) => page.workouts.flatMap((workout) => workout.sets).length)).toEqual([4500, 900]);
  expect(pages[1].me.xp).toBe(0);
});

test('a push over the limits on items or bytes is refused whole', async () => {
  const { api } = await signUp(server);
  const items = Array.from({ length: 101 }, () => asItem(wholeWorkout(aWorkout())));

  expect(await refusalOf(api.call(syncRoutes.push, { body: { items } }))).toMatchObject({ status: 400 });
  const announced = { headers: { 'Content-Length': MAX_PUSH_BYTES + 1 } };
  expect(await refusalOf(api.http.post(syncRoutes.push.url, { items: [] }, announced))).toMatchObject({
    status: 413,
    code: 'too_large',
  });
  expect((await pullPage(api)).workouts).toEqual([]);
});
