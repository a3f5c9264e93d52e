import type { AddressBook, ContactCard } from './book/addressBook';
import {
  explainError,
  isAccessOff,
  type WriteOutcome,
} from './book/contactFailure';
import { sameName, showsAs } from './book/storedName';
import { createHolderSearch, isCalled, writeAddition } from './writing/adding';
import {
  allRecords,
  canUndo,
  isAddition,
  recordsOf,
  type Change,
  type RenameLogStore,
  type WriteRecord,
} from './writing/renameLog';
import { writeRename } from './writing/renaming';
import { settleLog } from './writing/settleLog';

interface Request {
  newName: string;
  /** The History entry that tells of this write. */
  entryId?: string;
}

export interface RenameRequest extends Request {
  contactId: string;
  /** The name that the user was shown. A contact that no longer has it is left alone. */
  originalName: string;
}

export interface AddRequest extends Request {
  /** The caller's key for the outcome, the same on a retry. */
  rowId: string;
  phone: string;
  /** The user knows that another contact has this number. */
  sharesNumber?: boolean;
}

type WriteRequest = RenameRequest | AddRequest;

export interface RenameJob {
  /** The same on a retry, so that one Undo covers both. */
  groupId: string;
  requests: readonly WriteRequest[];
  about?: Change['about'];
  /** Where a number with no country code is read. */
  region?: string | null;
  signal?: AbortSignal;
  onProgress?: (done: number) => void;
}

/** By `contactId` or `rowId`. A request that was not reached before Stop has none. */
type RenameOutcomes = ReadonlyMap<string, WriteOutcome>;

const isAdding = (request: WriteRequest) => 'rowId' in request;

export const keyOf = (request: WriteRequest) =>
  isAdding(request) ? request.rowId : request.contactId;

/** The one safe way to rename or add, for Save and for a batch: nothing is written before it can be undone. */
export async function renameContacts(
  book: AddressBook,
  log: RenameLogStore,
  { groupId, requests, about, region, signal, onProgress }: RenameJob,
): Promise<RenameOutcomes> {
  await settleLog(book, log);
  const before = await log.read();
  const earlier = new Map(
    recordsOf(before, groupId).map(({ key, state }) => [key, state]),
  );
  const people = new Set([...earlier.keys(), ...requests.map(keyOf)]).size;
  const change = { groupId, about, total: people > 1 ? people : undefined };
  const holdersOf = createHolderSearch(book, region);
  let contactAtStart: Map<string, string> | undefined;
  const isDenied = await isAccessOff(book);
  // The clock keeps the order where the log could not be read, and the log where the clock was set back.
  let lastOrder = Math.max(
    Date.now(),
    ...allRecords(before).map(({ order }) => order),
  );

  const startRecord = (request: WriteRequest) => ({
    key: keyOf(request),
    order: (lastOrder += 1),
    entryId: request.entryId,
    newName: request.newName,
    state: 'pending' as const,
  });

  /** Each person is stored just before their own write, so a kill leaves at most one in doubt. */
  async function recorded(
    record: WriteRecord,
    write: () => Promise<{ outcome: WriteOutcome; addedId?: string }>,
  ): Promise<WriteOutcome> {
    const drop = () =>
      log.append({ ...change, records: [], droppedKey: record.key });
    if (!(await log.append({ ...change, records: [record] }))) {
      await drop();
      return 'notRecorded';
    }
    const result = await write().catch(() => null);
    // It stays pending, to be looked up again.
    if (!result || result.outcome === 'unconfirmed') return 'unconfirmed';

    const { outcome, addedId } = result;
    const rows = addedId ? [{ id: addedId, name: {} }] : record.rows;
    const saved = { ...record, rows, state: 'saved' as const };
    await (outcome === 'saved'
      ? log.append({ ...change, records: [saved] })
      : drop());
    return outcome;
  }

  async function rename(request: RenameRequest): Promise<WriteOutcome> {
    const { contactId, originalName, newName } = request;
    if (requests.length > 1)
      contactAtStart ??= await book.rows().contactByRow?.();
    const rows = (await book.rows().ofContact(contactId)).filter(
      (row) => row.isWritable && !sameName(row.name, { givenName: newName }),
    );
    const card = await book.read(contactId);
    // A sync in mid-batch can bring a namesake's row into this contact.
    const hasOthers = rows.some(
      ({ id }) => (contactAtStart?.get(id) ?? contactId) !== contactId,
    );
    if (hasOthers || !showsAs(card, originalName)) return 'changed';
    if (rows.length === 0) return showsAs(card, newName) ? 'saved' : 'readOnly';

    const record = {
      ...startRecord(request),
      oldName: card.fullName,
      rows: rows.map(({ id, name }) => ({ id, name })),
    };
    return recorded(record, async () => ({
      outcome: await writeRename(book, record, rows),
    }));
  }

  async function add(request: AddRequest): Promise<WriteOutcome> {
    const { newName, phone, sharesNumber } = request;
    // People of one list may share a number, as the user saw them all.
    const others = recordsOf(await log.read(), groupId).filter(canUndo);
    const mayShareWith = (card: ContactCard) =>
      !isCalled(card, newName) &&
      (sharesNumber || others.some((other) => isCalled(card, other.newName)));
    const isRepeated = others.some(
      (other) =>
        isAddition(other) && other.phone === phone && other.newName === newName,
    );
    if (isRepeated || !(await holdersOf(phone)).every(mayShareWith))
      return 'alreadyThere';

    const record = { ...startRecord(request), phone, rows: [] };
    return recorded(record, () => writeAddition(book, record));
  }

  async function write(request: WriteRequest) {
    const state = earlier.get(keyOf(request)) ?? 'undone';
    // Writing again without knowing what the last try did could add someone twice.
    if (state !== 'undone') return state === 'saved' ? state : 'unconfirmed';
    if (isDenied) return 'denied';
    return isAdding(request) ? add(request) : rename(request);
  }

  // A new row can give a namesake another contact id, so additions go last.
  const inOrder = [
    ...requests.filter((request) => !isAdding(request)),
    ...requests.filter(isAdding),
  ];
  const outcomes = new Map<string, WriteOutcome>();
  for (const request of inOrder) {
    if (signal?.aborted) break;
    if (outcomes.has(keyOf(request))) continue;
    outcomes.set(
      keyOf(request),
      await write(request).catch((error) => explainError(book, error)),
    );
    onProgress?.(outcomes.size);
  }

  if (change.total) await log.append({ groupId, records: [] });
  await log.tidy();
  return outcomes;
}
