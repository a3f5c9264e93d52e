import { holdsAny } from '../book/addressBook';
import {
  differingParts,
  sameParts,
  spells,
  type NameParts,
} from '../book/storedName';
import { hasOnlyOthersNumbers, seemsSomeoneElses, type Spot } from './holder';
import type { LinkedPerson } from './LinkedPerson';
import { ENDS, type Row } from './rowTrail';

/** Whether these parts are still what the app left in this row. */
function isAsLeft(row: Row, parts: NameParts, newName: string): boolean {
  if (sameParts(parts, row.now)) return true;
  if (row.kind === 'inTheWay' || sameParts(parts, row.old)) return false;
  const isHalfWritten =
    row.end === 'first' &&
    parts.givenName === newName &&
    differingParts(parts, row.old).every(
      (part) => part === 'givenName' || !parts[part],
    );
  return isHalfWritten || spells(parts, newName);
}

/** What speaks for this row being at this spot, strongest first. Empty if it cannot be. */
function evidenceFor(
  { trail, record: { newName }, holders }: LinkedPerson,
  row: Row,
  spot: Spot,
): boolean[] {
  const { holder, parts } = spot;
  const isExact = sameParts(parts, row.now);
  const isUnique = isExact && !spells(parts, newName);
  const isOwn = !seemsSomeoneElses(trail, spot);
  const hasItsNumber = holdsAny(holder, row.phoneIds);
  const isRuledOut =
    !isAsLeft(row, parts, newName) ||
    (!isOwn && trail.namesake) ||
    ENDS.every((end) => seemsSomeoneElses(trail, { ...spot, end })) ||
    (!hasItsNumber && holders.some((other) => holdsAny(other, row.phoneIds)));
  if (isRuledOut && !isUnique) return [];
  return [
    isUnique,
    isOwn,
    !hasOnlyOthersNumbers(trail, holder),
    isExact,
    hasItsNumber || row.contactId === holder.id,
  ];
}

/** Renamed rows all read the same, so which one is at which spot has to be weighed. */
export function bestMatch(person: LinkedPerson, rows: Row[], spots: Spot[]) {
  const firstToLast = [
    ...rows.filter(({ end }) => end === 'first'),
    ...rows.filter(({ end }) => end === 'last').reverse(),
  ];
  const fromEnd = { first: firstToLast, last: [...firstToLast].reverse() };
  const allHaveNumbers =
    new Set(rows.flatMap(({ phoneIds }) => phoneIds)).size >= rows.length;

  let best: { row: Row; spot: Spot; weight: number } | undefined;
  for (const spot of spots) {
    const outerPhone = spot.holder.phones.at(spot.end === 'first' ? 0 : -1);
    for (const row of fromEnd[spot.end]) {
      const evidence = evidenceFor(person, row, spot);
      if (evidence.length === 0) continue;
      evidence.push(
        allHaveNumbers && row.phoneIds.some((id) => id === outerPhone?.id),
      );
      const weight = evidence.reduce(
        (sum, holds) => sum * 2 + Number(holds),
        0,
      );
      if (!best || weight > best.weight) best = { row, spot, weight };
    }
  }
  return best;
}
