import { newId } from '@/lib/newId';
import {
  ContactNotFoundError,
  summarize,
  type AddressBook,
} from '../domain/book/addressBook';
import { toNameParts } from '../domain/book/storedName';
import { composeFullName } from './composeFullName';
import type { SampleContact } from './sampleContacts';
import { openSamplePicker } from './samplePickerStore';
import {
  addContact,
  grantAccess,
  readBook,
  readContact,
  storeName,
} from './sampleStorage';

function find(id: string): SampleContact {
  const contact = readBook().access !== 'denied' && readContact(id);
  if (!contact) throw new ContactNotFoundError();
  return contact;
}

const fullNameOf = (contact: SampleContact) =>
  composeFullName(toNameParts(contact)) ||
  (contact.company ?? contact.phone ?? '');

export const sampleAddressBook: AddressBook = {
  getAccess: async () => readBook().access,
  requestAccess: async () => readBook().access,
  shareMore: async () => grantAccess(),
  pick: openSamplePicker,
  list: async () =>
    readBook().contacts.map((contact) =>
      summarize(contact.id, fullNameOf(contact), contact),
    ),
  listWithPhones: async () =>
    readBook().contacts.map((contact) => ({
      ...summarize(contact.id, fullNameOf(contact), contact),
      phones: contact.phone ? [contact.phone] : [],
    })),
  async add(givenName, phone) {
    const id = newId();
    await addContact({ id, ...toNameParts({ givenName }), phone });
    return id;
  },
  readPhone: async (id) => find(id).phone ?? null,

  async readName(id) {
    const contact = find(id);
    return {
      fullName: fullNameOf(contact),
      parts: toNameParts(contact),
      firstRow: null,
    };
  },

  writeName: async (id, parts) => storeName(find(id), parts),
};
