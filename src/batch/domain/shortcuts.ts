import type { RowInput, RowStatus } from './batchRow';
import { isUndecided, needsLook } from './inclusion';
import { isAlike } from './matchRows';

export const SHORTCUTS = ['nameMatches', 'suggestions', 'wholeNames'] as const;

export type Shortcut = (typeof SHORTCUTS)[number];

/** What a shortcut would choose for a row, if anything. */
export function choiceOf(
  shortcut: Shortcut,
  row: RowStatus,
): Partial<RowInput> | false {
  const { match, phone, reading } = row;
  if (shortcut === 'nameMatches') {
    const [only, another] = match?.way === null && !phone ? match.offered : [];
    // A contact that may be someone else is never chosen for many rows at once.
    return !another && isAlike(only) && { chosenWay: only };
  }
  const decision =
    shortcut === 'suggestions' ? reading.suggestion : reading.whole;
  return !!decision && isUndecided(row) && needsLook(row) && { decision };
}
