import { sameParts, showsAs, spells, type NameParts } from '../book/storedName';
import type { Writer } from '../writing/writer';
import {
  describeGroup,
  hasOnlyOthersNumbers,
  seemsSomeoneElses,
} from './holder';
import { NotRecordedError, type LinkedPerson } from './LinkedPerson';
import { hasForeignName, restoreRows } from './restoreRows';
import { isAltered } from './rowTrail';

const lettersOf = (name: string) =>
  name.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase();

/** Renames a contact on Android, where it is a grouping of rows that any write can change. */
export function linkedWriter(person: LinkedPerson): Writer {
  const {
    trail,
    record: { before, newName },
  } = person;
  const newParts = { givenName: newName };

  const alteredRows = () => trail.rows.filter(isAltered);
  const allShow = (name: string) =>
    person.holders.some((holder) => showsAs(holder, name)) &&
    person.holders.every(
      (holder) => showsAs(holder, name) || hasOnlyOthersNumbers(trail, holder),
    );
  const isRenamed = () =>
    allShow(newName) &&
    alteredRows().every(({ now }) => sameParts(now, newParts));

  function isBack() {
    const owed = alteredRows();
    const looksBack =
      allShow(before.fullName) &&
      !person.spots.some(({ parts }) => spells(parts, newName));
    // Among several rows, an altered one may be out of sight.
    if (owed.some(({ kind }) => kind !== 'guessed'))
      return looksBack && trail.rows.length === 1 && !trail.wasRegrouped;
    const hasRestoredName =
      owed.length < trail.rows.length &&
      person.holders.some((holder) => showsAs(holder, before.fullName));
    return owed.length === 0 || looksBack || hasRestoredName;
  }

  // Android joins rows by the letters and digits of their names alone.
  const hasJoinedByNewName = (parts: NameParts) =>
    spells(parts, newName, lettersOf) &&
    lettersOf(newName) !== lettersOf(before.fullName);

  async function renameRows() {
    const readOnly = new Set<string>();
    const nextSpot = () =>
      person.spots.find(
        (spot) =>
          !sameParts(spot.parts, newParts) &&
          !hasJoinedByNewName(spot.parts) &&
          !readOnly.has(spot.key) &&
          !seemsSomeoneElses(trail, spot) &&
          (spot.holder.id === trail.namesake?.contactId ||
            !hasOnlyOthersNumbers(trail, spot.holder)),
      );
    for (let spot = nextSpot(); spot; spot = nextSpot()) {
      const { parts } = spot;
      const row =
        alteredRows().find(({ now }) => sameParts(now, parts)) ??
        person.addRow(spot);
      if (!(await person.rewrite(row, spot, newParts))) readOnly.add(spot.key);
    }
  }

  // Twice, so that one failed call does not leave a row half written.
  function restore() {
    const attempt = () => person.look().then(() => restoreRows(person));
    return attempt().catch(attempt);
  }

  return {
    toRecord: () => person.toRecord(),

    async precheck() {
      // A retry starts over from the old names.
      await restore();
      if (!isBack()) return 'unconfirmed';
      return allShow(before.fullName) ? null : 'changed';
    },

    async write() {
      trail.rows = [];
      const failure = await renameRows().then(
        () => (isRenamed() ? null : ('readOnly' as const)),
        (error) =>
          error instanceof NotRecordedError
            ? ('notRecorded' as const)
            : ('refused' as const),
      );
      if (!failure) return 'saved';
      await restore();
      return isBack() ? failure : 'unconfirmed';
    },

    async inspect() {
      // The record itself announces the first write.
      if (trail.rows.length === 0) {
        const {
          phoneIds,
          contactIds: [contactId = ''],
        } = trail;
        trail.rows.push({
          old: before.parts,
          now: before.parts,
          end: 'last',
          contactId,
          phoneIds,
        });
        trail.writing = {
          row: 0,
          end: 'last',
          parts: newParts,
          grouping: describeGroup(contactId, phoneIds),
        };
      }
      await person.look();
      if (isBack()) return 'untouched';
      return isRenamed() ? 'saved' : 'unconfirmed';
    },

    async undo() {
      const owed = alteredRows();
      await restore();
      if (!isBack()) return hasForeignName(person) ? 'changed' : 'unconfirmed';
      return owed.every(isAltered) ? 'untouched' : 'restored';
    },
  };
}
