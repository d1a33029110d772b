// A browser has no address book to search.
import type { AddressBook } from './types';

export const addressBook: AddressBook = {
  access: async () => 'denied',
  askForAccess: async () => 'denied',
  read: async () => [],
};
