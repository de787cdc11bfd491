import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { signUp } from '@rackmates/dev/server/signUp';
import { buildPhotoArchiveSource } from '@rackmates/mobile/src/api/posts';
import { photoPath } from '@rackmates/server/media/store';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync, rmSync } from 'node:fs';
import { expect } from 'vitest';
import { test } from '../support/phoneTest';
import { trainAndPost } from '../support/posting';

async function downloadArchive({ api }) {
  const { uri, headers } = buildPhotoArchiveSource(api);
  const response = await fetch(uri, { headers });
  const { 'posts.json': manifest, ...photos } = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return { manifest: JSON.parse(strFromU8(manifest)), photos };
}

test('the archive holds each posted photo unchanged, with its caption', async ({ server, lifter }) => {
  const posts = [await trainAndPost(lifter, 'Leg day 🦵'), await trainAndPost(lifter, 'Push')];
  const { manifest, photos } = await downloadArchive(lifter);
  expect(manifest.map(({ caption }) => caption)).toEqual(['Leg day 🦵', 'Push']);
  expect(manifest.map(({ file }) => Buffer.from(photos[file]))).toEqual(
    posts.map(({ imageKey }) => readFileSync(photoPath(server.context, imageKey))),
  );
});

test('the archive holds nothing of a friend’s', async ({ server, lifter }) => {
  const friend = await signUp(server);
  await makeFriends(lifter, friend);
  await trainAndPost(friend);
  expect(await downloadArchive(lifter)).toEqual({ manifest: [], photos: {} });
});

test('a post whose file is missing is listed without one', async ({ server, lifter }) => {
  const { imageKey } = await trainAndPost(lifter);
  await trainAndPost(lifter);
  rmSync(photoPath(server.context, imageKey));
  const { manifest, photos } = await downloadArchive(lifter);
  expect(manifest.map(({ file }) => file)).toEqual([null, ...Object.keys(photos)]);
});
