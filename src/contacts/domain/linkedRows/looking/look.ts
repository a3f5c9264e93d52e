import { ContactNotFoundError, phoneIdsOf } from '../../book/addressBook';
import { sameParts } from '../../book/storedName';
import { bears, ENDS, sceneOf, type Holder } from '../trail/holder';
import { hasMark, hasOthersMark, shutInMarks } from '../trail/marks';
import { endOf, joinsName, seemsOneRow } from '../trail/namesakes';
import type { LinkedPerson } from '../trail/person';
import { findHolders } from './findHolders';
import { noteNamesakes } from './followNamesakes';
import { isLookalike, mayHoldStranger } from './others';

/** A write to a linked row can split a namesake too, and a piece with no number may be anyone's. */
function isUnexplained(person: LinkedPerson, holder: Holder) {
  const { trail, record } = person;
  const mayBeWrittenRow =
    trail.marksMade === 0
      ? bears(holder, record.newName)
      : hasMark(person, holder) || trail.writing?.renamed;
  return (
    !!trail.writing &&
    !trail.contactIds.includes(holder.id) &&
    holder.phones.length === 0 &&
    !mayBeWrittenRow &&
    !isLookalike(person, holder) &&
    (!joinsName(holder.last, record.before.fullName) ||
      trail.namesakes.some(
        (namesake) =>
          !seemsOneRow(namesake) ||
          ENDS.some((end) => sameParts(endOf(namesake, end), holder[end])),
      ))
  );
}

/** A mark that is out of sight has come off, was never written, or is shut in. */
function settleWrite(person: LinkedPerson, hasChanged: boolean) {
  const { trail } = person;
  const { marking, unmarking, renamed } = trail.writing ?? {};
  const gone = shutInMarks(person).find(
    ({ serial }) => serial === unmarking || (serial === marking && !hasChanged),
  );
  trail.marks = trail.marks.filter((mark) => mark !== gone);
  if (gone && renamed) trail.renamed.push(renamed);
  trail.writing = undefined;
}

/** Finds the rows as they are now. Gives whether the last write changed anything. */
export async function look(person: LinkedPerson): Promise<boolean> {
  const { trail } = person;
  const { holders, apart, unrelated, newestId } = await findHolders(person);
  if (holders.length === 0) throw new ContactNotFoundError();
  const joiners = await noteNamesakes(person, holders, apart);
  Object.assign(person, { holders, unrelated });
  trail.phoneIds ??= holders.flatMap(phoneIdsOf);
  const hasStrangerJoined = unrelated < (trail.writing?.unrelated ?? 0);
  if (
    (hasStrangerJoined &&
      !holders.some((holder) => mayHoldStranger(person, holder))) ||
    holders.some(
      (holder) =>
        isUnexplained(person, holder) || hasOthersMark(person, holder),
    )
  )
    trail.hasUnknownRow = true;
  trail.contactIds = holders.map(({ id }) => id);
  trail.newestId = newestId;

  const hasChanged =
    joiners > 0 ||
    hasStrangerJoined ||
    sceneOf(holders) !== trail.writing?.scene;
  settleWrite(person, hasChanged);
  return hasChanged;
}
