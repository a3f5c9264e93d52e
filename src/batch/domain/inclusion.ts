import { groupInto } from '@/lib/domain/groupInto';
import type { BatchRow, RowStatus } from './batchRow';

/** A name that needs a look is decided by a choice or by a hand edit. */
export const isUndecided = ({ concern, isEdited }: RowStatus) =>
  concern !== null && !isEdited;

/** Held back by something that the user has yet to decide. */
export function needsLook(row: RowStatus): boolean {
  const { blocker, reading } = row;
  if (row.isIncluded || row.switched === false) return false;
  // Under "No label", a name such as [Lab] Ivy Chen is unchanged until its offer is taken.
  if (blocker === 'unchanged')
    return isUndecided(row) && reading.offers.length > 0;
  return blocker === null || blocker === 'noWayIn';
}

const isReady = (row: BatchRow) =>
  !row.blocker && !isUndecided(row) && (row.switched ?? row.risks.length === 0);

/** Contacts that already share a name count as one, since renaming both confuses nobody further. */
const personOf = (row: BatchRow) => row.contact?.displayName ?? row;

/**
 * Decides which rows are applied, and marks those that would get another
 * person's name. A row whose marks are the same keeps its identity.
 */
export function markIncluded(
  rows: readonly BatchRow[],
  nameCounts: ReadonlyMap<string, number>,
): BatchRow[] {
  const wanting = groupInto(
    rows.filter(({ blocker, switched }) => !blocker && switched !== false),
    ({ newName }) => newName,
  );
  // An edit holds back only its own row, so that no row above it grows while the user types.
  const hasRival = (row: BatchRow) =>
    !!wanting
      .get(row.newName)
      ?.some(
        (other) =>
          personOf(other) !== personOf(row) &&
          (row.isEdited || !other.isEdited),
      );

  return rows.map((row) => {
    const clashes =
      !row.blocker && (hasRival(row) || nameCounts.has(row.newName));
    const isIncluded =
      isReady(row) && (!clashes || row.approvedClash === row.newName);
    return clashes === row.clashes && isIncluded === row.isIncluded
      ? row
      : { ...row, clashes, isIncluded };
  });
}
