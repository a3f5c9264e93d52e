import type { AddressBook } from '../book/addressBook';
import { isAccessOff } from '../book/contactFailure';
import { createHolderSearch, inspectAddition } from './adding';
import { findOldRows } from './findOldRows';
import {
  allRecords,
  createLaterSearch,
  isAddition,
  type RenameLogStore,
  type WriteRecord,
} from './renameLog';
import { inspectRename, type Finding } from './renaming';

const isOpen = ({ state, clues }: WriteRecord) =>
  (state === 'pending' || state === 'undoing') && !clues;

/** Null for a write that never happened. A name changed since is no sign that anything did. */
function stateAfter({ state }: WriteRecord, finding: Finding) {
  if (state === 'undoing') return finding === 'untouched' ? 'undone' : 'saved';
  if (finding === 'untouched') return null;
  return finding === 'saved' ? 'saved' : 'unconfirmed';
}

/** Looks up each write or Undo whose end was not seen. One that cannot be read yet stays open. */
export async function settleLog(
  book: AddressBook,
  log: RenameLogStore,
): Promise<void> {
  await findOldRows(book, log).catch(() => null);

  const stored = await log.read();
  if (!allRecords(stored).some(isOpen) || (await isAccessOff(book))) return;
  const holdersOf = createHolderSearch(book);
  const laterThan = createLaterSearch(stored);
  for (const change of stored.renames)
    for (const record of change.records.filter(isOpen)) {
      // Its rows show what the later write did.
      if (laterThan(record).length > 0) continue;
      const finding = await (
        isAddition(record)
          ? inspectAddition(book, record, holdersOf)
          : inspectRename(book, record)
      ).catch(() => null);
      if (!finding) continue;
      const state = stateAfter(record, finding);
      await log.append(
        state
          ? { ...change, records: [{ ...record, state }] }
          : { ...change, records: [], droppedKey: record.key },
      );
    }
}
