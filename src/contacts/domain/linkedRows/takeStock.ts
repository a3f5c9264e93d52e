import { holdsAny, phoneIdsOf } from '../book/addressBook';
import { sameParts, spells } from '../book/storedName';
import type { RenameRecord } from '../writing/renameLog';
import { endsInStranger, hasSeveralRows, rowAt } from './holder';
import { atEnd, ENDS, isAltered, isOwn, newRow, rowsIn } from './rowTrail';
import type { End, Holder, Row, RowTrail } from './trailSchema';

// Android joins rows by the letters and digits of their names alone.
const lettersOf = (name: string) =>
  name.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase();

/** Adds the rows that came into view to the trail. Gives those in reach, in the order in which to write them. */
export function takeStock(
  trail: RowTrail,
  { before, newName }: RenameRecord,
  holders: Holder[],
  mayUncoverRows: boolean,
) {
  const { rows, phoneIds } = trail;

  function whoseIs(holder: Holder, end: End, inner?: Row): Row['foreign'] {
    const hasOtherName = !spells(holder[end], before.fullName, lettersOf);
    const isEdited =
      inner && hasOtherName && !ENDS.some((side) => rowAt(trail, holder, side));
    if (!mayUncoverRows || isEdited) return 'unsure';
    const hasNewName = hasOtherName && spells(holder[end], newName, lettersOf);
    if (hasNewName || endsInStranger(trail, holder, end)) return 'namesake';
    return inner?.end === end ? inner.foreign : undefined;
  }

  function addRow(holder: Holder, end: End): Row {
    const inner = atEnd(rowsIn(rows, holder.id), end);
    const foreign = whoseIs(holder, end, inner);
    if (foreign === 'unsure') mayUncoverRows = false;
    const ids = phoneIdsOf(holder).filter(
      (id) => phoneIds.includes(id) === !foreign,
    );
    const row = newRow(holder[end], end, holder.id, atEnd(ids, end), foreign);
    const rank = phoneIds.indexOf(row.phoneId);
    let at = rows.filter((other) => {
      const its = phoneIds.indexOf(other.phoneId);
      return its < 0 || rank < 0 || its === rank
        ? other.end === 'first'
        : its < rank;
    }).length;
    if (inner && end === 'first') at = Math.min(at, rows.indexOf(inner));
    if (inner && end === 'last') at = Math.max(at, rows.indexOf(inner) + 1);
    rows.splice(at, 0, row);
    return row;
  }

  function spotAt(holder: Holder, end: End) {
    const hasParts = (row: Row) => sameParts(row.now, holder[end]);
    const row =
      rowAt(trail, holder, end) ??
      // Parts that a row has only in passing give it away, wherever it was thought to be.
      rows.find(
        (row) => hasParts(row) && isAltered(row) && !spells(row.now, newName),
      ) ??
      addRow(holder, end);
    if (!hasParts(row)) row.now = { givenName: newName };
    row.contactId = holder.id;
    return { row, holder, end };
  }

  const spots = ENDS.flatMap((end) =>
    holders.map((holder) => spotAt(holder, end)),
  ).filter(
    ({ holder }) =>
      holdsAny(holder, phoneIds) ||
      rowsIn(rows, holder.id).some((row) => isOwn(row) || isAltered(row)),
  );
  const hasLeft = (row: Row) =>
    !spots.some(({ holder }) => holder.id === row.contactId);
  trail.namesakes = trail.namesakes.concat(rows.filter(hasLeft));
  trail.rows = rows.filter((row) => !hasLeft(row));

  const nameOf = ({ now }: Row) =>
    spells(now, before.fullName) || JSON.stringify(now);
  for (const row of rows.filter(isOwn)) {
    const own = rowsIn(rows, row.contactId).filter(isOwn);
    if (own.every((other) => other === row || nameOf(other) !== nameOf(row)))
      row.isLinked = own.length > 1 || undefined;
  }

  // A namesake covers the end at which it joins. With the old name it leaves once that end is renamed; with the new name it stays.
  const startsAtFront = trail.namesakes.some(
    ({ end, now }) => (end === 'first') !== spells(now, newName),
  );
  return spots
    .filter(
      ({ holder, end }) =>
        startsAtFront && end === 'first' && hasSeveralRows(holder),
    )
    .concat(spots);
}
