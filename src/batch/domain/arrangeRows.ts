import type { RowStatus } from './batchRow';
import { needsLook } from './inclusion';

const SECTIONS = ['look', 'someoneElse', 'ready', 'unchanged'] as const;

type Section = (typeof SECTIONS)[number];

/** A section's heading, or the index of a row. */
export type PreviewItem = Section | number;

export function sectionOf(row: RowStatus): Section {
  if (needsLook(row)) return 'look';
  // A row that a shortcut settled stays under it, so that it can be taken back.
  if (row.blocker !== 'unchanged')
    return row.blocker || row.takenBy?.[0] ? 'look' : 'ready';
  // A new member with an old member's name must be seen before Apply passes over them.
  return row.match?.mayBeSomeoneElse ? 'someoneElse' : 'unchanged';
}

export function arrangeRows(rows: readonly RowStatus[]): PreviewItem[] {
  const sections = rows.map(sectionOf);
  return SECTIONS.flatMap((section) => {
    const members = [...rows.keys()].filter((at) => sections[at] === section);
    return members.length > 0 ? [section, ...members] : [];
  });
}
