import { fetchFeed } from '@rackmates/mobile/src/api/posts';
import sharp from 'sharp';
import { aWorkout } from '../../core/test/builders';
import { flip } from '../support/devControls';
import { aPhoto } from '../support/posting';
import { pushChanges, wholeWorkout } from '../support/training';
import { button, expect, field, openTab, press, shown, test } from './fixtures';
import { finishWorkout, logSet, startWorkout } from './steps/logging';
import { pickPhoto, swipe } from './steps/selfie';

test('acceptance 11: with the camera denied, Post selfie opens the library; the post outlasts no signal and a restart', async ({
  openApp,
  newLifter,
}) => {
  const ada = await newLifter({ displayName: 'Ada' });
  const page = await openApp(ada, { switches: { camera: false } });
  await startWorkout(page, 'Bench Press');
  await flip(page, { network: false });
  await logSet(page);
  await finishWorkout(page);

  expect(await pickPhoto(page, 'Post selfie', await aPhoto(400, 300).toBuffer())).toBe('library');
  await field(page, 'Caption').fill('First of many');
  await press(page, 'Post', 'Done');
  await openTab(page, 'Crew');
  await expect(page.getByRole('article', { name: 'Your unsent post' })).toContainText('Pending');

  await page.reload();
  await expect(page.getByRole('article', { name: 'Your unsent post' })).toContainText('First of many');
  await flip(page, { network: true });
  await expect(page.getByRole('article', { name: 'Post by Ada' })).toContainText('300 kg');
  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(page.getByAltText('Ada’s selfie')).toHaveJSProperty('naturalWidth', 400);
});

test.describe('from Workout Detail', () => {
  let ada, page;
  test.beforeEach(async ({ openApp, newLifter }) => {
    ada = await newLifter();
    const workout = aWorkout({ startedAt: Date.now() });
    await pushChanges(ada.api, wholeWorkout(workout));
    page = await openApp(ada, { path: `/workouts/${workout.id}`, hasTouch: true });
  });
  const postsOfAda = async () => (await fetchFeed(ada.api)).posts;

  test('the posted photo is the part that was pinched and dragged into the frame', async () => {
    const redCorner = {
      input: { create: { width: 600, height: 450, channels: 3, background: 'red' } },
      left: 0,
      top: 0,
    } as const;
    expect(
      await pickPhoto(page, 'Post selfie', await aPhoto(1200, 900).composite([redCorner]).toBuffer()),
    ).toBe('camera');
    await expect(page.getByRole('img', { name: /^Your photo/ })).toBeVisible();

    await swipe(page, [
      [175, 320, 20, 320],
      [215, 320, 370, 320],
    ]);
    for (let drags = 0; drags < 4; drags++) await swipe(page, [[40, 150, 350, 500]]);
    await press(page, 'Post');

    await expect.poll(postsOfAda).toHaveLength(1);
    const [{ imageKey }] = await postsOfAda();
    const { data } = await ada.api.http.get(`/media/${imageKey}`, { responseType: 'arraybuffer' });
    expect((await sharp(data).stats()).channels[0].min).toBeGreaterThan(200);
  });

  test('a file that is no photo, or too large, is refused clearly and the caption is kept', async () => {
    const photo = await aPhoto(400, 300).toBuffer();
    await pickPhoto(page, 'Post selfie', photo);
    await field(page, 'Caption').fill('Keep these words');
    await pickPhoto(page, 'Choose from library', Buffer.from('notes'));
    await expect(page.getByRole('alert')).toContainText('That file isn’t a photo we can read.');
    await expect(field(page, 'Caption')).toHaveValue('Keep these words');

    // The app's own resizing never makes one too large, so the next upload is padded on its way out.
    await page.evaluate(() => {
      const { append } = FormData.prototype;
      FormData.prototype.append = function (name, part) {
        FormData.prototype.append = append;
        this.append(name, new Blob([part, new Uint8Array(9_000_000)]));
      };
    });
    await press(page, 'Post', 'Back');
    await openTab(page, 'Crew');
    await expect(shown(page, 'That photo is over 8 MB. Choose a smaller one.')).toBeVisible();

    await pickPhoto(page, 'Change photo', photo);
    await press(page, 'Post');
    await expect.poll(postsOfAda).toMatchObject([{ caption: 'Keep these words' }]);
    await expect(button(page, 'Change photo')).toBeHidden();
  });
});
