import { groupInto } from '@/lib/domain/groupInto';
import { digitsOf } from '@/lib/domain/phoneNumber';
import type { AddressBook, RowWithPhones as Row } from '../book/addressBook';
import { sameName, showsAs, spells } from '../book/storedName';
import {
  allRecords,
  isAddition,
  newestFirst,
  type RenameLogStore,
  type RenameRecord,
  type WriteRecord,
} from './renameLog';
import type { Clues } from './upgradeRenameLog';

type Match = Clues['renamed'][number] & { row: Row };

const holdsAny = ({ phones }: Row, ids: string[] = []) =>
  phones.some(({ id }) => ids.includes(id));

/** By its ending, as only one of two accounts may write the country code. */
const hasNumber = ({ phones }: Row, number: string) =>
  phones.some((own) =>
    digitsOf(own.number).endsWith(digitsOf(number).slice(-8)),
  );

function fits({ row, old, end, phoneIds }: Match, near: Row[]) {
  if (phoneIds)
    return row.phones[0] ? holdsAny(row, phoneIds) : end || !phoneIds[0];
  const contact = near.filter((other) => other.contactId === row.contactId);
  // A read-only row with no name is not among those listed.
  const isAlone = !contact[1] && !sameName(old, {});
  return !end || isAlone || (end === 'first') === (row === (contact[0] ?? row));
}

/** They take the same row, or `a` was noted as the older and takes the newer. */
const clashes = (a: Match, b: Match) =>
  a.row === b.row ||
  (Number(a.row.id) > Number(b.row.id) &&
    String(a.phoneIds) === String(b.phoneIds) &&
    ((a.end === 'first' && b.end === 'last') ||
      Number(a.rank) < Number(b.rank)));

/** Takes one match from as many of the lists as it can. None if two ways to do so disagree. */
function onlyReading(choices: Match[][]): Match[] {
  let readings: Match[][] = [[]];
  for (const matches of choices)
    readings = readings.flatMap((taken) =>
      matches
        .filter((a) => !taken.some((b) => clashes(a, b) || clashes(b, a)))
        .map((match) => [...taken, match])
        .concat([taken]),
    );
  const [best = []] = readings.sort((a, b) => b.length - a.length);
  const agrees = (a: Match) =>
    best.some((b) => a.row === b.row && sameName(a.old, b.old));
  const rivals = readings.filter(({ length }) => length === best.length);
  return rivals.flat().every(agrees) ? best : [];
}

/** Version 1 did not note a namesake, whom the new name may have joined to the person's only row. */
const mayBeTwoPeople = ([a, b]: Match[], near: Row[]) =>
  a?.row.phones[0] &&
  b?.row.phones[0] &&
  !a.row.phones.some(({ number }) => hasNumber(b.row, number)) &&
  (sameName(a.old, b.old) || near.length > 2);

