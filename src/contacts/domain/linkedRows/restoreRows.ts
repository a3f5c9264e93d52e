import { holdsAny } from '../book/addressBook';
import { spells } from '../book/storedName';
import { bestMatch } from './bestMatch';
import { groupingOf, seemsSomeoneElses } from './holder';
import type { LinkedPerson } from './LinkedPerson';
import { isAltered, isKnownName, type Row } from './rowTrail';

const MAX_ROWS_MOVED_ASIDE = 6;

/** Whether a row has a name that it neither had before nor got from the app. */
export function hasForeignName({
  record,
  trail,
  spots,
}: LinkedPerson): boolean {
  const { before, newName } = record;
  return spots.some(
    (spot) =>
      !seemsSomeoneElses(trail, spot) &&
      !isKnownName(trail, spot.parts) &&
      ![before.fullName, newName].some((name) => spells(spot.parts, name)),
  );
}

/** Gives its old parts back to every altered row that is still as the app left it. */
export async function restoreRows(person: LinkedPerson): Promise<void> {
  const { trail } = person;
  const readOnly = new Set<string>();
  const rowsAtStart = trail.rows.length;
  const tried = new Set<string>();
  const altered = (inTheWay: boolean) =>
    trail.rows.filter(
      (row) => isAltered(row) && (row.kind === 'inTheWay') === inTheWay,
    );

  async function restoreOneOf(rows: Row[]): Promise<boolean> {
    const match = bestMatch(
      person,
      rows,
      person.spots.filter((spot) => !readOnly.has(spot.key)),
    );
    if (match && !(await person.rewrite(match.row, match.spot, match.row.old)))
      readOnly.add(match.spot.key);
    return match !== undefined;
  }

  // Rows that join again can shut a renamed one in between them. A passing suffix makes one step aside.
  async function moveOneAside(): Promise<boolean> {
    const spot = person.spots.find(
      ({ key, holder }) =>
        !tried.has(key) &&
        altered(false).some(
          (row) =>
            row.contactId === holder.id || holdsAny(holder, row.phoneIds),
        ),
    );
    const mayBeShutIn =
      trail.wasRegrouped &&
      altered(false).some(({ kind }) => !kind) &&
      !hasForeignName(person);
    if (
      !spot ||
      !mayBeShutIn ||
      trail.rows.length >= rowsAtStart + MAX_ROWS_MOVED_ASIDE
    )
      return false;
    tried.add(spot.key);
    const grouping = groupingOf(person.holders);
    const row = person.addRow(spot, 'inTheWay');
    await person.rewrite(row, spot, {
      ...row.old,
      suffix: `${row.old.suffix ?? ''}(${trail.rows.length})`,
    });
    if (groupingOf(person.holders) === grouping)
      await restoreOneOf([row].filter(isAltered));
    else tried.delete(spot.key);
    return true;
  }

  while (altered(false).length > 0)
    if (!(await restoreOneOf(altered(false))) && !(await moveOneAside())) break;
  for (const row of altered(true).reverse()) await restoreOneOf([row]);
}
