import type { Approval, BatchRow, Risk } from './batchRow';

/** The risks that do not depend on any other row. */
export function ownRisksOf({
  concern,
  standingRisks,
}: BatchRow): readonly Risk[] {
  return concern ? [concern, ...standingRisks] : standingRisks;
}

export function risksOf(row: BatchRow): readonly Risk[] {
  return row.clashes ? [...ownRisksOf(row), 'clash'] : ownRisksOf(row);
}

/** Switching a row on approves only the risks that it showed, and a clash only of that name. */
export function isApproved(
  { switched, newName }: BatchRow,
  risk: Risk,
): boolean {
  if (switched === null || switched === 'off') return false;
  return (
    switched.risks.includes(risk) &&
    (risk !== 'clash' || switched.newName === newName)
  );
}

export function isIncluded(row: BatchRow): boolean {
  return (
    !row.blocker &&
    row.switched !== 'off' &&
    risksOf(row).every((risk) => isApproved(row, risk))
  );
}

/** Held back by a risk that the user has yet to decide on. */
export function needsLook(row: BatchRow): boolean {
  const { blocker, concern, reading, switched } = row;
  if (switched === 'off') return false;
  // The right label can sit on top of a wrong one: Club/[Lab] Ivy Chen.
  if (blocker === 'unchanged')
    return (
      concern === 'doubtfulCut' || (concern !== null && reading.offer !== null)
    );
  return !blocker && !isIncluded(row);
}

export function approvalOf(
  { newName }: BatchRow,
  risks: readonly Risk[],
): Approval {
  return { risks, newName };
}
