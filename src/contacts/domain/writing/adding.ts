import {
  createNumberIndex,
  incompleteNumber,
  readPhoneNumber,
} from '@/lib/domain/phoneNumber';
import type { AddressBook, ContactCard } from '../book/addressBook';
import { explainError, type WriteOutcome } from '../book/contactFailure';
import { showsAs, spells } from '../book/storedName';
import type { AddRecord } from './renameLog';

/** Finds who has a number. The book is listed once, when the first is asked for. */
export function createHolderSearch(
  book: AddressBook,
  region: string | null = null,
): (phone: string) => Promise<ContactCard[]> {
  let index: ReturnType<typeof createNumberIndex<ContactCard>> | undefined;
  return async (phone) => {
    index ??= createNumberIndex(await book.listCards(), region);
    return index(readPhoneNumber(phone, region) ?? incompleteNumber(phone));
  };
}

/** A new row that joined a namesake may not be the one that the contact shows. */
export const isCalled = (card: ContactCard, name: string) =>
  showsAs(card, name) || spells(card.parts, name);

/** What the address book says became of an addition. It only reads. */
export async function inspectAddition(
  book: AddressBook,
  { rows, newName, phone, state }: AddRecord,
  holdersOf = createHolderSearch(book),
): Promise<'saved' | 'untouched'> {
  const found = rows[0]
    ? await book.rows().find([rows[0].id])
    : (await holdersOf(phone)).filter(
        // Once it has been seen, it may have been renamed.
        (card) => state !== 'pending' || isCalled(card, newName),
      );
  return found.length > 0 ? 'saved' : 'untouched';
}

export async function writeAddition(
  book: AddressBook,
  record: AddRecord,
): Promise<{ outcome: WriteOutcome; addedId?: string }> {
  try {
    const addedId = await book.rows().add(record.newName, record.phone);
    return { outcome: 'saved', addedId };
  } catch (error) {
    // A call that rejected may have landed all the same.
    const isThere = (await inspectAddition(book, record)) === 'saved';
    return { outcome: isThere ? 'saved' : await explainError(book, error) };
  }
}

/** Deletes the app's own row, and only while it holds no more than the app wrote. */
export async function undoAddition(book: AddressBook, record: AddRecord) {
  const isThere = async () => (await inspectAddition(book, record)) === 'saved';
  // With no id, a contact of that name and number may be the user's own.
  if (!record.rows[0]) return (await isThere()) ? 'unsure' : 'untouched';

  const [row] = await book.rows().find([record.rows[0].id]);
  if (!row) return 'untouched';
  if (!spells(row.name, record.newName)) return 'changed';
  if (!row.isWritable) return 'readOnly';
  if (!(await book.rows().holdsOnly(row, record.phone))) return 'gained';
  await book.rows().remove(row);
  return (await isThere()) ? 'refused' : 'untouched';
}
