import { newId } from '@/lib/newId';
import {
  ContactNotFoundError,
  summarize,
  type AddressBook,
  type ContactCard,
} from '../domain/book/addressBook';
import { NAME_PARTS, toNameParts } from '../domain/book/storedName';
import { composeFullName } from './composeFullName';
import { withEveryPart, type SampleContact } from './sampleContacts';
import { openSamplePicker } from './samplePickerStore';
import { readBook, storeBook, storeChange } from './sampleStorage';

const CARD_KEYS = ['id', 'phone', ...NAME_PARTS];

function requireAccess() {
  const { access, contacts } = readBook();
  if (access === 'denied') throw new Error('Contacts access is off');
  return contacts;
}

function find(id: string): SampleContact {
  const contact = requireAccess().get(id);
  if (!contact) throw new ContactNotFoundError();
  return contact;
}

function toCard(contact: SampleContact): ContactCard {
  const { id, company, phone } = contact;
  const parts = toNameParts(contact);
  return {
    id,
    fullName: composeFullName(parts) || (company ?? phone ?? ''),
    parts,
    phones: phone ? [{ id, number: phone }] : [],
  };
}

const allCards = () => [...requireAccess().values()].map(toCard);

export const sampleAddressBook: AddressBook = {
  getAccess: async () => readBook().access,
  requestAccess: async () => readBook().access,
  shareMore: async () => storeBook({ ...readBook(), access: 'granted' }),
  pick: openSamplePicker,
  list: async () => allCards().map(summarize),
  listCards: async (name = '') =>
    allCards().filter(({ fullName }) => fullName.includes(name)),
  read: async (id) => toCard(find(id)),
  hasOtherFields: async (id) =>
    Object.keys(find(id)).some((key) => !CARD_KEYS.includes(key)),
  writeName: async (id, parts) =>
    storeChange(id, { ...find(id), ...withEveryPart(parts) }),
  remove: async (id) => storeChange(find(id).id, null),

  async add(givenName, phone) {
    requireAccess();
    const id = newId();
    await storeChange(id, { id, ...withEveryPart({ givenName }), phone });
    return id;
  },
};
