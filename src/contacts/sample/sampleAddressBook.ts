import {
  ContactNotFoundError,
  type AddressBook,
  type ContactsAccess,
} from '../domain/addressBook';
import { summarize, toNameParts } from '../domain/storedName';
import { composeFullName } from './composeFullName';
import { seedSampleContacts, type SampleContact } from './sampleContacts';
import { openSamplePicker } from './samplePickerStore';

const KEY = 'sampleContacts';

interface SampleBook {
  access: ContactsAccess;
  contacts: SampleContact[];
}

// Parsed again only when something else has changed the stored text.
let last: { text: string; book: SampleBook } | null = null;

function store(book: SampleBook): SampleBook {
  const text = JSON.stringify(book);
  localStorage.setItem(KEY, text);
  last = { text, book };
  return book;
}

function load(): SampleBook {
  const text = localStorage.getItem(KEY);
  if (text === null)
    return store({ access: 'granted', contacts: seedSampleContacts() });
  last = { text, book: last?.text === text ? last.book : JSON.parse(text) };
  return last.book;
}

function find(id: string): SampleContact {
  const { access, contacts } = load();
  const contact =
    access !== 'denied' && contacts.find((candidate) => candidate.id === id);
  if (!contact) throw new ContactNotFoundError();
  return contact;
}

const fullNameOf = (contact: SampleContact) =>
  composeFullName(toNameParts(contact)) ||
  (contact.company ?? contact.phone ?? '');

export const sampleAddressBook: AddressBook = {
  getAccess: async () => load().access,
  requestAccess: async () => load().access,
  shareMore: async () => void store({ ...load(), access: 'granted' }),
  pick: openSamplePicker,
  list: async () =>
    load().contacts.map((contact) =>
      summarize(contact.id, fullNameOf(contact), contact),
    ),
  readPhone: async (id) => find(id).phone ?? null,

  async readName(id) {
    const contact = find(id);
    return {
      fullName: fullNameOf(contact),
      parts: toNameParts(contact),
      firstRow: null,
    };
  },

  async writeName(id, parts) {
    const old = find(id);
    const book = load();
    store({
      ...book,
      contacts: book.contacts.map((contact) =>
        contact === old ? { ...old, ...parts } : contact,
      ),
    });
    // A phone's write takes a turn of the event loop, which lets progress show and Stop be pressed.
    await new Promise((resolve) => setTimeout(resolve));
  },
};
