import { befriend, unfriend } from '@rackmates/mobile/src/api/crew';
import { button, field, press, shown, test } from '../journeys/fixtures';
import { flip } from '../support/devControls';
import { crewScene, LONG_NAMED } from './crewScene';
import { shoot } from './shoot';

test('finding, seeing and blocking people', async ({ openApp, newLifter, server }) => {
  const { noor, lou, omar } = await crewScene(server);
  for (const { me } of [lou, omar]) await unfriend(noor.api, me.id);
  await befriend(noor.api, lou.me.id);
  await befriend((await newLifter(LONG_NAMED)).api, noor.me.id);
  await newLifter({ displayName: 'Marta', handle: 'marta_pulls' });
  const page = await openApp(noor, { path: '/crew' });

  await press(page, 'Add friends');
  await shoot(page, 'crew-add-friends');
  await press(page, 'Find from contacts');
  await shoot(page, 'crew-contacts-consent');
  await press(page, 'Agree and find friends');
  await shown(page, 'On Rackmates').waitFor();
  await shoot(page, 'crew-contacts');
  await flip(page, { contacts: false });
  await press(page, 'Back', 'Find from contacts', 'Agree and find friends');
  await shoot(page, 'crew-contacts-denied');

  await press(page, 'Search by handle');
  await field(page, 'Search by handle').fill('@M');
  await button(page, 'Add Marta').waitFor();
  await shoot(page, 'crew-search');
  await press(page, /^Maximiliana/);
  await shown(page, 'For friends only').waitFor();
  await shoot(page, 'crew-lifter-stranger');
  await press(page, /^Options for/, /^Block Max/, 'Block');
  await field(page, 'Search by handle').waitFor();

  await page.goto('/friends');
  await shown(page, '3 friends').waitFor();
  await shoot(page, 'crew-friends');
  await press(page, /^Ines/);
  await shown(page, 'Recent PRs').waitFor();
  await shoot(page, 'crew-lifter');

  await page.goto('/blocked');
  await button(page, /^Unblock/).waitFor();
  await shoot(page, 'crew-blocked');
  await press(page, /^Unblock/);
  await shown(page, 'Nobody is blocked').waitFor();
  await shoot(page, 'crew-blocked-empty');
});
