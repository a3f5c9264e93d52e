import { shutInMarks, spotOf, standsAlone } from '../trail/marks';
import type { LinkedPerson } from '../trail/person';
import type { Mark, RenamedRow } from '../trail/rowTrail';
import { partComparedRows } from './compareRows';
import { takeApart } from './takeApart';
import { unmarkStep } from './writeRows';

// Each write can shut a row in anew, and a linked pair takes up to six.
const MAX_DIGS = 8;

/** Takes the marks off. The rows in `renames` get the new name, in that order, and the rest the parts that they had. */
export async function putTogether(
  person: LinkedPerson,
  renames = new Map<Mark, RenamedRow>(),
): Promise<void> {
  const { trail } = person;
  const isOnePiece = [...renames.values()].every(({ end }) => end);
  let preferred = [...renames.keys(), ...[...trail.marks].reverse()];
  let digs = 0;

  for (;;) {
    const shutIn = shutInMarks(person);
    // Undo could reach it only by writing the namesake who covers it.
    if (isOnePiece) for (const mark of shutIn) renames.delete(mark);
    if (shutIn.length > 0 && digs++ < MAX_DIGS) {
      preferred = [...shutIn, ...preferred];
      await takeApart(person, () => shutInMarks(person).length > 0);
      await partComparedRows(person);
    }

    // A row that stands alone stays in reach, so it waits for the linked ones.
    const inReach = [...preferred, ...trail.marks].filter((mark) =>
      spotOf(person, mark),
    );
    const mark =
      inReach.find((mark) => !standsAlone(person, mark)) ?? inReach[0];
    const spot = mark && spotOf(person, mark);
    if (!spot) return;
    await unmarkStep(person, mark, spot, renames.get(mark));
  }
}
