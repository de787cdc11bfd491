import { randomUUID } from 'node:crypto';
import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { drawSelfie } from '@rackmates/dev/sampleCrew/social/pictures/selfie';
import { button, field, openTab, press, shown, test } from '../journeys/fixtures';
import { pickPhoto } from '../journeys/steps/selfie';
import { flip } from '../support/devControls';
import { shoot } from './shoot';

test('posting a selfie', async ({ openApp, newLifter }) => {
  const noor = await newLifter({ displayName: 'Noor' });
  await makeFriends(noor, await newLifter());
  const page = await openApp(noor, { path: `/selfie/${randomUUID()}` });
  await button(page, 'Camera').waitFor();
  await shoot(page, 'crew-selfie-choose');

  await flip(page, { camera: false });
  await pickPhoto(page, 'Camera', Buffer.from('not a photo'));
  await shoot(page, 'crew-selfie-unreadable');

  await pickPhoto(
    page,
    'Choose from library',
    await drawSelfie('noor', { pose: 'mirror', light: 'sunrise' }),
  );
  await page.getByRole('tab', { name: 'Tall' }).click();
  await field(page, 'Caption').fill('Bench felt light for once.');
  await press(page, 'Zoom in');
  await shoot(page, 'crew-selfie-crop');

  await flip(page, { network: false });
  await press(page, 'Post');
  await openTab(page, 'Crew');
  await shown(page, 'Pending').waitFor();
  await shoot(page, 'crew-selfie-pending');

  await flip(page, { network: true });
  await shown(page, 'Not posted').waitFor();
  await shoot(page, 'crew-selfie-refused');
});
