import type { AddressBook } from '../book/addressBook';
import { createWriter } from './createWriter';
import {
  trailOf,
  tryUpdate,
  withRecords,
  type RenameLogStore,
} from './renameLog';

/** Gives its old name back to a contact that a kill left with a passing one. Its record stays, to be settled. */
export async function removeMarks(
  book: AddressBook,
  log: RenameLogStore,
): Promise<void> {
  for (const record of [...(await log.read()).renames].reverse()) {
    if (record.state !== 'pending' || !trailOf(record)?.marks.length) continue;
    const writer = createWriter(book, log, record);
    // What fails here is left to Undo, which reports it.
    await writer.undo().catch(() => null);
    await tryUpdate(log, (current) =>
      withRecords(current, [writer.toRecord()]),
    );
  }
}
