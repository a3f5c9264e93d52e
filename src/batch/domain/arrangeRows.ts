import type { BatchRow } from './batchRow';
import { needsLook } from './inclusion';
import { isOpenTo, type Shortcut } from './shortcuts';

const SECTIONS = [
  ['look', ['nameMatches', 'suggestions', 'wholeNames']],
  ['ready', []],
  ['unchanged', ['listedNames']],
] as const;

export interface Section {
  name: (typeof SECTIONS)[number][0];
  shortcuts: Shortcut[];
  /** How many of its rows may hold more than a name. */
  notPlain: number;
}

/** A section's heading, or the index of a row. */
export type PreviewItem = Section | number;

function sectionOf(row: BatchRow): Section['name'] {
  if (needsLook(row)) return 'look';
  if (row.blocker === 'unchanged') return 'unchanged';
  return row.blocker ? 'look' : 'ready';
}

export function arrangeRows(rows: readonly BatchRow[]): PreviewItem[] {
  return SECTIONS.flatMap(([name, shortcuts]) => {
    const members = rows.filter((row) => sectionOf(row) === name);
    if (members.length === 0) return [];
    const section: Section = {
      name,
      shortcuts: shortcuts.filter((shortcut) =>
        members.some((row) => isOpenTo(shortcut, row)),
      ),
      notPlain: members.filter(({ concern }) => concern === 'notPlain').length,
    };
    return [section, ...members.map((row) => rows.indexOf(row))];
  });
}
