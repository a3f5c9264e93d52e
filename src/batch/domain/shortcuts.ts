import type { RowInput, RowStatus, WayIn } from './batchRow';
import { isUndecided, needsLook } from './inclusion';

const isOpenName = (row: RowStatus) => isUndecided(row) && needsLook(row);

/** A contact that may be someone else is never chosen for many rows at once. */
const ifAlike = (way?: WayIn | null) =>
  way && way !== 'new' && ['same', 'likely'].includes(way.likeness) && way;

/** What each shortcut would choose for a row, if anything, and the field that it sets. */
const SHORTCUTS = {
  nameMatches: {
    field: 'chosenWay',
    choose: ({ match, phone }: RowStatus) =>
      !phone &&
      match?.way === null &&
      match.offered.length === 1 &&
      ifAlike(match.offered[0]),
  },
  suggestions: {
    field: 'decision',
    choose: (row: RowStatus) => isOpenName(row) && row.reading.suggestion,
  },
  wholeNames: {
    field: 'decision',
    choose: (row: RowStatus) => isOpenName(row) && row.reading.whole,
  },
  listedNames: {
    field: 'chosenWay',
    choose: ({ match, candidates, isEdited }: RowStatus) =>
      match?.isSettled &&
      !isEdited &&
      ifAlike(
        candidates?.owners.find((one) => one === match.way && !one.isAsListed),
      ),
  },
} as const;

export type Shortcut = keyof typeof SHORTCUTS;

export const isOpenTo = (shortcut: Shortcut, row: RowStatus) =>
  !!SHORTCUTS[shortcut].choose(row);

export function take(shortcut: Shortcut, row: RowStatus): Partial<RowInput> {
  const { field, choose } = SHORTCUTS[shortcut];
  return { [field]: choose(row), takenBy: [...(row.takenBy ?? []), shortcut] };
}

export const takeBack = (
  shortcut: Shortcut,
  { takenBy }: RowStatus,
): Partial<RowInput> => ({
  [SHORTCUTS[shortcut].field]: null,
  takenBy: takenBy?.filter((other) => other !== shortcut),
});
