import { sameParts, spells } from '../../book/storedName';
import {
  partsAt,
  phoneAt,
  spotsIn,
  type Holder,
  type Spot,
} from '../trail/holder';
import { markAt, spotOf, standsAlone } from '../trail/marks';
import {
  endOf,
  isNumberless,
  joinedNamesakes,
  seemsOneRow,
} from '../trail/namesakes';
import { hasOtherNumber, hasOwnNumber, isOwnNumber } from '../trail/numbers';
import type { LinkedPerson } from '../trail/person';
import type { Mark } from '../trail/rowTrail';
import {
  isLookalike,
  lookalikesOf,
  mayHoldStranger,
  namesakesIn,
} from './others';

/** Whether the rename left a row on this side of its namesake that has not been taken back. */
function isOnRecordedSide(person: LinkedPerson, spot: Spot) {
  const { renamed, marks } = person.trail;
  return (
    spells(partsAt(spot), person.record.newName) &&
    renamed.filter(({ side }) => side === spot.end).length >
      marks.filter(({ side }) => side === spot.end).length
  );
}

export function isSurelyOwn(person: LinkedPerson, spot: Spot): boolean {
  const mark = markAt(person, spot);
  if (mark) return !!mark.isOwn;
  if (mayHoldStranger(person, spot.holder)) return false;
  return (
    isOnRecordedSide(person, spot) ||
    namesakesIn(person, spot.holder).every(
      (namesake) => !sameParts(endOf(namesake, spot.end), partsAt(spot)),
    )
  );
}

/** Whether nothing shows that this contact still holds a row of the person's. */
export const isSomeoneElse = (person: LinkedPerson, holder: Holder) =>
  !hasOwnNumber(person, holder) &&
  (holder.phones.length > 0 || isLookalike(person, holder)) &&
  !spotsIn([holder]).some((spot) => isSurelyOwn(person, spot));

export const ownHolders = (person: LinkedPerson) =>
  person.holders.filter((holder) => !isSomeoneElse(person, holder));

/** Whether what looks like someone else is each namesake once, and nothing more. */
export const areOthersAccountedFor = (person: LinkedPerson) =>
  person.holders.every(
    (holder) => !isSomeoneElse(person, holder) || isLookalike(person, holder),
  ) &&
  joinedNamesakes(person.trail).every(
    (namesake) => lookalikesOf(person, namesake).length <= 1,
  );

/** Whether this may be a row of a namesake who has not come away from the person. */
export function mayBeNamesake(person: LinkedPerson, mark: Mark): boolean {
  const spot = spotOf(person, mark);
  if (!spot || mark.isOwn) return false;
  return namesakesIn(person, spot.holder).some(
    (namesake) =>
      lookalikesOf(person, namesake).length === 0 &&
      sameParts(endOf(namesake, spot.end), mark.was) &&
      !(
        isOwnNumber(person, phoneAt(spot)) &&
        (standsAlone(person, mark) || !isNumberless(namesake))
      ),
  );
}

/** Whose a marked row is, by what moved with it. */
export function ownerOf(
  person: LinkedPerson,
  mark: Mark,
): 'person' | 'other' | 'unknown' {
  const spot = spotOf(person, mark);
  if (!spot || mayBeNamesake(person, mark)) return 'unknown';
  const { holder } = spot;
  if (isOwnNumber(person, phoneAt(spot))) return 'person';
  const isMixed = hasOtherNumber(person, holder);
  if (isLookalike(person, holder) || (isMixed && standsAlone(person, mark)))
    return 'other';
  const areOthersElsewhere =
    !isMixed &&
    !person.holders.some((other) => mayHoldStranger(person, other)) &&
    joinedNamesakes(person.trail).every(seemsOneRow);
  return mark.isOwn || areOthersElsewhere ? 'person' : 'unknown';
}
