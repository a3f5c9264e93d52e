import type { AddressBook } from '../book/addressBook';
import { explainError, type ContactFailure } from '../book/contactFailure';
import type { RenameRecord } from './renameLog';
import {
  NAME_PARTS,
  sameParts,
  toNameParts,
  type NameParts,
  type StoredName,
} from '../book/storedName';

export type RestoreOutcome = 'restored' | 'untouched' | ContactFailure;

export const intendedParts = (newName: string) =>
  toNameParts({ givenName: newName });

function isOldOrIntended(
  row: NameParts | null,
  old: NameParts | null,
  newName: string,
): boolean {
  const intended = intendedParts(newName);
  // Part by part, because a kill can leave an Android row half written.
  return NAME_PARTS.every(
    (part) => row?.[part] === old?.[part] || row?.[part] === intended[part],
  );
}

/** False once anyone but this app has changed the name. */
export function isOurs(
  { before, newName }: RenameRecord,
  now: StoredName,
): boolean {
  return (
    isOldOrIntended(now.parts, before.parts, newName) &&
    isOldOrIntended(now.firstRow, before.firstRow, newName)
  );
}

/** Follows a write to the last row: sets the first row too if it is another, and reads back. */
export async function finishWrite(
  book: AddressBook,
  record: RenameRecord,
  firstRow: NameParts | null,
): Promise<StoredName> {
  const now = await book.readName(record.contactId);
  if (
    !firstRow ||
    !now.firstRow ||
    sameParts(now.firstRow, firstRow) ||
    !isOurs(record, now)
  )
    return now;
  await book.writeFirstRow?.(record.contactId, firstRow);
  return book.readName(record.contactId);
}

export async function restoreName(
  book: AddressBook,
  record: RenameRecord,
): Promise<RestoreOutcome> {
  const { contactId, before } = record;
  const isBack = ({ parts, firstRow }: StoredName) =>
    sameParts(parts, before.parts) && sameParts(firstRow, before.firstRow);
  try {
    const now = await book.readName(contactId);
    if (isBack(now)) return 'untouched';
    if (!isOurs(record, now)) return 'changed';
    if (!sameParts(now.parts, before.parts))
      await book.writeName(contactId, before.parts);
    return isBack(await finishWrite(book, record, before.firstRow))
      ? 'restored'
      : 'refused';
  } catch (error) {
    return explainError(book, error);
  }
}
