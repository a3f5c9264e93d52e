import type { ContactsAccess } from '../domain/book/addressBook';
import type { NameParts } from '../domain/book/storedName';
import { seedSampleContacts, type SampleContact } from './sampleContacts';

const KEY = 'sampleContacts';
// Storing rewrites the whole book, so a run of renames in a large one is stored in groups.
const CONTACTS_STORED_PER_RENAME = 500;

interface SampleBook {
  access: ContactsAccess;
  contacts: SampleContact[];
}

let last: {
  text: string;
  book: SampleBook;
  byId: Map<string, SampleContact>;
} | null = null;
const unstored = new Map<string, NameParts>();
/** Fires right after a rename, unless the next one has begun. */
let pause: ReturnType<typeof setTimeout> | undefined;

const readText = () => localStorage.getItem(KEY) ?? '';

/** Parses again only when something else has changed the stored text. */
function load() {
  if (localStorage.getItem(KEY) === null)
    localStorage.setItem(
      KEY,
      JSON.stringify({ access: 'granted', contacts: seedSampleContacts() }),
    );
  const text = readText();
  if (last?.text !== text) {
    const book: SampleBook = JSON.parse(text);
    last = {
      text,
      book,
      byId: new Map(book.contacts.map((contact) => [contact.id, contact])),
    };
    for (const [id, parts] of unstored)
      Object.assign(last.byId.get(id) ?? {}, parts);
  }
  return last;
}

function store(): void {
  const loaded = load();
  unstored.clear();
  // If storing fails, the next read starts over from the stored text.
  last = null;
  localStorage.setItem(KEY, JSON.stringify(loaded.book));
  // Storage's own copy of the text, so that a second one is not kept.
  last = { ...loaded, text: readText() };
}

export const readBook = (): Readonly<SampleBook> => load().book;
export const readContact = (id: string) => load().byId.get(id);

export function grantAccess(): void {
  load().book.access = 'granted';
  store();
}

export async function storeName(
  contact: SampleContact,
  parts: NameParts,
): Promise<void> {
  clearTimeout(pause);
  Object.assign(contact, parts);
  unstored.set(contact.id, parts);
  const groupSize = Math.floor(
    readBook().contacts.length / CONTACTS_STORED_PER_RENAME,
  );
  if (unstored.size >= groupSize) store();

  // A phone's write takes a turn of the event loop, which lets progress show and Stop be pressed.
  const written = new Promise((resolve) => setTimeout(resolve));
  if (unstored.size > 0) pause = setTimeout(store);
  await written;
}

export async function addContact(contact: SampleContact): Promise<void> {
  load().book.contacts.push(contact);
  load().byId.set(contact.id, contact);
  store();
  await new Promise((resolve) => setTimeout(resolve));
}
