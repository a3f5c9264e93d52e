import * as v from 'valibot';
import type { AddressBook, ContactCard, LinkedRows } from '../book/addressBook';
import type { WriteOutcome } from '../book/contactFailure';
import { sameParts, showsAs } from '../book/storedName';
import type { RenameRecord } from '../writing/renameLog';
import type { Writer } from '../writing/writer';
import { meetNamesakes } from './looking/followNamesakes';
import { look } from './looking/look';
import { mayHideRows } from './looking/others';
import { bearsNewName, showsEverywhere } from './looking/shownNames';
import { keyOfSpot } from './marking/takeApart';
import { NotRecordedError } from './marking/writeRows';
import {
  announceDirectWrite,
  canWriteDirectly,
  confirmOneRow,
  hadOneRow,
  hasMovedWhole,
  readIfUnmoved,
  undoOneRow,
  writeDirectly,
} from './oneRow';
import { renameRows } from './renameRows';
import { isRestored, restoreRows } from './restoreRows';
import type { LinkedPerson } from './trail/person';
import { rowTrailSchema, type RowTrail } from './trail/rowTrail';

const copyOf = (trail: RowTrail) => v.parse(rowTrailSchema, trail);

/** Renames a contact on Android, where it is a grouping of rows that any write can change. */
export function linkedWriter(
  book: AddressBook,
  rows: LinkedRows,
  record: RenameRecord & { trail: RowTrail },
  store: (record: RenameRecord) => Promise<boolean>,
): Writer {
  const { plan, ...trail } = copyOf(record.trail);
  const oldName = record.before.fullName;
  const toRecord = () => ({ ...record, trail: copyOf(trail) });
  const tryStore = () => store(toRecord());
  const person: LinkedPerson = {
    book,
    rows,
    record,
    trail,
    holders: [],
    tryStore,
  };
  let unmoved: ContactCard | undefined;

  // Twice, so that one failed call does not leave a row half written.
  const restore = () => restoreRows(person).catch(() => restoreRows(person));

  async function rename(): Promise<WriteOutcome> {
    const readOnly = new Set<string>();
    if (unmoved && plan?.isDirect && canWriteDirectly(person)) {
      await writeDirectly(person, unmoved);
      if (await confirmOneRow(person)) return 'saved';
      if (!(await look(person))) {
        trail.renamed = [];
        readOnly.add(keyOfSpot({ holder: unmoved, end: 'last' }));
      }
    }
    return renameRows(person, readOnly);
  }

  return {
    toRecord,

    async precheck() {
      const card = plan && (await readIfUnmoved(person));
      if (card && sameParts(card.parts, record.before.parts)) unmoved = card;
      if (unmoved && !plan?.hasNamesakes)
        return showsAs(unmoved, oldName) ? null : 'changed';
      // A retry starts over from the old names.
      const outcome = await restore();
      if (outcome === 'changed' || outcome === 'unconfirmed') return outcome;
      await meetNamesakes(person, record.newName);
      const isAsPreviewed =
        plan && !card
          ? hasMovedWhole(person)
          : person.holders.some((holder) => showsAs(holder, oldName));
      return isAsPreviewed ? null : 'changed';
    },

    async write() {
      const outcome = await rename().catch((error) =>
        error instanceof NotRecordedError ? 'notRecorded' : 'refused',
      );
      if (outcome === 'saved') return outcome;
      await restore();
      return isRestored(person) ? outcome : 'unconfirmed';
    },

    async inspect() {
      // The planned record itself announces the direct write.
      if (plan?.isDirect) {
        announceDirectWrite(person);
        if (await confirmOneRow(person)) return 'saved';
      }
      await look(person);
      if (isRestored(person)) return 'untouched';
      if (trail.marks.length > 0) return 'unconfirmed';
      if (showsEverywhere(person, record.newName)) return 'saved';
      const isBack =
        !bearsNewName(person) &&
        showsEverywhere(person, oldName) &&
        (hadOneRow(person) || !mayHideRows(person));
      if (!isBack) return 'unconfirmed';
      trail.renamed = [];
      return 'untouched';
    },

    undo: async () => ((await undoOneRow(person)) ? 'restored' : restore()),
  };
}
