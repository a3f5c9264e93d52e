import { ContactNotFoundError, type AddressBook } from '../book/addressBook';
import { explainError, type ContactFailure } from '../book/contactFailure';
import type { RenameRecord } from './renameLog';
import { finishWrite, intendedParts, isOurs, restoreName } from './restoreName';
import { showsAs } from '../book/storedName';

export type RenameOutcome = 'saved' | ContactFailure;

interface Attempt {
  outcome: RenameOutcome;
  /** The contact may differ from its record now, so Undo needs that record. */
  touched: boolean;
}

async function rollBack(
  book: AddressBook,
  record: RenameRecord,
  cause: ContactFailure,
): Promise<Attempt> {
  const restored = await restoreName(book, record);
  if (restored === 'restored' || restored === 'untouched')
    return { outcome: cause, touched: false };
  return { outcome: 'unconfirmed', touched: true };
}

/** Renames a contact whose old name is already in the undo record. */
export async function renameOne(
  book: AddressBook,
  record: RenameRecord,
  isRetry: boolean,
): Promise<Attempt> {
  const { contactId, before, newName } = record;
  const parts = intendedParts(newName);
  let stage: 'checking' | 'writing' | 'written' = 'checking';
  try {
    const now = await book.readName(contactId);
    const asPreviewed =
      showsAs(now, before.fullName) || (isRetry && showsAs(now, newName));
    if (!asPreviewed || !isOurs(record, now))
      return { outcome: 'changed', touched: false };

    stage = 'writing';
    await book.writeName(contactId, parts);
    stage = 'written';
    if (showsAs(await finishWrite(book, record, parts), newName))
      return { outcome: 'saved', touched: true };
    return await rollBack(book, record, 'readOnly');
  } catch (error) {
    const cause = await explainError(book, error);
    const neverReached =
      error instanceof ContactNotFoundError || cause === 'denied';
    if (stage === 'checking' || (stage === 'writing' && neverReached))
      return { outcome: cause, touched: false };
    return rollBack(book, record, cause);
  }
}
