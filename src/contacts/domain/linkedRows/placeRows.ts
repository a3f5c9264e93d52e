import { holdsAny } from '../book/addressBook';
import { sameParts } from '../book/storedName';
import { endsInStranger, rowAt } from './holder';
import { ENDS, isAltered, isOwn, rowsIn } from './rowTrail';
import type { Holder, Row, RowTrail } from './trailSchema';

const GUESSES_KEPT = 16;
// How much an oddity counts against a guess.
const SLIGHT = 1;
const ODD = 2;
const GRAVE = 9;

type Placed = Row & { was: Row };

/** Moves each row to the contact that leaves the least unexplained. A row that a tie leaves open is not written again. */
export function placeRows(trail: RowTrail, holders: Holder[], written?: Row) {
  const allHaveNumbers =
    trail.phoneIds.length >= Math.max(2, trail.rows.filter(isOwn).length);

  function doubtAbout(holder: Holder, rows: Placed[]): number {
    const inside = rowsIn(rows, holder.id);
    const outside = rows.filter((row) => !inside.includes(row));
    const isLanding = inside.some(({ was }) => was === written);
    const isNew = rowsIn(trail.rows, holder.id).length === 0;
    const guess = { ...trail, rows };
    let doubt = inside[0] && endsInStranger(guess, holder, 'last') ? SLIGHT : 0;
    for (const end of ENDS)
      if (!rowAt(guess, holder, end))
        doubt += inside.some((row) => row.end === end) ? 2.5 * GRAVE : GRAVE;
    // New ids are given out in row order.
    const older = rows.slice(0, inside[0] && rows.indexOf(inside[0]));
    if (isNew && older.some((row) => Number(row.contactId) > Number(holder.id)))
      doubt += SLIGHT / 2;

    for (const { was, now, phoneId, foreign, isLinked } of inside) {
      const hasOwnNumber = phoneId && (foreign || allHaveNumbers);
      if (hasOwnNumber && !holdsAny(holder, [phoneId])) doubt += GRAVE;
      if (isLinked && outside.some((other) => other.isLinked)) doubt += SLIGHT;
      if (was === written) continue;

      const parted = outside.filter(
        (row) => row.was.contactId === was.contactId && row.was !== written,
      );
      if (parted.some((other) => other.foreign === foreign)) doubt += ODD;
      if (parted.some((other) => sameParts(other.now, now))) doubt += ODD;
      const isDrawn = written && sameParts(now, written.now);
      if (isDrawn && !isLanding) doubt += ODD;
      const hadCauseToMove = isLanding ? isDrawn : foreign && isNew;
      if (was.contactId !== holder.id && !hadCauseToMove) doubt += ODD;
    }
    return doubt;
  }

  const known = trail.rows.map((was): Placed => ({ ...was, was }));
  let guesses = [{ rows: known, prior: 0, doubt: 0 }];
  // Rows that came into view in different contacts may be in the wrong order.
  known.forEach((_, index) => {
    const rows = [...known];
    const pair = rows.slice(index, index + 2).reverse();
    rows.splice(index, 2, ...pair);
    if (pair.every(isOwn))
      guesses.push({ rows, prior: ODD + SLIGHT, doubt: 0 });
  });
  const others = known.filter((row) => row.foreign);
  for (const moved of [...others, ...known.filter(isOwn)])
    guesses = guesses
      .flatMap(({ rows: before, prior }) =>
        holders.map(({ id }) => {
          const rows = before.map((row) =>
            row === moved ? { ...row, contactId: id } : row,
          );
          const doubt = holders.reduce(
            (sum, holder) => sum + doubtAbout(holder, rows),
            prior,
          );
          return { rows, prior, doubt };
        }),
      )
      .sort((a, b) => a.doubt - b.doubt)
      .slice(0, GUESSES_KEPT);
  const [best = known, ...ties] = guesses
    .filter(({ doubt }) => doubt === guesses[0]?.doubt)
    .map(({ rows }) => rows);
  trail.rows = best.map(({ was, contactId }) => {
    const isAlike = ({ old }: Row) => sameParts(old, was.old);
    const isOpen = ties.some((rows) => !rowsIn(rows, contactId).some(isAlike));
    if (isOpen && isOwn(was) && isAltered(was)) was.foreign = 'unsure';
    return Object.assign(was, { contactId });
  });
}
