import { holdsAny } from '../book/addressBook';
import { sameParts } from '../book/storedName';
import { phoneAt, reads } from './holder';
import { placeRows } from './placeRows';
import { isAltered, isOwn } from './rowTrail';
import {
  ENDS,
  type End,
  type Holder,
  type Row,
  type RowTrail,
} from './trailSchema';

/** Applies the last write if it landed, and finds where the known rows are now. */
export function learnFromWrite(
  trail: RowTrail,
  holders: Holder[],
  joined: Row[],
) {
  const { rows, writing } = trail;
  const ids = new Set(rows.map(({ contactId }) => contactId));
  const row = writing && rows[writing.row];
  const isAsBefore =
    joined.length === 0 &&
    ids.size === holders.length &&
    holders.every(({ id }) => ids.has(id)) &&
    holders.some(
      (holder) =>
        writing &&
        holder.id === row?.contactId &&
        reads(row, holder[writing.end]),
    );
  const written = isAsBefore ? undefined : row;
  if (writing && written) written.now = writing.parts;

  for (const namesake of joined) {
    const isAt = (end: End) =>
      holders.some((holder) =>
        namesake.phoneId && holdsAny(holder, trail.phoneIds)
          ? phoneAt(holder, end) === namesake.phoneId
          : sameParts(holder[end], namesake.now),
      );
    const end = [namesake.end, ...ENDS].find(isAt) ?? namesake.end;
    rows[end === 'first' ? 'unshift' : 'push']({ ...namesake, end });
  }
  trail.rows = rows.filter(
    (row) =>
      isOwn(row) ||
      isAltered(row) ||
      !row.phoneId ||
      holders.some((holder) => holdsAny(holder, [row.phoneId])),
  );
  placeRows(trail, holders, written);
}
