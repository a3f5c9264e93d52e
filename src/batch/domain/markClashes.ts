import type { BatchRow } from './batchRow';
import { isApproved, ownRisksOf } from './inclusion';

const SEVERAL = Symbol('several people');

/** Contacts that already share a name count as one, since renaming both confuses nobody further. */
const personOf = (row: BatchRow) => row.contact?.displayName ?? row;

/** Marks rows that would get another person's name. A row whose mark is the same keeps its identity. */
export function markClashes(
  rows: readonly BatchRow[],
  namesOutsideBatch: ReadonlySet<string>,
): BatchRow[] {
  // For each name, whoever may have it once the batch has run.
  const holders = new Map<string, unknown>();
  function hold(name: string, row: BatchRow) {
    const person = personOf(row);
    holders.set(
      name,
      (holders.get(name) ?? person) === person ? person : SEVERAL,
    );
  }
  for (const row of rows) {
    const isOut = row.blocker !== null || row.switched === 'off';
    if (!isOut) hold(row.newName, row);
    if (
      row.contact &&
      (isOut || ownRisksOf(row).some((risk) => !isApproved(row, risk)))
    )
      hold(row.contact.displayName, row);
  }

  return rows.map((row) => {
    const person = personOf(row);
    const clashes =
      !row.blocker &&
      ((holders.get(row.newName) ?? person) !== person ||
        namesOutsideBatch.has(row.newName));
    return clashes === row.clashes ? row : { ...row, clashes };
  });
}
