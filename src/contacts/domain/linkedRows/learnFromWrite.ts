import { holdsAny, phoneIdsOf } from '../book/addressBook';
import { sameParts } from '../book/storedName';
import { phoneAt, reads } from './holder';
import { placeRows } from './placeRows';
import { ENDS, isAltered, isOwn } from './rowTrail';
import type { End, Holder, Row, RowTrail } from './trailSchema';

/** Applies the last write if it landed, and finds where the known rows are now. */
export function learnFromWrite(
  trail: RowTrail,
  holders: Holder[],
  joined: Row[],
) {
  const { rows, writing } = trail;
  const ids = new Set(rows.map(({ contactId }) => contactId));
  const isRegrouped =
    joined.length > 0 ||
    ids.size !== holders.length ||
    holders.some(({ id }) => !ids.has(id));
  let written = writing && rows[writing.row];
  if (writing && written) {
    const there = holders.find(({ id }) => id === written?.contactId);
    if (!isRegrouped && there && reads(written, there[writing.end]))
      written = undefined;
    else written.now = writing.parts;
  }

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
  const held = ['', ...holders.flatMap(phoneIdsOf)];
  trail.rows = rows.filter(
    (row) => isOwn(row) || isAltered(row) || held.includes(row.phoneId),
  );
  placeRows(trail, holders, written);
}
