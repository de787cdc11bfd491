import { liftersNamed } from '../support/lifters';
import { flip, readDevState } from '../support/devControls';
import { trainAndPost } from '../support/posting';
import { button, expect, field, openTab, press, shown, test } from './fixtures';

test('with contacts denied, a lifter finds a friend by handle; the friend accepts, blocks and unblocks', async ({
  openApp,
  server,
}) => {
  const [ada, bo] = await liftersNamed(server, 'Ada', 'Bo');
  await trainAndPost(ada, 'Leg day');
  const [a, b] = await Promise.all([
    openApp(ada, { path: '/crew', switches: { contacts: false } }),
    openApp(bo),
  ]);

  await press(a, 'Find friends', 'Find from contacts', 'Agree and find friends');
  await expect(shown(a, 'Contacts are off')).toBeVisible();
  await press(a, 'Search by handle');
  await field(a, 'Search by handle').fill(`@${bo.me.handle.toUpperCase()}`);
  await press(a, 'Add Bo');
  await expect(button(a, /^Requested Bo/)).toBeVisible();

  await expect(b.getByRole('tab', { name: 'Crew' })).toContainText('1');
  await openTab(b, 'Crew');
  await press(b, 'Accept Ada');
  await expect(shown(b, 'Leg day')).toBeVisible();
  await expect(shown(a, /^Friends$/)).toBeVisible();

  await press(b, 'Your crew', /^Ada, @/);
  await expect(shown(b, 'This week')).toBeVisible();
  await press(b, 'Options for Ada', 'Block Ada', 'Block');
  await expect(shown(b, 'No friends yet')).toBeVisible();
  await expect(shown(a, 'Nobody else has that handle')).toBeVisible();

  await b.goto('/blocked');
  await press(b, 'Unblock Ada');
  await expect(shown(b, 'Nobody is blocked')).toBeVisible();
});

test('contacts are matched only after consent, and only their hashes leave the phone', async ({
  openApp,
  server,
}) => {
  const [ada, bo] = await liftersNamed(server, 'Ada', 'Bo');
  const addresses = [` ${bo.me.email.toUpperCase()}`, 'mum@example.org'];
  const page = await openApp(ada, { path: '/friends/add', devState: { contacts: { addresses } } });
  const sent: string[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/contacts/matches') && sent.push(request.postData()),
  );

  await press(page, 'Share your handle', 'Find from contacts');
  expect((await readDevState(page, 'feedback')).sharedText).toContain(`@${ada.me.handle}`);
  await expect(shown(page, 'Nothing is kept')).toBeVisible();
  expect(sent).toEqual([]);

  await flip(page, { network: false });
  await press(page, 'Agree and find friends');
  await expect(shown(page, 'Couldn’t check your contacts')).toBeVisible();
  await flip(page, { network: true });
  await press(page, 'Retry', 'Add Bo');
  await expect(button(page, /^Requested Bo/)).toBeVisible();
  expect(sent).toEqual([expect.stringMatching(/^{"hashes":\["[0-9a-f]{64}","[0-9a-f]{64}"]}$/)]);
});
