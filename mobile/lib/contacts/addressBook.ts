// The phone's contacts.
import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { AddressBook, ContactsAccess } from './types';

function accessFrom({ granted, status }: { granted: boolean; status: string }): ContactsAccess {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'unasked' : 'denied';
}

export const addressBook: AddressBook = {
  access: async () => accessFrom(await getPermissionsAsync()),
  askForAccess: async () => accessFrom(await requestPermissionsAsync()),
  async read() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES] as const);
    return contacts.map(({ fullName, phones }) => ({
      name: fullName ?? '',
      numbers: (phones ?? []).flatMap(({ number }) => number ?? []),
    }));
  },
};
