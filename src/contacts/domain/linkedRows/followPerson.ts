import {
  ContactNotFoundError,
  phoneIdsOf,
  readEach,
  type AddressBook,
  type ContactCard,
  type LinkedRows,
} from '../book/addressBook';
import { differingParts, sameParts, type NameParts } from '../book/storedName';
import type { RenameRecord } from '../writing/renameLog';
import { endsInStranger, isPlainlyOneRow, phoneAt } from './holder';
import { learnFromWrite } from './learnFromWrite';
import { isAltered, isOwn, isUnsure, newRow, rowsIn } from './rowTrail';
import { searchAround } from './searchAround';
import { takeStock } from './takeStock';
import type { Holder, Row, RowTrail, Spot } from './trailSchema';

export class NotRecordedError extends Error {}

export type LinkedPerson = ReturnType<typeof followPerson>;

const copyOf = (trail: RowTrail): RowTrail => ({
  ...trail,
  rows: trail.rows.map((row) => ({ ...row })),
});

const keyOf = ({ holder, end }: Spot) =>
  JSON.stringify([holder.id, end, holder[end]]);

/** One person's rows, followed from contact to contact as they are written. */
export function followPerson(
  book: AddressBook,
  linkedRows: LinkedRows,
  record: RenameRecord & { trail: RowTrail },
  tryStore: (record: RenameRecord) => Promise<boolean>,
) {
  const { contactId, before, newName } = record;
  const trail = copyOf(record.trail);
  const isUnseen = trail.rows.length === 0;
  trail.rows[0] ??= newRow(
    before.parts,
    'last',
    contactId,
    trail.phoneIds.at(-1),
  );
  const readOnly = new Set<string>();
  let spots: Spot[] = [];
  let writes = 0;

  const toRecord = () => ({ ...record, trail: copyOf(trail) });

  const withEnds = (cards: ContactCard[]): Promise<Holder[]> =>
    Promise.all(
      cards.map(async (card) => ({
        ...card,
        last: card.parts,
        first: await linkedRows.readFirst(card.id),
      })),
    );

  const findSpot = (isWanted: (row: Row, holder: Holder) => boolean) =>
    spots.find(
      (spot) =>
        isWanted(spot.row, spot.holder) &&
        !isUnsure(spot.row) &&
        !readOnly.has(keyOf(spot)) &&
        (spot.row.foreign || !endsInStranger(trail, spot.holder, spot.end)),
    );

  /** Finds the rows as they are now, and learns what became of the last write. */
  async function look() {
    const { rows, writing } = trail;
    const ids = new Set(rows.map((row) => row.contactId));
    const holders = await withEnds(await readEach(book, [...ids]));
    const mayUncoverRows = !!writing || (isUnseen && holders.length > 0);
    if (isPlainlyOneRow(trail, holders, newName))
      for (const row of rows) row.now = writing?.parts ?? row.now;
    else {
      const found = await searchAround(book, record, trail, holders);
      holders.push(...(await withEnds(found.strays)));
      if (holders.length === 0) throw new ContactNotFoundError();
      if (trail.isGuessed && !writing)
        trail.phoneIds = holders.flatMap(phoneIdsOf);
      learnFromWrite(Object.assign(trail, found.around), holders, found.joined);
    }
    trail.writing = undefined;
    spots = takeStock(trail, record, holders, mayUncoverRows);
  }

  async function writeOnce({ row, holder, end }: Spot, target: NameParts) {
    // A half-written row keeps the new name as its given name, so it matches nobody and can be searched for.
    const differing = differingParts(holder[end], target);
    const isRenaming = target.givenName === newName;
    const part =
      end === 'first' &&
      (differing.find((part) => (part === 'givenName') === isRenaming) ??
        differing[0]);
    const parts = part ? { ...holder[end], [part]: target[part] } : target;

    // Rows with equal parts pass for one until either is written.
    const isAlone = rowsIn(trail.rows, holder.id).length === 1;
    if (isAlone && isOwn(row) && !isAltered(row))
      Object.assign(row, { end, phoneId: phoneAt(holder, end) });
    trail.writing = { row: trail.rows.indexOf(row), end, parts };
    // The record as first stored covers the one write to a plain contact, and its undo.
    const isOnDisk =
      writes++ === 0 &&
      !part &&
      trail.rows.length === 1 &&
      holder.id === contactId;
    if (!isOnDisk && !(await tryStore(toRecord())) && !isAltered(row))
      throw new NotRecordedError();

    if (part) await linkedRows.writeFirst(holder.id, part, parts[part]);
    else await book.writeName(holder.id, parts);
    await look();
  }

  /** Gives this row these parts, for as long as it stays in reach. */
  async function rewrite(spot: Spot, target: NameParts): Promise<void> {
    const { now } = spot.row;
    await writeOnce(spot, target);
    if (sameParts(spot.row.now, now)) readOnly.add(keyOf(spot));
    const next = findSpot(
      (row) => row === spot.row && !sameParts(row.now, target),
    );
    if (next) await rewrite(next, target);
  }

  return {
    record,
    trail,
    spots: () => spots,
    findSpot,
    look,
    rewrite,
    toRecord,
  };
}
