import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import type { Contacts } from './contacts';
import { hashAddresses } from './hashAddresses';

export const deviceContacts: Contacts = {
  async emailHashes() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return null;
    const contacts = await Contact.getAllDetails([ContactField.EMAILS]);
    return hashAddresses(contacts.flatMap(({ emails }) => emails).flatMap(({ address }) => address ?? []));
  },
};
