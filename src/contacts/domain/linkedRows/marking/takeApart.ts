import { spells } from '../../book/storedName';
import { namesakesIn } from '../looking/others';
import { isSurelyOwn } from '../looking/ownership';
import { partsAt, phoneAt, spotsIn, type Spot } from '../trail/holder';
import { markAt } from '../trail/marks';
import { likelyEnd, namesakesCalled, seemsOneRow } from '../trail/namesakes';
import { hasOtherNumber, isOwnNumber } from '../trail/numbers';
import type { LinkedPerson } from '../trail/person';
import type { End, Namesake } from '../trail/rowTrail';
import { markRow } from './writeRows';

/** Reasons to mark this row before another, the weightiest first. They spare a namesake, and keep the mark in reach. */
function meritsOf(person: LinkedPerson, spot: Spot): boolean[] {
  const { trail, record } = person;
  const { holder, end } = spot;
  const isAtEnd = (namesake: Namesake) =>
    likelyEnd(namesake, record.contactId) === end;
  // A write to a linked row draws a namesake in. One row leaves again if the end
  // that it covers was marked first, but several may stay for good.
  const isBestStart = (namesake: Namesake) =>
    isAtEnd(namesake) ===
    (seemsOneRow(namesake) && namesake.phoneIds.length < 2);
  return [
    isSurelyOwn(person, spot),
    !hasOtherNumber(person, holder) || isOwnNumber(person, phoneAt(spot)),
    !namesakesIn(person, holder).some(isAtEnd),
    namesakesCalled(trail, record.before.fullName).some(isBestStart),
  ];
}

export const keyOfSpot = ({
  holder,
  end,
}: {
  holder: { id: string };
  end: End;
}) => `${holder.id} ${end}`;

export function nextSpot(
  person: LinkedPerson,
  isWanted: (spot: Spot) => boolean,
  readOnly: Set<string>,
): Spot | undefined {
  const scoreOf = (spot: Spot) =>
    meritsOf(person, spot).reduce((sum, has) => 2 * sum + Number(has), 0);
  return spotsIn(person.holders)
    .filter((spot) => !markAt(person, spot) && !readOnly.has(keyOfSpot(spot)))
    .filter(isWanted)
    .sort((a, b) => scoreOf(b) - scoreOf(a))[0];
}

/** A row that ignores its mark is added to `readOnly`. */
export async function markSpot(
  person: LinkedPerson,
  spot: Spot,
  readOnly: Set<string>,
) {
  const isUnclaimed =
    person.trail.renamed.length > 0 &&
    spells(partsAt(spot), person.record.newName);
  const isBesideNamesake = namesakesIn(person, spot.holder).length > 0;
  const isMarked = await markRow(person, spot, {
    isOwn: isSurelyOwn(person, spot),
    isUnclaimed,
    side: isUnclaimed && isBesideNamesake ? spot.end : undefined,
  });
  if (!isMarked) readOnly.add(keyOfSpot(spot));
}

/** Marks the wanted rows until none is in reach. Each then shares a contact only with rows that a link holds. */
export async function takeApart(
  person: LinkedPerson,
  isWanted: (spot: Spot) => boolean,
  readOnly = new Set<string>(),
): Promise<void> {
  for (let spot; (spot = nextSpot(person, isWanted, readOnly));)
    await markSpot(person, spot, readOnly);
}
