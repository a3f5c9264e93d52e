import type { AddressBook } from '../book/addressBook';
import { createHolderSearch, inspectAddition } from './adding';
import { findOldRows } from './findOldRows';
import {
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
  const holdersOf = createHolderSearch(book);
  let laterThan: ReturnType<typeof createLaterSearch> | undefined;
  for (const change of stored.renames)
    for (const record of change.records.filter(isOpen)) {
      laterThan ??= createLaterSearch(stored);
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
