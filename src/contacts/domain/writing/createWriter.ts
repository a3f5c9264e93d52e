import type { AddressBook } from '../book/addressBook';
import { linkedWriter } from '../linkedRows/linkedWriter';
import { addingWriter } from './addingWriter';
import { plainWriter } from './plainWriter';
import {
  isAddition,
  tryUpdate,
  withRecords,
  type RenameLogStore,
  type WriteRecord,
} from './renameLog';
import type { Writer } from './writer';

export function createWriter(
  book: AddressBook,
  log: RenameLogStore,
  record: WriteRecord,
): Writer {
  if (isAddition(record)) return addingWriter(book, record);
  const { trail } = record;
  if (!book.linkedRows || !trail) return plainWriter(book, record);
  const store = (progress: WriteRecord) =>
    tryUpdate(log, (current) =>
      withRecords(current, [{ ...progress, state: 'pending' }]),
    );
  return linkedWriter(book, book.linkedRows, { ...record, trail }, store);
}
