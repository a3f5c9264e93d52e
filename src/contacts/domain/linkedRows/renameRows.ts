import { showsAs } from '../book/storedName';
import { meetNamesakes, releaseNamesakes } from './looking/followNamesakes';
import { isEntangled } from './looking/others';
import {
  areOthersAccountedFor,
  ownerOf,
  ownHolders,
} from './looking/ownership';
import { showsEverywhere } from './looking/shownNames';
import { describeRows } from './marking/describeRows';
import { markOwnRows } from './marking/markOwnRows';
import { putTogether } from './marking/putTogether';
import { reclaimRows } from './marking/reclaimRows';
import { hasMark } from './trail/marks';
import { joinsName } from './trail/namesakes';
import type { LinkedPerson } from './trail/person';

/** Marks every row in reach, learns whose each is, and only then writes the new name. A failure leaves rows to restore. */
export async function renameRows(
  person: LinkedPerson,
  readOnly: Set<string>,
): Promise<'saved' | 'readOnly' | 'entangled'> {
  const { trail } = person;
  const { newName, before } = person.record;
  await meetNamesakes(person, before.fullName);
  await reclaimRows(person);
  if (trail.renamed.length > 0 || !(await markOwnRows(person, readOnly)))
    return 'entangled';

  const isAnyLeftBehind = ownHolders(person).some(
    (holder) =>
      !showsAs(holder, newName) &&
      !joinsName(holder.last, newName) &&
      !hasMark(person, holder),
  );
  if (isAnyLeftBehind) return 'readOnly';
  if (!areOthersAccountedFor(person)) return 'entangled';
  const own = trail.marks.filter((mark) => ownerOf(person, mark) === 'person');
  const renames = await describeRows(person, own);
  if (!renames || isEntangled(person) || ownHolders(person).length === 0)
    return 'entangled';

  releaseNamesakes(person);
  await putTogether(person, renames);
  if (trail.marks.length === 0 && showsEverywhere(person, newName))
    return 'saved';
  return trail.namesakes.length > 0 ? 'entangled' : 'readOnly';
}
