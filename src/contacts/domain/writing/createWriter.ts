import type { AddressBook } from '../book/addressBook';
import { LinkedPerson } from '../linkedRows/LinkedPerson';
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
  if (!book.linkedRows || !record.trail) return plainWriter(book, record);
  const store = (progress: WriteRecord) =>
    tryUpdate(log, (current) =>
      withRecords(current, [{ ...progress, state: 'pending' }]),
    );
  return linkedWriter(
    new LinkedPerson(
      { book, linkedRows: book.linkedRows, store },
      record,
      record.trail,
    ),
  );
}
