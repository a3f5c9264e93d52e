import type { AddressBook } from './book/addressBook';
import { explainError } from './book/contactFailure';
import {
  MAX_RENAME_RECORDS,
  recordsOf,
  withoutRecords,
  type RenameLogStore,
  type RenameRecord,
} from './writing/renameLog';
import { renameOne, type RenameOutcome } from './writing/renameOne';
import { showsAs } from './book/storedName';

export interface RenameRequest {
  contactId: string;
  /** The name that the user was shown. A contact that no longer has it is left alone. */
  originalName: string;
  newName: string;
}

export interface AddRequest {
  /** The caller's key for the outcome, the same on a retry. */
  rowId: string;
  newName: string;
  phone: string;
}

export interface RenameJob {
  /** The same on a retry, so that one Undo covers both. */
  groupId: string;
  requests: readonly (RenameRequest | AddRequest)[];
  signal?: AbortSignal;
  onProgress?: (done: number) => void;
}

/** By contact id. A contact that was not reached before Stop has none. */
export type RenameOutcomes = ReadonlyMap<string, RenameOutcome>;

/** The one safe rename, for Save and for a batch: nothing is written before it can be undone. */
export async function renameContacts(
  book: AddressBook,
  log: RenameLogStore,
  job: RenameJob,
): Promise<RenameOutcomes> {
  const { groupId, requests, signal, onProgress } = job;
  const outcomes = new Map<string, RenameOutcome>();
  const settle = (contactId: string, outcome: RenameOutcome) => {
    outcomes.set(contactId, outcome);
    onProgress?.(outcomes.size);
  };

  const firstSnapshots = new Map(
    recordsOf(await log.read(), groupId).map((record) => [
      record.contactId,
      record,
    ]),
  );
  const access = await book.getAccess().catch(() => null);
  const records: RenameRecord[] = [];
  for (const request of requests) {
    if (signal?.aborted) return outcomes;
    if ('rowId' in request) {
      settle(
        request.rowId,
        await book.add(request.newName, request.phone).then(
          () => 'saved' as const,
          (error) => explainError(book, error),
        ),
      );
      continue;
    }
    const { contactId, originalName, newName } = request;
    if (access === 'denied') {
      settle(contactId, 'denied');
      continue;
    }
    try {
      const before =
        firstSnapshots.get(contactId)?.before ??
        (await book.readName(contactId));
      if (showsAs(before, originalName))
        records.push({ groupId, contactId, before, newName });
      else settle(contactId, 'changed');
    } catch (error) {
      settle(contactId, await explainError(book, error));
    }
  }
  if (records.length === 0) return outcomes;

  const added = records.filter(
    ({ contactId }) => !firstSnapshots.has(contactId),
  );
  const recorded = await log
    .update(({ renames }) => ({ renames: [...renames, ...added] }))
    .then(
      () => true,
      () => false,
    );

  const needless = new Set(added.map(({ contactId }) => contactId));
  for (const record of records) {
    if (signal?.aborted) break;
    const { outcome, touched } = recorded
      ? await renameOne(book, record, firstSnapshots.has(record.contactId))
      : { outcome: 'notRecorded' as const, touched: false };
    if (touched) needless.delete(record.contactId);
    settle(record.contactId, outcome);
  }

  // Trimmed only now, so renames that never happened do not push out ones that did.
  if (
    needless.size > 0 ||
    (await log.read()).renames.length > MAX_RENAME_RECORDS
  ) {
    // A record left behind does no harm: Undo compares before it writes.
    await log
      .update((current) => withoutRecords(current, groupId, needless))
      .catch(() => {});
  }
  return outcomes;
}
