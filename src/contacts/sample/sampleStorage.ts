import type { ContactsAccess } from '../domain/book/addressBook';
import { seedSampleContacts, type SampleContact } from './sampleContacts';

const BOOK_KEY = 'sampleContacts';
// Storing the book rewrites all of it, so in a large one a run of changes is first stored here.
const CHANGES_KEY = 'sampleContacts.changes';
const CONTACTS_REWRITTEN_PER_CHANGE = 500;

/** Null removes the contact. */
type Change = [id: string, contact: SampleContact | null];

interface SampleBook {
  access: ContactsAccess;
  contacts: Map<string, SampleContact>;
}

let last: { text: string | null; book: SampleBook } | null = null;
/** Fires right after a change, unless the next one has begun. */
let pause: ReturnType<typeof setTimeout> | undefined;

const readChanges = (): Change[] =>
  JSON.parse(localStorage.getItem(CHANGES_KEY) ?? '[]');

function apply({ contacts }: SampleBook, [id, contact]: Change) {
  if (contact) contacts.set(id, contact);
  else contacts.delete(id);
}

export function storeBook(book: SampleBook): void {
  // If storing fails, the next read starts over from what is stored.
  last = null;
  localStorage.setItem(
    BOOK_KEY,
    JSON.stringify({ ...book, contacts: [...book.contacts.values()] }),
  );
  localStorage.removeItem(CHANGES_KEY);
  last = { text: localStorage.getItem(BOOK_KEY), book };
}

/** Parses again only when something else has changed the stored text. */
export function readBook(): SampleBook {
  const text: string = (localStorage[BOOK_KEY] ??= JSON.stringify({
    access: 'granted',
    contacts: seedSampleContacts(),
  }));
  if (last?.text !== text) {
    const stored: { access: ContactsAccess; contacts: SampleContact[] } =
      JSON.parse(text);
    const book: SampleBook = { ...stored, contacts: new Map() };
    for (const one of stored.contacts) book.contacts.set(one.id, one);
    readChanges().forEach((change) => apply(book, change));
    last = { text, book };
  }
  return last.book;
}

export async function storeChange(...change: Change): Promise<void> {
  const book = readBook();
  const changes = [...readChanges(), change];
  const isDue =
    (changes.length + 1) * CONTACTS_REWRITTEN_PER_CHANGE > book.contacts.size;
  if (!isDue) localStorage.setItem(CHANGES_KEY, JSON.stringify(changes));
  apply(book, change);
  if (isDue) storeBook(book);

  // A phone's write takes a turn of the event loop, which lets progress show and Stop be pressed.
  const written = new Promise((resolve) => setTimeout(resolve));
  clearTimeout(pause);
  if (!isDue) pause = setTimeout(() => storeBook(readBook()));
  await written;
}
