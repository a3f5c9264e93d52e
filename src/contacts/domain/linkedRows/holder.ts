import { holdsAny, phoneIdsOf } from '../book/addressBook';
import { sameParts, spells, type NameParts } from '../book/storedName';
import { atEnd, rowsIn } from './rowTrail';
import type { End, Holder, Row, RowTrail } from './trailSchema';

/** Numbers are listed in row order, so this one is that end's own if it has any. */
export const phoneAt = (holder: Holder, end: End) =>
  atEnd(phoneIdsOf(holder), end) ?? '';

/** Whether these are the row's parts, or its new name as a sync has divided it. */
export const reads = ({ old, now }: Row, parts: NameParts) =>
  sameParts(parts, now) ||
  (![parts.givenName, old.givenName].includes(now.givenName) &&
    !sameParts(parts, old) &&
    spells(parts, now.givenName ?? ''));

/** The known row at this end, if the name and numbers there bear it out. */
export function rowAt({ rows, phoneIds }: RowTrail, holder: Holder, end: End) {
  const row = atEnd(rowsIn(rows, holder.id), end);
  if (!row) return;
  const hasWrongNumber = phoneIds.includes(phoneAt(holder, end))
    ? row.foreign === 'namesake' && (end !== row.end || row.phoneId)
    : !row.foreign && end === 'first' && holdsAny(holder, phoneIds);
  if (!hasWrongNumber && reads(row, holder[end])) return row;
}

/** Whether a number that no known row accounts for shows that another has joined here. */
export function endsInStranger(trail: RowTrail, holder: Holder, end: End) {
  const { rows, phoneIds } = trail;
  const owners = rowsIn(rows, holder.id).filter(({ foreign }) => foreign);
  const known = phoneIds.concat(owners.map((row) => row.phoneId));
  const numbers = phoneIdsOf(holder).filter((id) => !known.includes(id));
  return (
    numbers.length > known.filter((id) => !id).length &&
    numbers.includes(phoneAt(holder, end)) &&
    // A row that was made since the rename comes last.
    (end === 'last' || owners.length > 0 || holdsAny(holder, phoneIds))
  );
}

export const hasSeveralRows = ({ first, last, phones }: Holder) =>
  !sameParts(first, last) ||
  new Set(phones.map(({ number }) => number)).size < phones.length;

/** A row that leaves takes a new id, so one that shows its write under the old id left nobody behind. */
export function isPlainlyOneRow(
  trail: RowTrail,
  [holder]: Holder[],
  newName: string,
) {
  const { rows, namesakes, phoneIds, writing } = trail;
  if (!holder || rows.length > 1) return false;
  const { first, last, fullName } = holder;
  const isAsExpected = writing
    ? (sameParts(last, writing.parts) || spells(writing.parts, fullName)) &&
      ![...rows, ...namesakes].some(({ now }) => sameParts(now, last))
    : !namesakes.some(({ now }) => spells(now, newName));
  return (
    isAsExpected &&
    sameParts(first, last) &&
    phoneIdsOf(holder).join() === phoneIds.join()
  );
}
