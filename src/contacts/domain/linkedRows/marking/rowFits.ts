import { holdsAny, phoneIdsOf } from '../../book/addressBook';
import { isLookalike } from '../looking/others';
import { ownerOf } from '../looking/ownership';
import { spotOf } from '../trail/marks';
import { isNumberless, joinedNamesakes } from '../trail/namesakes';
import type { LinkedPerson } from '../trail/person';
import type { Mark, RenamedRow } from '../trail/rowTrail';
import { describeRow } from './describeRows';

/** Whether this mark could be on that renamed row. */
export type Fit = (
  person: LinkedPerson,
  row: RenamedRow,
  mark: Mark,
) => boolean;

const isAsDescribed: Fit = (person, row, mark) => {
  const { end, phoneIds } = describeRow(person, mark);
  return (
    ownerOf(person, mark) !== 'other' &&
    (row.phoneIds
      ? end === row.end && phoneIds?.join() === row.phoneIds.join()
      : !end || end === row.end)
  );
};

export const isOwnAsDescribed: Fit = (person, row, mark) =>
  ownerOf(person, mark) === 'person' && isAsDescribed(person, row, mark);

const movesWithOwnNumber: Fit = (person, row, mark) =>
  !isNumberless(describeRow(person, mark)) &&
  isOwnAsDescribed(person, row, mark);

/** For the two rows of version 1, of which only one may have been written. */
const wasAtItsEnd: Fit = (person, row, mark) =>
  !row.phoneIds &&
  joinedNamesakes(person.trail).length === 0 &&
  mark.end === row.end &&
  isOwnAsDescribed(person, row, mark);

/** Allows for numbers and links that came or went since the rename. */
const mayHaveBecome: Fit = (person, row, mark) => {
  const holder = spotOf(person, mark)?.holder;
  if (!holder || isLookalike(person, holder)) return false;
  const { end } = describeRow(person, mark);
  if (end && row.end && end !== row.end) return false;
  const numbers = person.holders
    .flatMap(phoneIdsOf)
    .filter((id) => row.phoneIds?.includes(id));
  if (!row.end && numbers.length > 0) return holdsAny(holder, numbers);
  if (ownerOf(person, mark) === 'person') return true;
  return (
    !!row.phoneIds &&
    !joinedNamesakes(person.trail).some(({ phoneIds }) =>
      holdsAny(holder, phoneIds),
    )
  );
};

/** For when every row in reach is marked, so that no better fit is to come. The surest first. */
export const LAST_RESORTS = [
  movesWithOwnNumber,
  wasAtItsEnd,
  isAsDescribed,
  mayHaveBecome,
];
