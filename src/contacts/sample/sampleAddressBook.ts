import { cleanText } from '@/lib/domain/cleanText';
import { newId } from '@/lib/newId';
import {
  ContactNotFoundError,
  summarize,
  type AddressBook,
  type ContactCard,
} from '../domain/book/addressBook';
import { oneRowEach } from '../domain/book/oneRowEach';
import {
  composeFullName,
  NAME_PARTS,
  toNameParts,
} from '../domain/book/storedName';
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

const fullNameOf = (contact: SampleContact) =>
  composeFullName(contact) || (contact.company ?? contact.phone ?? '');

const toCard = (contact: SampleContact): ContactCard => ({
  id: contact.id,
  fullName: fullNameOf(contact),
  parts: toNameParts(contact),
  phones: contact.phone ? [contact.phone] : [],
});

const everyone = () => [...requireAccess().values()];

const getAccess = async () => readBook().access;
const read = async (id: string) => toCard(find(id));

const rows = oneRowEach({
  getAccess,
  read,
  rename: async (id, parts) =>
    storeChange(id, { ...find(id), ...withEveryPart(parts) }),
  async add(givenName, phone) {
    requireAccess();
    const id = newId();
    await storeChange(id, { id, ...withEveryPart({ givenName }), phone });
    return id;
  },
  hasOtherFields: async (id) =>
    Object.keys(find(id)).some((key) => !CARD_KEYS.includes(key)),
  remove: async (id) => storeChange(find(id).id, null),
});

export const sampleAddressBook: AddressBook = {
  getAccess,
  requestAccess: getAccess,
  shareMore: async () => storeBook({ ...readBook(), access: 'granted' }),
  pick: openSamplePicker,
  list: async () =>
    everyone().map((parts) =>
      summarize({ id: parts.id, fullName: fullNameOf(parts), parts }),
    ),
  listCards: async () => everyone().map(toCard),
  hasName: async (name) =>
    everyone().some(
      (contact) =>
        name.includes(cleanText(contact.givenName)) &&
        cleanText(fullNameOf(contact)) === name,
    ),
  read,
  rows: () => rows,
};
