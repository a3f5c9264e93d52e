import { holdsExactly, readEach, type ContactCard } from '../book/addressBook';
import { sameParts, spells } from '../book/storedName';
import {
  bears,
  ENDS,
  hasSeveralRows,
  readHolder,
  sceneOf,
} from './trail/holder';
import { isNumberless, namesakesCalled, seemsOneRow } from './trail/namesakes';
import type { LinkedPerson } from './trail/person';

/** The contact, if it has the id and the numbers that it had when the rename was planned. */
export async function readIfUnmoved({ book, record, trail }: LinkedPerson) {
  const cards = await readEach(book, [record.contactId]);
  return cards.find((card) => holdsExactly(card, trail.phoneIds));
}

/** Whether a contact that has a new id since the rename was planned is otherwise as it was. */
export const hasMovedWhole = ({ holders, record, trail }: LinkedPerson) =>
  holders.every(
    (holder) =>
      holdsExactly(holder, trail.phoneIds) &&
      ENDS.every((end) => sameParts(holder[end], record.before.parts)),
  );

/** A row that leaves others takes a new id, so one that has the new name under the old id was alone. */
async function isRenamedInPlace(person: LinkedPerson): Promise<boolean> {
  const { before, newName } = person.record;
  const card = await readIfUnmoved(person);
  return (
    !!card &&
    spells(card.parts, newName) &&
    !sameParts(card.parts, before.parts) &&
    sameParts(await person.rows.readFirst(card.id), card.parts)
  );
}

/** Whether the new name can go on the last row unmarked, and that row still be told from a namesake's. */
export function canWriteDirectly({ trail, record, holders }: LinkedPerson) {
  if (trail.namesakes.length === 0) return true;
  const bearers = namesakesCalled(trail, record.newName);
  return (
    !holders.some(hasSeveralRows) &&
    bearers.every(seemsOneRow) &&
    (bearers.length === 0 || ![trail, ...bearers].some(isNumberless))
  );
}

/** Notes that the last row may have the new name. */
export function announceDirectWrite(
  { trail, record }: LinkedPerson,
  scene = '',
  unrelated?: number,
) {
  trail.renamed = [{ old: record.before.parts, end: 'last' }];
  trail.writing = { scene, unrelated };
}

/** Whether the direct write renamed a contact of one row, which is then all there is to record. */
export async function confirmOneRow(person: LinkedPerson): Promise<boolean> {
  if (!(await isRenamedInPlace(person))) return false;
  const { trail, record } = person;
  trail.renamed = [{ old: record.before.parts, phoneIds: trail.phoneIds }];
  trail.namesakes = namesakesCalled(trail, record.newName).filter(isNumberless);
  trail.writing = undefined;
  return true;
}

export async function writeDirectly(person: LinkedPerson, card: ContactCard) {
  const { book, rows, record } = person;
  const unrelated = person.unrelated ?? (await rows.countContacts()) - 1;
  announceDirectWrite(person, sceneOf([card]), unrelated);
  await book.writeName(card.id, { givenName: record.newName });
}

export const hadOneRow = ({ trail }: LinkedPerson) =>
  trail.marksMade === 0 && !!trail.renamed[0]?.phoneIds;

/** Whether one write was enough to undo the rename. */
export async function undoOneRow(person: LinkedPerson): Promise<boolean> {
  const { book, rows, record } = person;
  if (!hadOneRow(person) || !(await isRenamedInPlace(person))) return false;
  await book.writeName(record.contactId, record.before.parts);
  const holder = await readHolder(rows, await book.read(record.contactId));
  return (
    sameParts(holder.last, record.before.parts) ||
    !bears(holder, record.newName)
  );
}
