import { ownRisksOf, type BatchRow } from './batchRow';

/** The names that a row may have once the batch has run. */
function possibleNames(row: BatchRow): string[] {
  const { contact, newName, blocker, choice } = row;
  if (blocker || choice === false) return [contact.displayName];
  return choice || ownRisksOf(row).length === 0
    ? [newName]
    : [newName, contact.displayName];
}

/** Marks rows that would get another person's name. A row whose mark is the same keeps its identity. */
export function markClashes(
  rows: readonly BatchRow[],
  namesOutsideBatch: ReadonlySet<string>,
): BatchRow[] {
  // For each name, the present name of whoever may have it, or null if those differ.
  const holders = new Map<string, string | null>();
  for (const row of rows) {
    const { displayName } = row.contact;
    for (const name of possibleNames(row)) {
      holders.set(
        name,
        holders.has(name) && holders.get(name) !== displayName
          ? null
          : displayName,
      );
    }
  }

  return rows.map((row) => {
    const { contact, newName, blocker } = row;
    const heldByAnother =
      holders.has(newName) && holders.get(newName) !== contact.displayName;
    const clashes =
      !blocker && (heldByAnother || namesOutsideBatch.has(newName));
    if (clashes === row.clashes) return row;
    // Switching a row on did not approve a clash that came later.
    return {
      ...row,
      clashes,
      choice: clashes && row.choice ? null : row.choice,
    };
  });
}