/** None unless the clues single them out. `near` are the rows of the contacts that the clues lead to. */
function findRenamed(
  { newName, rows, order }: RenameRecord,
  clues: Clues,
  near: Row[],
  all: Row[],
  records: WriteRecord[],
) {
  // A sync may have replaced the phone entries.
  const hasEntries =
    clues.phoneIds?.length === 0 ||
    near.some((row) => holdsAny(row, clues.phoneIds));
  const renamed: Clues['renamed'] = clues.plan?.isDirect
    ? rows.map(({ name }) => ({ old: name, end: 'last' }))
    : clues.renamed;
  const sought = renamed.map(({ phoneIds = clues.phoneIds, ...rest }) =>
    hasEntries ? { ...rest, phoneIds } : rest,
  );
  const isCandidate = (row: Row) =>
    row.isWritable &&
    (row.name.givenName === newName || spells(row.name, newName)) &&
    sought.some((one) => fits({ ...one, row }, near));

  const found = near.filter(isCandidate);
  if (found.length < (clues.phoneIds ? sought.length : 1)) {
    // A row that left for a newer contact has only its name to be found by.
    const hasNamesake = clues.namesakes.some((one) => showsAs(one, newName));
    const newestId = hasNamesake ? 0 : Number(clues.contactIds[0]);
    const renamedEarlier = records
      .filter((other) => other.newName === newName && other.order < order)
      .map(({ key }) => key);
    const strays = all
      .filter((row) => row.name.givenName === newName && !near.includes(row))
      .filter((row) => !renamedEarlier.includes(row.contactId))
      .filter((row) => Number(row.contactId) > newestId && isCandidate(row));
    const mayBeAnothers =
      hasNamesake || (clues.phoneIds ? !hasEntries : near[0]);
    if (strays.length > (mayBeAnothers ? 0 : sought.length)) return [];
    found.push(...strays);
  }
  if (found.length === 0) {
    // Any other row of the person's will show that the name is back, or has been changed since.
    const row = near.find(({ name }) => !spells(name, newName));
    return row ? rows.map(({ name }) => ({ id: row.id, name })) : [];
  }

  const matches = onlyReading(
    sought.map((one) =>
      found
        .map((row) => ({ ...one, row }))
        .filter((match) => fits(match, near)),
    ),
  );
  if (!hasEntries && mayBeTwoPeople(matches, near)) return [];
  return matches.map(({ row, old }) => ({ id: row.id, name: old }));
}

async function matchRecords(
  book: AddressBook,
  records: WriteRecord[],
  all: Row[],
) {
  all.sort((a, b) => Number(a.id) - Number(b.id));
  const byId = new Map(all.map((row) => [row.id, row]));
  const byContact = groupInto(all, (row) => row.contactId);
  const contactByPhone = new Map(
    all.flatMap((row) => row.phones.map(({ id }) => [id, row.contactId])),
  );

  async function rowsOf(record: WriteRecord, clues: Clues) {
    const { phoneIds = [], writing } = clues;
    const ids = phoneIds
      .flatMap((id) => contactByPhone.get(id) ?? [])
      .concat(clues.contactIds);
    const renamed = [...clues.renamed];
    // A kill could leave version 2's mark in a name, a namesake's too.
    for (const { serial, signs, was } of clues.marks) {
      const marked = all.filter(
        (row) =>
          row.isWritable && Object.values(row.name).join().includes(signs),
      );
      if (!marked[0] && writing?.renamed && writing.unmarking === serial)
        renamed.push(writing.renamed);
      for (const row of marked) {
        await book.rows().rename([{ row, name: was }]);
        row.name = was;
        ids.push(row.contactId);
      }
    }

    const near = [...new Set(ids)].flatMap((id) => byContact.get(id) ?? []);
    if (!isAddition(record))
      return findRenamed(record, { ...clues, renamed }, near, all, records);
    // Only in the contact that it joined, as a name and a number are too little to delete by.
    const [row, rival] = near.filter((one) => hasNumber(one, record.phone));
    return row && !rival ? [{ id: row.id, name: {} }] : [];
  }

  const found = new Map<WriteRecord, WriteRecord['rows']>();
  for (const record of records.sort(newestFirst)) {
    const rows = record.clues
      ? await rowsOf(record, record.clues)
      : record.rows;
    found.set(record, rows);
    // Undone on paper, so that the record before it meets the names that it wrote.
    for (const { id, name } of rows)
      Object.assign(byId.get(id) ?? {}, { name });
  }
  return found;
}

/** Gives the records of versions 1 and 2 their row ids, once. */
export async function findOldRows(book: AddressBook, log: RenameLogStore) {
  const stored = await log.read();
  const changes = stored.renames.filter(({ records }) =>
    records.some(({ clues }) => clues),
  );
  const all = changes[0] && (await book.rows().listAll?.());
  const found = all && (await matchRecords(book, allRecords(stored), all));
  for (const change of changes) {
    const records = change.records.map((record) => ({
      ...record,
      clues: undefined,
      rows: found?.get(record) ?? record.rows,
    }));
    await log.append({ ...change, records });
  }
}
