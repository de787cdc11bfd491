import type { Contacts } from './contacts';

export const deviceContacts: Contacts = {}; // SEED
