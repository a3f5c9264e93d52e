import { spells } from '../../book/storedName';
import { mayHoldOthers } from '../looking/others';
import { isSomeoneElse, mayBeNamesake } from '../looking/ownership';
import { hadOneRow } from '../oneRow';
import { bears, partsAt, type Spot } from '../trail/holder';
import type { LinkedPerson } from '../trail/person';
import { sortByAge } from './compareRows';
import { haveSameOldParts } from './describeRows';
import { isOwnAsDescribed, LAST_RESORTS, type Fit } from './rowFits';
import { markSpot, nextSpot, takeApart } from './takeApart';

/** Gives a mark a row's old parts where no other mark could be that row. */
async function claim(person: LinkedPerson, fits: Fit) {
  const { trail } = person;
  for (const row of [...trail.renamed]) {
    const marks = trail.marks.filter(
      (mark) =>
        mark.isUnclaimed &&
        !mayBeNamesake(person, mark) &&
        fits(person, row, mark),
    );
    const rivals = trail.renamed
      .filter((other) => marks.some((mark) => fits(person, other, mark)))
      .sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0));
    if (!rivals.includes(row) || marks.length > rivals.length) continue;
    const isSortable =
      marks.length === rivals.length &&
      rivals.every(({ rank }) => rank !== undefined);
    const sorted = haveSameOldParts(rivals)
      ? marks
      : isSortable && (await sortByAge(person, marks));
    for (const [index, rival] of rivals.entries()) {
      const mark = sorted && sorted[index];
      if (!mark) break;
      Object.assign(mark, {
        was: rival.old,
        isOwn: true,
        isUnclaimed: false,
        side: undefined,
      });
      trail.renamed = trail.renamed.filter((other) => other !== rival);
    }
  }
}

/** Marks the renamed rows again, each with its own old parts. Those that are not found stay in `trail.renamed`. */
export async function reclaimRows(person: LinkedPerson): Promise<void> {
  const { trail, record } = person;
  if (trail.renamed.length === 0) return;
  const isRenamed = (spot: Spot) =>
    spells(partsAt(spot), record.newName) &&
    !isSomeoneElse(person, spot.holder);
  const wasAlone = hadOneRow(person);
  const mayShutIn = ({ holder }: Spot) =>
    bears(holder, record.newName) ||
    (!wasAlone && mayHoldOthers(person, holder));

  const readOnly = new Set<string>();
  for (;;) {
    await takeApart(person, isRenamed, readOnly);
    await claim(person, isOwnAsDescribed);
    const inTheWay = nextSpot(person, mayShutIn, readOnly);
    if (trail.renamed.length === 0 || !inTheWay) break;
    await markSpot(person, inTheWay, readOnly);
  }
  for (const fits of LAST_RESORTS) await claim(person, fits);
}
