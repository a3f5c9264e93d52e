import { partsAt } from '../trail/holder';
import { loneName, spotOf, standsAlone } from '../trail/marks';
import type { LinkedPerson } from '../trail/person';
import type { End, Mark } from '../trail/rowTrail';
import { moveMark } from './writeRows';

/** The end at which a lone row joins the rows of this name, if Android joins them. */
export async function sideAmong(
  person: LinkedPerson,
  mark: Mark,
  name: string,
): Promise<End | undefined> {
  await moveMark(person, mark, name);
  const side = standsAlone(person, mark)
    ? undefined
    : spotOf(person, mark)?.end;
  await moveMark(person, mark);
  return side;
}

/** Ends a comparison that was cut off, or that shut its row in. */
export async function partComparedRows(person: LinkedPerson): Promise<void> {
  for (const mark of person.trail.marks) {
    const spot = spotOf(person, mark);
    if (spot && !partsAt(spot).givenName?.startsWith(loneName(person, mark)))
      await moveMark(person, mark);
  }
}

/** Oldest first, which is all that tells rows with no number apart. Absent if they will not show it. */
export async function sortByAge(
  person: LinkedPerson,
  marks: Mark[],
): Promise<Mark[] | undefined> {
  if (!marks.every((mark) => standsAlone(person, mark))) return;
  const sorted: Mark[] = [];
  for (const mark of marks) {
    // A row that was marked at the first end still has its other parts.
    if (mark.end === 'first') await moveMark(person, mark);
    let older = 0;
    for (const other of sorted) {
      const side = await sideAmong(person, mark, loneName(person, other));
      if (!side) return;
      if (side === 'first') break;
      older += 1;
    }
    sorted.splice(older, 0, mark);
  }
  return sorted;
}
