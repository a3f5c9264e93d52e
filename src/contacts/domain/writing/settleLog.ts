import type { AddressBook } from '../book/addressBook';
import { explainError } from '../book/contactFailure';
import { withOneListing } from '../book/withOneListing';
import { amongEarlier } from '../linkedRows/trail/amongEarlier';
import { createWriter } from './createWriter';
import {
  tryUpdate,
  withRecords,
  withRolledBack,
  type RenameLogStore,
  type WriteRecord,
} from './renameLog';

/**
 * Reads the contacts whose write or undo was cut off, and makes their records true.
 * Gives the records that it dropped, as their contacts are as they were before.
 */
export async function settleLog(
  book: AddressBook,
  log: RenameLogStore,
): Promise<WriteRecord[]> {
  const listed = withOneListing(book);
  const kept: WriteRecord[] = [];
  const dropped: WriteRecord[] = [];

  for (const record of (await log.read()).renames) {
    if (record.state !== 'pending') continue;
    const writer = createWriter(
      listed,
      log,
      amongEarlier(record, [...kept, ...dropped]),
    );
    const finding = await writer
      .inspect()
      .catch((error) => explainError(book, error));
    if (finding === 'untouched') dropped.push(writer.toRecord());
    else if (finding === 'saved')
      kept.push({ ...writer.toRecord(), state: undefined });
    else if (finding === 'unconfirmed' || finding === 'missing')
      kept.push({ ...writer.toRecord(), state: 'unconfirmed' });
  }

  if (kept.length + dropped.length > 0)
    await tryUpdate(log, (current) =>
      withRolledBack(withRecords(current, kept, dropped), dropped),
    );
  return dropped;
}
