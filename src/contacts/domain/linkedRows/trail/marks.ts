import { NAME_PARTS, type NameParts } from '../../book/storedName';
import { ENDS, partsAt, spotsIn, type Holder, type Spot } from './holder';
import type { LinkedPerson } from './person';
import type { Mark } from './rowTrail';

const DIGIT_SIGNS = '!#$%&*+=?@';
const ANY_SIGNS = new RegExp(`<[${DIGIT_SIGNS}]+:[${DIGIT_SIGNS}]+>`);

/** Android joins rows by letters and digits alone, so signs tell rows apart without parting them. */
export const signsFor = (contactId: string, serial: number) =>
  `<${contactId}:${serial}>`.replace(/\d/g, (digit) =>
    DIGIT_SIGNS.charAt(Number(digit)),
  );

/** A name that no other row has, so that only links keep this one in a contact with others. */
export const loneName = ({ record }: LinkedPerson, { serial }: Mark) =>
  `${record.newName} ${record.contactId}x${serial}`;

export const withSigns = (name: string, mark: Mark) => `${name} ${mark.signs}`;

export const carries = (parts: NameParts, mark: Mark) =>
  NAME_PARTS.some((part) => parts[part]?.includes(mark.signs));

export const markAt = ({ trail }: LinkedPerson, spot: Spot) =>
  trail.marks.find((mark) => carries(partsAt(spot), mark));

export const hasMark = (person: LinkedPerson, holder: Holder) =>
  spotsIn([holder]).some((spot) => markAt(person, spot));

/** Whether a rename that was cut off has left its mark here. */
export const hasOthersMark = (person: LinkedPerson, holder: Holder) =>
  spotsIn([holder]).some(
    (spot) =>
      !markAt(person, spot) && ANY_SIGNS.test(partsAt(spot).givenName ?? ''),
  );

/** Absent while the row is shut in between others. */
export const spotOf = ({ holders }: LinkedPerson, mark: Mark) =>
  spotsIn(holders).find((spot) => carries(partsAt(spot), mark));

export const shutInMarks = (person: LinkedPerson) =>
  person.trail.marks.filter((mark) => !spotOf(person, mark));

export const standsAlone = ({ holders }: LinkedPerson, mark: Mark) =>
  holders.some((holder) => ENDS.every((end) => carries(holder[end], mark)));
