import {
  differingParts,
  sameParts,
  type NamePart,
  type NameParts,
} from '../../book/storedName';
import { look } from '../looking/look';
import { partsAt, sceneOf, type Spot } from '../trail/holder';
import { loneName, signsFor, spotOf, withSigns } from '../trail/marks';
import type { LinkedPerson } from '../trail/person';
import type { Mark, RenamedRow, RowTrail } from '../trail/rowTrail';

export class NotRecordedError extends Error {}

// No contact has this many rows, so the phone must be altering the marks.
const MAX_MARKS = 24;

/** Whether the coming write is on disk. */
function announce(person: LinkedPerson, what?: Partial<RowTrail['writing']>) {
  const { holders, unrelated } = person;
  person.trail.writing = { scene: sceneOf(holders), unrelated, ...what };
  person.trail.mayHaveRegrouped = true;
  return person.tryStore();
}

/** One write: the whole name at the last end, one part at the first. */
async function writeAt(
  person: LinkedPerson,
  { holder, end }: Spot,
  parts: NameParts,
  part: NamePart = 'givenName',
) {
  if (end === 'last') await person.book.writeName(holder.id, parts);
  else await person.rows.writeFirst(holder.id, part, parts[part]);
  await look(person);
}

/** Changes no name, but makes Android group this row as it would after any write. */
export async function touchRow(person: LinkedPerson, spot: Spot) {
  if (!(await announce(person))) throw new NotRecordedError();
  await writeAt(person, spot, partsAt(spot));
}

/** False if the row ignored the write. */
export async function markRow(
  person: LinkedPerson,
  spot: Spot,
  known: Pick<Mark, 'isOwn' | 'isUnclaimed' | 'side'>,
): Promise<boolean> {
  const { trail } = person;
  if (trail.marks.length === MAX_MARKS) throw new Error('Too many rows');
  const serial = (trail.marksMade += 1);
  const signs = signsFor(person.record.contactId, serial);
  const mark = { serial, signs, was: partsAt(spot), end: spot.end, ...known };
  trail.marks.push(mark);
  // A renamed row's old parts are on disk already, so full storage does not stop its way back.
  const isOnDisk =
    (await announce(person, { marking: serial })) ||
    (known.isOwn && known.isUnclaimed);
  if (!isOnDisk) throw new NotRecordedError();
  const givenName = withSigns(loneName(person, mark), mark);
  await writeAt(person, spot, { givenName });
  return trail.marks.includes(mark);
}

/** Lets a marked row join the rows of this name, or by default stand apart again. */
export async function moveMark(
  person: LinkedPerson,
  mark: Mark,
  name = loneName(person, mark),
): Promise<void> {
  const spot = spotOf(person, mark);
  if (!spot) return;
  await announce(person);
  await writeAt(person, spot, { givenName: withSigns(name, mark) });
}

/** One write towards the new name, or else the parts that the row had. The mark comes off last. */
export async function unmarkStep(
  person: LinkedPerson,
  mark: Mark,
  spot: Spot,
  renamed?: RenamedRow,
): Promise<void> {
  const parts = renamed ? { givenName: person.record.newName } : mark.was;
  const otherPart = differingParts(partsAt(spot), parts).find(
    (part) => spot.end === 'first' && part !== 'givenName',
  );
  const step = otherPart ? {} : { unmarking: mark.serial, renamed };
  if (!(await announce(person, step)) && renamed) throw new NotRecordedError();
  await writeAt(person, spot, parts, otherPart);
  const after = spotOf(person, mark);
  if (after && sameParts(partsAt(after), partsAt(spot)))
    throw new Error('The row no longer takes writes');
}
