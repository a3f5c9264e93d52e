import type { LinkedPerson } from './followPerson';
import { isAltered, isOwn, isUnsure, rowsIn } from './rowTrail';
import type { Row } from './trailSchema';

const MAX_ROWS_MOVED_ASIDE = 6;

/** Gives its old parts back to every altered row that is still as the app left it. */
export async function restoreRows(person: LinkedPerson): Promise<void> {
  const { trail, findSpot, look, rewrite } = person;
  const everMoved = new Set<Row>();
  const aside: Row[] = [];
  const isOwed = (row: Row) => isAltered(row) && !aside.includes(row);
  const isInTheWay = (row: Row) =>
    !isAltered(row) &&
    !everMoved.has(row) &&
    rowsIn(trail.rows, row.contactId).some(isOwed);

  // Rows that join can shut a renamed one in between them. A passing suffix makes one step aside.
  async function moveOneAside(): Promise<boolean> {
    const spot =
      findSpot((row) => isOwn(row) && isInTheWay(row)) ?? findSpot(isInTheWay);
    if (!spot || everMoved.size === MAX_ROWS_MOVED_ASIDE) return false;
    if (trail.isGuessed || trail.rows.some(isUnsure)) return false;
    const { row } = spot;
    everMoved.add(row);
    aside.push(row);
    let mark = 1;
    while (trail.rows.some(({ now }) => now.suffix?.endsWith(`(${mark})`)))
      mark += 1;
    const suffix = `${row.old.suffix ?? ''}(${mark})`;
    await rewrite(spot, { ...row.old, suffix });
    return true;
  }

  await look();
  for (;;) {
    const spot = findSpot(isOwed);
    if (spot) await rewrite(spot, spot.row.old);
    else if (!(await moveOneAside()) && !aside.pop()) return;
  }
}
