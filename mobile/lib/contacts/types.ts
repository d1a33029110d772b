// What the phone's address book and its web twin both offer.

export type ContactsAccess = 'granted' | 'unasked' | 'denied';

export interface AddressBook {
  access(): Promise<ContactsAccess>;
  askForAccess(): Promise<ContactsAccess>;
  /** Numbers come as they were saved. */
  read(): Promise<{ name: string; numbers: string[] }[]>;
}
