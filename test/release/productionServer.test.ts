import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { authRoutes } from '@rackmates/core/auth/contract';
import { postRoutes } from '@rackmates/core/posts/contract';
import { userRoutes } from '@rackmates/core/users/contract';
import { urlOfDatabase } from '@rackmates/dev/server/localDatabase';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { deploy, type Deployment } from '../support/deployment';
import { refusalOf } from '../support/refusalOf';
import type { ServerProcess } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';
import { pullPage, pushChanges, wholeWorkout } from '../support/training';

const run = promisify(execFile);

let deployment: Deployment;
let server: ServerProcess;
let twin: ServerProcess;
beforeAll(async () => {
  deployment = await deploy();
  [server, twin] = await Promise.all([deployment.start(), deployment.start()]);
});
afterAll(() => deployment.close());

test('two processes that start together on an empty database both serve it', async () => {
  const { me, token } = await deployment.signUp(server);

  expect(await createApiClient({ baseUrl: twin.url, token }).call(userRoutes.me)).toEqual(me);
});

test('the code is mailed over SMTP, from the configured sender', async () => {
  await deployment.signUp(server, { email: 'ada@example.com' });

  expect(deployment.mail.received.at(-1)).toEqual({
    from: 'codes@example.com',
    to: 'ada@example.com',
    raw: expect.stringMatching(/Your Rackmates sign-in code is \d{6}\./),
  });
});

test('a mail that is turned down is reported, and the log holds no address, handle, token or secret', async () => {
  const { api, token, me } = await deployment.signUp(server);
  await api.call(userRoutes.checkHandle, { params: { handle: me.handle } });

  const refusal = await refusalOf(
    api.call(authRoutes.requestCode, { body: { email: 'nobody@example.com' } }),
  );

  expect(refusal).toMatchObject({ status: 503, code: 'mail_failed' });
  await expect.poll(server.output).toContain('could not be mailed');
  for (const secret of ['@example.com', me.handle, token, deployment.settings.CODE_SECRET]) {
    expect(server.output()).not.toContain(secret);
  }
});

test('every missing or wrong setting is named at start', async () => {
  const start = deployment.start({
    DATABASE_URL: undefined,
    MAIL_FROM: '',
    CODE_SECRET: 'short',
    TRUSTED_PROXIES: 'true',
  });

  await expect(start).rejects.toThrow(
    /Exited with 1:.*DATABASE_URL is missing\s+MAIL_FROM is missing\s+CODE_SECRET must .*TRUSTED_PROXIES must /s,
  );
});

test('a database that does not exist is named at start', async () => {
  const start = deployment.start({ DATABASE_URL: urlOfDatabase('rackmates_never_created') });

  await expect(start).rejects.toThrow(/DATABASE_URL cannot be used: .*rackmates_never_created/);
});

test('there is no /dev route', async () => {
  await deployment.signUp(server, { email: 'bo@example.com' });

  expect((await fetch(`${server.url}/dev/inbox?to=bo@example.com`)).status).toBe(404);
  expect(await readFile(join(deployment.folder, 'server/dist/main.js'), 'utf8')).not.toContain('/dev/');
});

test('replies carry security headers, are not cached, and are closed to other sites', async () => {
  const { headers } = await fetch(`${server.url}/me`, { headers: { Origin: 'https://example.com' } });

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect(headers.has('access-control-allow-origin')).toBe(false);
});

test('a backup restores accounts, sessions, workouts and photos, and devices pull on from it', async () => {
  const { api, token } = await deployment.signUp(server);
  const workout = aWorkout({ sets: [{ isPr: true }] });
  await pushChanges(api, wholeWorkout(workout));
  const jpeg = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append('photo', new Blob([jpeg], { type: 'image/jpeg' }), 'selfie.jpg');
  const { imageKey } = (await api.http.post(postRoutes.uploadPhoto.url, form)).data;
  await api.call(postRoutes.create, {
    body: { id: randomUUID(), workoutId: workout.id, imageKey, caption: '' },
  });
  const photoFrom = async (client: typeof api) =>
    (await client.http.get(`/media/${imageKey}`, { responseType: 'arraybuffer' })).data;
  const [training, photo] = [await pullPage(api), await photoFrom(api)];

  const { DATABASE_URL, MEDIA_DIR } = deployment.settings;
  const [dump, archive, media] = ['rackmates.dump', 'media.tar', 'restored'].map((name) =>
    join(deployment.folder, name),
  );
  await run('pg_dump', ['--format=custom', `--file=${dump}`, DATABASE_URL]);
  await run('tar', ['-cf', archive, '-C', MEDIA_DIR, '.']);
  await pushChanges(api, wholeWorkout(aWorkout()), wholeWorkout(aWorkout()));
  const seenBeforeTheLoss = (await pullPage(api)).cursor;
  await rm(MEDIA_DIR, { recursive: true });

  const database = await createTestDatabase('template0');
  onTestFinished(database.drop);
  await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${database.url}`, dump]);
  await mkdir(media);
  await run('tar', ['-xf', archive, '-C', media]);
  const { url } = await deployment.start({ DATABASE_URL: database.url, MEDIA_DIR: media });

  const restored = createApiClient({ baseUrl: url, token });
  expect([await pullPage(restored), await photoFrom(restored)]).toEqual([training, photo]);
  const later = aWorkout();
  await pushChanges(restored, wholeWorkout(later));
  expect((await pullPage(restored, seenBeforeTheLoss)).workouts).toMatchObject([{ id: later.id }]);
});
