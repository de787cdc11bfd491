import { comment, makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { fetchPost } from '@rackmates/mobile/src/api/posts';
import { flip } from '../support/devControls';
import { liftersNamed } from '../support/lifters';
import { trainAndPost } from '../support/posting';
import { button, expect, field, press, shown, test } from './fixtures';

let ada, bo;
test.beforeEach(async ({ server }) => {
  [ada, bo] = await liftersNamed(server, 'Ada', 'Bo');
  await makeFriends(ada, bo);
});

test('the feed likes at once, drops what is reported or deleted, and pages to its end', async ({
  openApp,
}) => {
  for (let day = 1; day <= 14; day++) await trainAndPost(bo, `Day ${day}.`);
  const own = await trainAndPost(ada, 'Mine');
  const page = await openApp(ada, { path: '/crew' });
  const post = (caption: string) => page.getByRole('article').filter({ hasText: caption });

  await press(post('Mine'), 'Open Ada’s post');
  await shown(page, 'No comments yet').waitFor();
  await press(page, 'Post options', 'Delete post', 'Delete');
  await press(post('Day 14.'), 'Post options');
  await press(page, 'Report post', 'Spam or a scam');
  await expect(post('Day 13.')).toBeVisible();
  await expect(shown(page, /^Mine|Day 14/)).toBeHidden();
  expect(await fetchPost(bo.api, own.id)).toBeNull();

  const heldLike = new Promise((resolve) => page.route('**/like', resolve, { times: 1 }));
  await press(post('Day 13.'), 'Like, 0 likes');
  await expect(button(post('Day 13.'), 'Unlike, 1 like')).toBeVisible();
  await (await heldLike).abort();
  await expect(button(post('Day 13.'), 'Like, 0 likes')).toBeVisible();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'You’re all caught up')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await expect(post('Day 1.')).toBeInViewport();
});

test('on a small phone the comment field and Send stay above the keyboard, and Send works on the first tap', async ({
  openApp,
}) => {
  const { id } = await trainAndPost(bo);
  const page = await openApp(ada, {
    path: `/posts/${id}`,
    viewport: { width: 320, height: 568 },
    hasTouch: true,
  });
  const composer = field(page, 'Add a comment');
  await press(page, 'Like, 0 likes');
  await expect(shown(page, 'Liked by you')).toBeVisible();

  await flip(page, { network: false });
  await composer.fill('Strong!');
  await press(page, 'Send');
  await expect(page.getByRole('alert')).toContainText('Can’t reach Rackmates');
  await expect(composer).toHaveValue('Strong!');
  await flip(page, { network: true });

  // A browser shows no keyboard, so the window gives up the room that one would take.
  await composer.focus();
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  await expect(composer).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
  await button(page, 'Send').tap();
  await expect(shown(page, 'Strong!')).toBeInViewport();
  await expect(composer).toHaveValue('');

  await page.setViewportSize({ width: 320, height: 568 });
  await comment(bo, id, 'Thanks');
  await expect(shown(page, 'Thanks')).toBeVisible();
  await press(page, 'Delete your comment', 'Delete');
  await expect
    .poll(() => fetchPost(bo.api, id))
    .toMatchObject({ post: { likeCount: 1 }, comments: [{ body: 'Thanks' }] });
});
