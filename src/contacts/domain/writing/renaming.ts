import type { AddressBook, Row } from '../book/addressBook';
import { explainError, type WriteOutcome } from '../book/contactFailure';
import { sameName, showsAs, spells } from '../book/storedName';
import type { RenameRecord } from './renameLog';

/** `hidden`: rows have the new name, but their contact shows another row's. */
export type Finding = 'saved' | 'untouched' | 'hidden' | 'changed' | 'missing';

/** The record's rows as they are now, each beside its old name. */
async function findRows(book: AddressBook, { rows, newName }: RenameRecord) {
  const found = await book.rows().find(rows.map(({ id }) => id));
  return found.map((row) => {
    const name = rows.find(({ id }) => id === row.id)?.name ?? {};
    const isOld = sameName(row.name, name);
    return { row, name, isOld, isNew: !isOld && spells(row.name, newName) };
  });
}

const shows = async (book: AddressBook, { contactId }: Row, name: string) =>
  showsAs(await book.read(contactId), name);

/** What the address book says became of a rename. It only reads. */
export async function inspectRename(
  book: AddressBook,
  record: RenameRecord,
): Promise<Finding> {
  const rows = await findRows(book, record);
  const renamed = rows.filter(({ isNew }) => isNew);
  if (!rows[0]) return 'missing';
  if (rows.every(({ isOld }) => isOld)) return 'untouched';
  if (renamed[0]) {
    // The contact that was asked for counts, even if a sync has since taken these rows out of it.
    const [row = renamed[0].row] = await book.rows().ofContact(record.key);
    return (await shows(book, row, record.newName)) ? 'saved' : 'hidden';
  }
  // A messenger may have given its own row a name that nobody sees.
  return (await shows(book, rows[0].row, record.oldName))
    ? 'untouched'
    : 'changed';
}

/** Gives its old name back to each row that still has the new one. `untouched` means that all is as before. */
export async function undoRename(book: AddressBook, record: RenameRecord) {
  if (record.rows.length === 0) return 'unmatched';
  const edits = (await findRows(book, record)).filter(
    ({ row, isNew }) => isNew && row.isWritable,
  );
  if (edits[0]) {
    await book.rows().rename(edits);
    if (await shows(book, edits[0].row, record.oldName)) return 'untouched';
  }
  const finding = await inspectRename(book, record);
  return finding === 'saved' || finding === 'hidden' ? 'readOnly' : finding;
}

/** Unless the outcome is `saved` or `unconfirmed`, no row is left changed. */
export async function writeRename(
  book: AddressBook,
  record: RenameRecord,
  rows: Row[],
): Promise<WriteOutcome> {
  const name = { givenName: record.newName };
  let failure: WriteOutcome | undefined;
  try {
    await book.rows().rename(rows.map((row) => ({ row, name })));
    const card = await book.read(record.key);
    if (showsAs(card, record.newName) && !showsAs(card, record.oldName))
      return 'saved';
  } catch (error) {
    failure = await explainError(book, error);
  }

  // A call that rejected may have landed all the same.
  const finding = await inspectRename(book, record);
  if (finding === 'saved') return finding;
  if (finding === 'untouched') return failure ?? 'readOnly';
  if (finding !== 'hidden') return failure ? finding : 'unconfirmed';
  const isTakenBack = (await undoRename(book, record)) === 'untouched';
  return isTakenBack ? 'readOnly' : 'unconfirmed';
}
