import type { Contacts } from '@rackmates/mobile/src/services/contacts/contacts';

export const browserContacts: Contacts = {}; // SEED
