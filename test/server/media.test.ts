import { randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { DAY } from '@rackmates/core/time/spans';
import { userRoutes } from '@rackmates/core/users/contract';
import { makeFriends, postSelfie, uploadJpeg } from '@rackmates/dev/sampleCrew/social/acts';
import { signUp } from '@rackmates/dev/server/signUp';
import { unfriend } from '@rackmates/mobile/src/api/crew';
import { deletePost, fetchFeed } from '@rackmates/mobile/src/api/posts';
import { photoPath } from '@rackmates/server/media/store';
import { photos } from '@rackmates/server/media/tables';
import { posts } from '@rackmates/server/posts/tables';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { liftersNamed } from '../support/lifters';
import { aPhoto, trainAndPost } from '../support/posting';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';
import { pushChanges } from '../support/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const download = (from, { token }, { imageKey }) =>
  fetch(`${from.url}/media/${imageKey}`, { headers: { Authorization: `Bearer ${token}` } });
const isStored = ({ imageKey }) => existsSync(photoPath(server.context, imageKey));

test('a photo is stored upright, at most 1600 px long, with no EXIF and no location', async () => {
  const ada = await signUp(server);
  const { workoutId } = await trainAndPost(ada);
  const sideways = await aPhoto(2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif).toBeDefined();

  const reply = await download(server, ada, await postSelfie(ada, workoutId, sideways));

  const stored = await sharp(await reply.arrayBuffer()).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(stored.exif).toBeUndefined();
  expect((await fetchFeed(ada.api)).posts[0].aspect).toBe(0.75);
});

test('a file that is no photo, or too large, gets a clear refusal', async () => {
  const ada = await signUp(server);
  const jpeg = await aPhoto(800, 800).toBuffer();
  const noPhoto = { status: 415, message: 'That file isn’t a photo we can read. Choose another.' };
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  for (const bytes of [Buffer.from('notes'), Buffer.from(svg), Buffer.alloc(0), jpeg.subarray(0, 900)]) {
    expect(await refusalOf(uploadJpeg(ada, bytes))).toMatchObject(noPhoto);
  }
  expect(await refusalOf(ada.api.http.post('/media', {}))).toMatchObject(noPhoto);
  expect(await refusalOf(ada.api.http.postForm('/media', { photo: 'text' }))).toMatchObject(noPhoto);
  expect(await refusalOf(uploadJpeg(ada, Buffer.concat([jpeg], 12 * 1024 * 1024)))).toMatchObject({
    status: 413,
    message: 'That photo is over 8 MB. Choose a smaller one.',
  });
  expect(await refusalOf(uploadJpeg(ada, await aPhoto(5100, 5000).toBuffer()))).toMatchObject({
    status: 413,
    message: 'That photo is over 25 megapixels. Choose a smaller one.',
  });
});

test('any process serves a photo to a friend, for as long as they are one', async () => {
  const [ada, bo] = await liftersNamed(server, 'Ada', 'Bo');
  await makeFriends(ada, bo);
  const post = await trainAndPost(ada);
  const peer = await server.startPeer();

  const { headers } = await download(peer, bo, post);
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(headers.get('cache-control')).toContain('private');

  await unfriend(ada.api, bo.me.id);
  expect((await download(peer, bo, post)).status).toBe(404);
});

test('a photo is deleted with its post, its workout or its account', async () => {
  const ada = await signUp(server);
  const posts = [await trainAndPost(ada), await trainAndPost(ada), await trainAndPost(ada)];
  const unposted = { imageKey: await uploadJpeg(ada, await aPhoto().toBuffer()) };
  const stored = () => [...posts, unposted].map(isStored);

  await deletePost(ada.api, posts[0].id);
  expect(stored()).toEqual([false, true, true, true]);
  await pushChanges(ada.api, { kind: 'deletion', id: posts[1].workoutId, entries: [] });
  expect(stored()).toEqual([false, false, true, true]);
  expect((await fetchFeed(ada.api)).posts).toMatchObject([{ id: posts[2].id }]);
  await ada.api.call(userRoutes.remove);
  expect(stored()).toEqual([false, false, false, false]);
});

test('an upload that is never posted is deleted after a day', async () => {
  const ada = await signUp(server);
  const photos = [await trainAndPost(ada), { imageKey: await uploadJpeg(ada, await aPhoto().toBuffer()) }];

  await server.runJobs();
  expect(photos.map(isStored)).toEqual([true, true]);
  server.clock.advance(DAY);
  await server.runJobs();
  expect(photos.map(isStored)).toEqual([true, false]);
});

test('a post whose photo file is missing returns 404', async () => {
  const ada = await signUp(server);
  const post = await trainAndPost(ada);
  rmSync(photoPath(server.context, post.imageKey));
  expect((await download(server, ada, post)).status).toBe(404);
});

async function insertPhotoRows(ownerId, photoCount, heldUntil) {
  const rows = Array.from({ length: photoCount }, () => ({
    key: randomUUID(),
    ownerId,
    aspect: 1,
    heldUntil,
  }));
  await server.context.db.insert(photos).values(rows);
  return rows;
}

test('an upload returns 429 when the account has 50 unposted photos', async () => {
  const ada = await signUp(server);
  await insertPhotoRows(ada.me.id, 50, server.clock.now() + DAY);
  expect(await refusalOf(uploadJpeg(ada, await aPhoto().toBuffer()))).toMatchObject({ status: 429 });
});

test('the 51st post in 24 hours returns 429', async () => {
  const ada = await signUp(server);
  const { workoutId } = await trainAndPost(ada);
  const photoRows = await insertPhotoRows(ada.me.id, 49, null);
  const postFields = { userId: ada.me.id, workoutId, caption: '', createdAt: server.clock.now() };
  await server.context.db
    .insert(posts)
    .values(photoRows.map(({ key }) => ({ ...postFields, id: randomUUID(), imageKey: key })));
  expect(await refusalOf(trainAndPost(ada))).toMatchObject({ status: 429 });
});
