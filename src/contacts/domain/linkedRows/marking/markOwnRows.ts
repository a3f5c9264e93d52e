import { isEntangled, mayHoldOthers } from '../looking/others';
import { isSomeoneElse } from '../looking/ownership';
import { bears, partsAt, spotsIn, type Spot } from '../trail/holder';
import { shutInMarks } from '../trail/marks';
import { joinsName, namesakesCalled } from '../trail/namesakes';
import type { LinkedPerson } from '../trail/person';
import { keyOfSpot, markSpot, nextSpot } from './takeApart';
import { touchRow } from './writeRows';

/** Beside a read-only row, a mark that someone joins and covers may be out of reach for good. */
function mayBeWalledIn(
  { trail, record }: LinkedPerson,
  { holder }: Spot,
  readOnly: Set<string>,
) {
  const oldName = record.before.fullName;
  const ends = spotsIn([holder]);
  return (
    ends.some((spot) => readOnly.has(keyOfSpot(spot))) &&
    (namesakesCalled(trail, oldName).length > 0 ||
      // Nobody has searched for the namesakes of a row with another name.
      ends.some((spot) => !joinsName(partsAt(spot), oldName)))
  );
}

/** Marks each of the person's rows that can be reached. False if it stopped, because others are in the way. */
export async function markOwnRows(
  person: LinkedPerson,
  readOnly: Set<string>,
): Promise<boolean> {
  // A rollback can leave one of the person's rows behind a namesake.
  const isRetry = !person.record.trail?.plan;
  const isWanted = ({ holder }: Spot) =>
    !isEntangled(person) &&
    ((isRetry && !bears(holder, person.record.newName)) ||
      !isSomeoneElse(person, holder) ||
      shutInMarks(person).length > 0);
  const next = () => nextSpot(person, isWanted, readOnly);

  for (let spot = next(); spot; spot = next()) {
    if (mayBeWalledIn(person, spot, readOnly)) {
      await touchRow(person, spot);
      if (person.holders.some((holder) => mayHoldOthers(person, holder)))
        return false;
      spot = next();
    }
    if (spot) await markSpot(person, spot, readOnly);
  }
  return !isEntangled(person);
}
