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
import { findStrayRows } from './findStrayRows';
import {
  describeGroup,
  groupingOf,
  spotsOf,
  type Holder,
  type Spot,
} from './holder';
import { learnFromWrite } from './learnFromWrite';
import { isAltered, newestOf, type Row, type RowTrail } from './rowTrail';

interface Workplace {
  book: AddressBook;
  linkedRows: LinkedRows;
  /** Whether the record reached the disk. */
  store(record: RenameRecord): Promise<boolean>;
}

export class NotRecordedError extends Error {}

const copyOf = (trail: RowTrail): RowTrail => ({
  ...trail,
  rows: trail.rows.map((row) => ({ ...row })),
});

/** One person's rows, followed from contact to contact as they are written. */
export class LinkedPerson {
  holders: Holder[] = [];
  readonly trail: RowTrail;

  constructor(
    private readonly place: Workplace,
    readonly record: RenameRecord,
    private readonly storedTrail: RowTrail,
  ) {
    this.trail = copyOf(storedTrail);
  }

  get spots(): Spot[] {
    return spotsOf(this.holders);
  }

  toRecord(): RenameRecord {
    return { ...this.record, trail: copyOf(this.trail) };
  }

  /** Finds the rows as they are now, and learns what became of the last write. */
  async look(): Promise<void> {
    const {
      trail,
      place: { book },
    } = this;
    this.holders = await this.withEnds(await readEach(book, trail.contactIds));
    const { strays, seen } = this.isPlainlyOneRow()
      ? { strays: [], seen: [] }
      : await findStrayRows(book, this.record, trail, this.holders);
    this.holders.push(...(await this.withEnds(strays)));
    if (this.holders.length === 0) throw new ContactNotFoundError();
    const namesakes = await readEach(book, trail.namesakeIds);
    learnFromWrite(trail, this.record, this.holders, namesakes);
    trail.newestId = newestOf([trail.newestId, ...seen.map(({ id }) => id)]);
  }

  addRow({ holder, end, parts }: Spot, kind?: Row['kind']): Row {
    const phoneIds = phoneIdsOf(holder).filter((id) =>
      this.trail.phoneIds.includes(id),
    );
    const row = {
      old: parts,
      now: parts,
      end,
      contactId: holder.id,
      phoneIds,
      kind,
    };
    this.trail.rows.push(row);
    return row;
  }

  /** Gives the row at `start` these parts, for as long as it stays in reach. False if it ignored a write. */
  async rewrite(row: Row, start: Spot, target: NameParts): Promise<boolean> {
    let spot: Spot | undefined = start;
    while (spot) {
      const written: NameParts = await this.writeOnce(row, spot, target);
      if (!sameParts(row.now, written)) return false;
      if (sameParts(written, target)) break;
      spot = this.spots.find(({ parts }) => sameParts(parts, written));
    }
    return true;
  }

  private async writeOnce(row: Row, spot: Spot, target: NameParts) {
    const { trail, record, place } = this;
    const { holder, end } = spot;
    // A half-written row keeps the new name as its given name, so it matches nobody and can be searched for.
    const differing = differingParts(spot.parts, target);
    const isRenaming = target.givenName === record.newName;
    const part =
      end === 'first' &&
      (differing.find((part) => (part === 'givenName') === isRenaming) ??
        differing[0]);
    const parts = part ? { ...spot.parts, [part]: target[part] } : target;

    row.contactId = holder.id;
    trail.writing = {
      row: trail.rows.indexOf(row),
      end,
      parts,
      grouping: groupingOf(this.holders),
    };
    // The record as first stored covers the one write to a plain contact, and its undo.
    const isOnDisk =
      !part &&
      (isAltered(row) || this.storedTrail.rows.length === 0) &&
      trail.rows.length === 1 &&
      !trail.wasRegrouped &&
      trail.writing.grouping ===
        describeGroup(this.storedTrail.contactIds.join(), trail.phoneIds) &&
      sameParts(row.old, record.before.parts);
    if (!isOnDisk && !(await place.store(this.toRecord())) && !isAltered(row))
      throw new NotRecordedError();

    if (part) await place.linkedRows.writeFirst(holder.id, part, parts[part]);
    else await place.book.writeName(holder.id, parts);
    await this.look();
    return parts;
  }

  private withEnds(cards: ContactCard[]): Promise<Holder[]> {
    return Promise.all(
      cards.map(async (card) => ({
        ...card,
        last: card.parts,
        first: await this.place.linkedRows.readFirst(card.id),
      })),
    );
  }

  /** A row that leaves takes a new id, so one that shows its write under the old id left nobody behind. */
  private isPlainlyOneRow(): boolean {
    const { rows, contactIds, phoneIds, wasRegrouped, writing } = this.trail;
    return (
      rows.length <= 1 &&
      !wasRegrouped &&
      groupingOf(this.holders) === describeGroup(contactIds.join(), phoneIds) &&
      (writing
        ? this.spots.every(({ parts }) => sameParts(parts, writing.parts))
        : this.trail.namesakeIds.length === 0)
    );
  }
}
