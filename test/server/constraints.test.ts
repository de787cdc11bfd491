import { signUp } from '@rackmates/dev/server/signUp';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { startTestServer, type TestServer } from '../support/testServer';
import { pushChanges, wholeWorkout } from '../support/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await pushChanges((await signUp(server)).api, wholeWorkout(aWorkout({ sets: [{ isPr: true }] })));
});
afterAll(() => server.close());

test.each([
  ['set_entries', 'reps = 0', 'reps_range'],
  ['set_entries', 'reps = 101', 'reps_range'],
  ['set_entries', 'weight_kg = -1', 'weight_range'],
  ['set_entries', 'weight_kg = 1000.5', 'weight_range'],
  ['set_entries', 'assist_kg = 20', 'assisted_has_no_weight'],
  ['personal_records', 'weight_kg = 1001', 'weight_range'],
  ['workouts', 'imported = true', 'xp_when_earned'],
  ['workouts', "state = 'discarded'", 'xp_when_earned'],
  ['users', "handle = 'Ada'", 'handle_form'],
  ['users', "display_name = ''", 'display_name_length'],
  ['users', 'xp = -1', 'xp_not_negative'],
])('PostgreSQL itself refuses %s with %s', async (table, change, rule) => {
  const update = server.context.db.execute(sql.raw(`update ${table} set ${change}`));

  await expect(update).rejects.toMatchObject({ cause: { constraint: `${table}_${rule}` } });
});
