import { hasNumber, holdsAny, type ContactCard } from '../../book/addressBook';
import { showsAs } from '../../book/storedName';
import { carries } from '../trail/marks';
import {
  isCalled,
  isNumberless,
  joinsName,
  namesakesCalled,
} from '../trail/namesakes';
import type { LinkedPerson } from '../trail/person';

export const isNew = ({ trail }: LinkedPerson, { id }: ContactCard) =>
  Number(id) > trail.newestId;

export const hasEitherName = ({ record }: LinkedPerson, card: ContactCard) =>
  [record.newName, record.before.fullName].some(
    (name) => name && isCalled(card, name),
  );

/** Tells whether a contact may hold the person's rows. `known` are those of the last look that are still there. */
export function createHolderTest(person: LinkedPerson, known: ContactCard[]) {
  const { trail } = person;
  const { contactIds, phoneIds, marks, renamed, writing } = trail;
  const { newName } = person.record;
  const namesakeIds = new Set(
    namesakesCalled(trail, newName).map(({ id }) => id),
  );

  const isMarked = ({ fullName, parts }: ContactCard) =>
    marks.some((mark) => fullName.includes(mark.signs) || carries(parts, mark));
  const wasMadeByWrite = (card: ContactCard) =>
    !!writing &&
    isNew(person, card) &&
    (hasEitherName(person, card) || joinsName(card.parts, newName));
  const mayHaveSplitOff = (card: ContactCard) =>
    isNew(person, card) &&
    card.phones.every(
      ({ number }) => !phoneIds && known.some((own) => hasNumber(own, number)),
    );
  // With no phone entry to follow, the new name is all that is left to go by.
  const isFoundByName = (card: ContactCard) =>
    showsAs(card, newName) &&
    !namesakeIds.has(card.id) &&
    renamed.concat(writing?.renamed ?? []).some(isNumberless) &&
    (known.length < contactIds.length || mayHaveSplitOff(card));

  return (card: ContactCard) =>
    contactIds.includes(card.id) ||
    holdsAny(card, phoneIds ?? []) ||
    isMarked(card) ||
    wasMadeByWrite(card) ||
    isFoundByName(card);
}
