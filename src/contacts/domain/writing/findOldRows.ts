import { groupInto } from '@/lib/domain/groupInto';
import { digitsOf } from '@/lib/domain/phoneNumber';
import type { AddressBook, RowWithPhones } from '../book/addressBook';
import { spells } from '../book/storedName';
import {
  allRecords,
  isAddition,
  newestFirst,
  type AddRecord,
  type RenameLogStore,
  type RenameRecord,
  type WriteRecord,
} from './renameLog';
import type { Clues } from './upgradeRenameLog';

type FoundRows = WriteRecord['rows'];

const holdsAny = ({ phones }: RowWithPhones, ids: string[] = []) =>
  phones.some(({ id }) => ids.includes(id));

/** Gives the rows that may be a person's, oldest first. */
function createRowSearch(all: RowWithPhones[]) {
  const byContact = groupInto(all, ({ contactId }) => contactId);
  const contactByPhone = new Map(
    all.flatMap((row) => row.phones.map(({ id }) => [id, row.contactId])),
  );

  return ({ contactIds, phoneIds, namesakes }: Clues, newName: string) => {
    const isNamesakes = (row: RowWithPhones) =>
      namesakes.some(
        (namesake) =>
          holdsAny(row, namesake.phoneIds) ||
          (row.contactId === namesake.id && !contactIds.includes(namesake.id)),
      );
    const holders = phoneIds?.flatMap((id) => contactByPhone.get(id) ?? []);
    const rows = [...new Set([...contactIds, ...(holders ?? [])])].flatMap(
      (id) => byContact.get(id) ?? [],
    );
    if (rows.length === 0) {
      // Only the name is left, which is enough while just one contact has it.
      const bearers = all.filter(
        (row) => spells(row.name, newName) && !isNamesakes(row),
      );
      if (bearers.every((row) => row.contactId === bearers[0]?.contactId))
        rows.push(...bearers);
    }
    return rows
      .filter((row) => !isNamesakes(row))
      .sort((a, b) => Number(a.id) - Number(b.id));
  };
}

function findRenamed(
  { newName }: RenameRecord,
  clues: Clues,
  rows: RowWithPhones[],
): FoundRows {
  const free = new Set(
    rows.filter((row) => row.isWritable && spells(row.name, newName)),
  );
  const found: FoundRows = [];
  for (const { old, end, side, phoneIds } of [...clues.renamed].sort(
    (a, b) => (a.rank ?? 0) - (b.rank ?? 0),
  )) {
    const fitting = [...free].filter((row) => {
      if (!phoneIds) return true;
      if (holdsAny(row, clues.phoneIds)) return holdsAny(row, phoneIds);
      return !!end || !rows.some((other) => holdsAny(other, phoneIds));
    });
    const row = fitting.at((end ?? side) === 'last' ? -1 : 0);
    if (!row) continue;
    free.delete(row);
    found.push({ id: row.id, name: old });
  }
  return found;
}

/** Only under the id that it was given: a name and a number are too little to delete by. */
function findAdded(
  { phone }: AddRecord,
  { contactIds }: Clues,
  rows: RowWithPhones[],
): FoundRows {
  const row = rows.find(
    ({ contactId, phones }) =>
      contactIds.includes(contactId) &&
      phones.some(({ number }) => digitsOf(number) === digitsOf(phone)),
  );
  return row ? [{ id: row.id, name: {} }] : [];
}

/** A kill could leave a row with version 2's mark in its name, a namesake's row too. */
async function takeMarksOff(
  book: AddressBook,
  records: WriteRecord[],
  all: RowWithPhones[],
) {
  const marks = records.flatMap(({ clues }) => clues?.marks ?? []);
  for (const { signs, was } of marks) {
    const marked = all.filter(
      (row) => row.isWritable && Object.values(row.name).join().includes(signs),
    );
    if (marked.length === 0) continue;
    await book.rows().rename(marked.map((row) => ({ row, name: was })));
    for (const row of marked) row.name = was;
  }
}

async function findOnAndroid(
  book: AddressBook,
  records: WriteRecord[],
  all: RowWithPhones[],
) {
  await takeMarksOff(book, records, all);

  const rowsFor = createRowSearch(all);
  const byId = new Map(all.map((row) => [row.id, row]));
  const found = new Map<WriteRecord, FoundRows>();
  for (const record of records) {
    const { clues, newName } = record;
    const rows = !clues
      ? record.rows
      : isAddition(record)
        ? findAdded(record, clues, rowsFor(clues, newName))
        : findRenamed(record, clues, rowsFor(clues, newName));
    found.set(record, rows);
    // Undone on paper, so that the record before it meets the names that it left.
    for (const { id, name } of rows) {
      const row = byId.get(id);
      if (row) row.name = name;
    }
  }
  return found;
}

/** Gives the records of versions 1 and 2 their row ids, once. */
export async function findOldRows(
  book: AddressBook,
  log: RenameLogStore,
): Promise<void> {
  const stored = await log.read();
  const changes = stored.renames.filter(({ records }) =>
    records.some(({ clues }) => clues),
  );
  if (changes.length === 0) return;

  const all = await book.rows().listAll?.();
  const found =
    all &&
    (await findOnAndroid(book, allRecords(stored).sort(newestFirst), all));
  for (const change of changes) {
    const records = change.records.map((record) => ({
      ...record,
      clues: undefined,
      rows: found?.get(record) ?? record.rows,
    }));
    await log.append({ ...change, records });
  }
}
