import { sameParts, showsAs, spells } from '../book/storedName';
import type { Writer } from '../writing/writer';
import { NotRecordedError, type LinkedPerson } from './followPerson';
import { restoreRows } from './restoreRows';
import { isAltered, isOwn, isUnsure } from './rowTrail';

/** Renames a contact on Android, where it is a grouping of rows that any write can change. */
export function linkedWriter(person: LinkedPerson): Writer {
  const { record, trail, spots, findSpot, look, rewrite, toRecord } = person;
  const { newName, before } = record;
  const oldName = before.fullName;
  const newParts = { givenName: newName };

  const altered = () => trail.rows.filter(isAltered);
  const isShown = (name: string) =>
    spots().some(({ holder }) => showsAs(holder, name));
  const isRenamed = () =>
    spots().every(({ holder }) => showsAs(holder, newName)) &&
    altered().every(({ now }) => sameParts(now, newParts));
  const isEdited = () =>
    trail.rows
      .filter(isUnsure)
      .some(({ now }) => !spells(now, oldName) && !spells(now, newName));

  function isBack() {
    if (trail.isGuessed) return !findSpot(isAltered) && isShown(oldName);
    if (isShown(newName) && !showsAs(before, newName)) return false;
    const isTypedBack =
      isShown(oldName) &&
      spots().every(({ row }) => isUnsure(row) && !isAltered(row));
    return altered().length === 0 || isTypedBack;
  }

  // An inner row is the hardest to find again, so it is written only where the shown name needs it.
  const nextSpot = () =>
    findSpot(
      (row, holder) =>
        isOwn(row) &&
        !sameParts(row.now, newParts) &&
        (isAltered(row) ||
          !showsAs(holder, newName) ||
          !trail.rows.filter(isOwn).slice(1, -1).includes(row)),
    );

  async function renameRows() {
    try {
      for (let spot = nextSpot(); spot; spot = nextSpot())
        await rewrite(spot, newParts);
      return isRenamed() ? 'saved' : 'readOnly';
    } catch (error) {
      return error instanceof NotRecordedError ? 'notRecorded' : 'refused';
    }
  }

  // Twice, so that one failed call does not leave a row half written.
  const restore = () => restoreRows(person).catch(() => restoreRows(person));

  return {
    toRecord,

    async precheck() {
      // A retry starts over from the old names.
      await restore();
      if (altered().length > 0) return isBack() ? 'changed' : 'unconfirmed';
      return isShown(oldName) && !isEdited() ? null : 'changed';
    },

    async write() {
      const outcome = await renameRows();
      // The one write that undoes a plain contact need not look out for its old namesakes.
      if (outcome === 'saved' && trail.rows.length === 1)
        trail.namesakes = trail.namesakes.filter((row) =>
          spells(row.now, newName),
        );
      if (outcome === 'saved') return outcome;
      await restore();
      return isBack() ? outcome : 'unconfirmed';
    },

    async inspect() {
      // The record itself announces the first write.
      if (record.trail.rows.length === 0)
        trail.writing = { row: 0, end: 'last', parts: newParts };
      await look();
      if (isBack()) return 'untouched';
      return isRenamed() ? 'saved' : 'unconfirmed';
    },

    async undo() {
      const owed = altered();
      await restore();
      if (isBack()) return owed.every(isAltered) ? 'untouched' : 'restored';
      return isEdited() ? 'changed' : 'unconfirmed';
    },
  };
}
