import type { Contacts } from '@rackmates/mobile/src/services/contacts/contacts';
import { hashAddresses } from '@rackmates/mobile/src/services/contacts/hashAddresses';
import { SAMPLE_PEOPLE } from '../../sampleCrew/people';
import { createDevState } from '../devState';
import { switches } from '../switches';

const addressBook = createDevState('contacts', {
  addresses: Object.values(SAMPLE_PEOPLE).map(({ email }) => email),
});

export const browserContacts: Contacts = {
  emailHashes: () =>
    switches.get().contacts ? hashAddresses(addressBook.get().addresses) : Promise.resolve(null),
};
