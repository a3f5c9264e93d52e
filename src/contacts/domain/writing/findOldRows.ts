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

const oldestFirst = (a: RowWithPhones, b: RowWithPhones) =>
  Number(a.id) - Number(b.id);

const holdsAny = ({ phones }: RowWithPhones, ids: string[] = []) =>
  phones.some(({ id }) => ids.includes(id));

/** Finds the rows of contacts, by their ids or by a phone entry in them, and a row by its mark. */
function indexRows(all: RowWithPhones[]) {
  const byContact = groupInto(all.sort(oldestFirst), (row) => row.contactId);
  const contactByPhone = new Map(
    all.flatMap((row) => row.phones.map(({ id }) => [id, row.contactId])),
  );
  const inContacts = (ids: string[]) =>
    [...new Set(ids)].flatMap((id) => byContact.get(id) ?? []);
  const besidePhones = (ids: string[] = []) =>
    inContacts(ids.flatMap((id) => contactByPhone.get(id) ?? []));
  const names = all.map(({ name }) => Object.values(name).join());
  const markedWith = ({ signs }: { signs: string }) =>
    all.filter((row, at) => row.isWritable && names[at]?.includes(signs));
  return { all, inContacts, besidePhones, markedWith };
}

type RowIndex = ReturnType<typeof indexRows>;
type Sought = Clues['renamed'][number];

/** The rows with the new name that may be this person's. A weaker clue is followed only while some are missing. */
function candidatesFor(
  index: RowIndex,
  { key, newName, state }: RenameRecord,
  { contactIds, phoneIds, namesakes, marks, renamed }: Clues,
) {
  const surest = index
    .besidePhones(phoneIds)
    .concat(marks.flatMap(index.markedWith));
  const noted = contactIds.map((id) => index.inContacts([id]));
  // A row that left its contact got a new id, and has no number to be found by.
  const mayHaveStrayed = state !== 'saved' || !(surest[0] ?? noted.flat()[0]);
  const strays = (mayHaveStrayed ? index.all : []).filter(
    ({ contactId, phones }) =>
      contactIds.every((id) => Number(id) < Number(contactId)) &&
      namesakes.every(({ id }) => id !== contactId) &&
      !(phoneIds && phones[0]),
  );
  const isCandidate = (row: RowWithPhones) =>
    row.isWritable &&
    (row.name.givenName === newName || spells(row.name, newName)) &&
    !namesakes.some((namesake) => holdsAny(row, namesake.phoneIds));

  const numberless = namesakes.find(
    (other) => other.isJoined && other.phoneIds.length === 0,
  );
  let found: RowWithPhones[] = [];
  for (const rows of [surest, ...noted, strays])
    if (found.length < renamed.length + (numberless ? 1 : 0))
      found = [...new Set([...found, ...rows.filter(isCandidate)])];
  found.sort(oldestFirst);
  if (!numberless || found.length <= renamed.length || renamed[0]?.side)
    return found;

  // A namesake with no number joined at the end that goes with their age.
  const theirs = found
    .filter(({ phones }) => !phones[0])
    .at(Number(numberless.id) > Number(key) ? -1 : 0);
  return found.filter((row) => row !== theirs);
}

function fits(index: RowIndex, row: RowWithPhones, { end, phoneIds }: Sought) {
  if (!phoneIds)
    return end === 'last' || row === index.inContacts([row.contactId])[0];
  const beside = index.besidePhones(phoneIds);
  // A sync may have replaced the entries.
  if (!beside[0]) return phoneIds.length > 0 || !row.phones[0];
  return row.phones[0] ? holdsAny(row, phoneIds) : end && beside.includes(row);
}

function findRenamed(index: RowIndex, record: RenameRecord, clues: Clues) {
  const renamed = clues.marks
    .filter((mark) => index.markedWith(mark).length === 0)
    .flatMap(({ becomes }) => becomes ?? [])
    .concat(clues.renamed);
  const free = new Set(candidatesFor(index, record, { ...clues, renamed }));
  // Rows on a namesake's newer side are counted from the newest.
  const turnOf = ({ side, rank = 0 }: Sought) =>
    side === 'last' ? -rank : rank;
  const found = renamed
    .sort((a, b) => turnOf(a) - turnOf(b))
    .flatMap((sought) => {
      const row = [...free]
        .filter((candidate) => fits(index, candidate, sought))
        .at((sought.end ?? sought.side) === 'last' ? -1 : 0);
      return row && free.delete(row) ? { id: row.id, name: sought.old } : [];
    });
  if (found.length > 0) return found;

  // Any row of the person's will show that the name is back, or has been changed since.
  const row = [
    ...clues.marks.flatMap(index.markedWith),
    ...index.besidePhones(clues.phoneIds),
    ...index.inContacts(clues.contactIds),
  ].find(({ name }) => !spells(name, record.newName));
  return row ? record.rows.map(({ name }) => ({ id: row.id, name })) : [];
}

/** Only in the contact that it joined, as a name and a number are too little to delete by. */
function findAdded(index: RowIndex, { phone }: AddRecord, clues: Clues) {
  const row = index
    .inContacts(clues.contactIds)
    .find(({ phones }) =>
      phones.some(({ number }) => digitsOf(number) === digitsOf(phone)),
    );
  return row ? [{ id: row.id, name: {} }] : [];
}

function rowsOf(index: RowIndex, record: WriteRecord): WriteRecord['rows'] {
  if (!record.clues) return record.rows;
  return isAddition(record)
    ? findAdded(index, record, record.clues)
    : findRenamed(index, record, record.clues);
}

/** A kill could leave a row with version 2's mark in its name, a namesake's row too. */
async function takeMarksOff(
  book: AddressBook,
  records: WriteRecord[],
  index: RowIndex,
) {
  const marks = records.flatMap(({ clues }) => clues?.marks ?? []);
  for (const mark of marks)
    for (const row of index.markedWith(mark)) {
      await book.rows().rename([{ row, name: mark.was }]);
      row.name = mark.was;
    }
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

  const found = new Map<WriteRecord, WriteRecord['rows']>();
  const all = await book.rows().listAll?.();
  if (all) {
    const records = allRecords(stored).sort(newestFirst);
    const index = indexRows(all);
    await takeMarksOff(book, records, index);
    const byId = new Map(all.map((row) => [row.id, row]));
    for (const record of records) {
      const rows = rowsOf(index, record);
      found.set(record, rows);
      // Undone on paper, so that the record before it meets the names that it wrote.
      for (const { id, name } of rows)
        Object.assign(byId.get(id) ?? {}, { name });
    }
  }

  for (const change of changes) {
    const records = change.records.map((record) => ({
      ...record,
      clues: undefined,
      rows: found.get(record) ?? record.rows,
    }));
    await log.append({ ...change, records });
  }
}
