import type { BatchRow } from './batchRow';
import { needsLook } from './inclusion';

const SECTIONS = ['look', 'rest', 'unmatched'] as const;
type Section = (typeof SECTIONS)[number];

/** A section's heading, or the index of a row. */
export type PreviewItem = Section | number;

function sectionOf(row: BatchRow): Section {
  if (row.unmatched) return 'unmatched';
  return needsLook(row) ? 'look' : 'rest';
}

/** Rows that need a look come first. A batch of only sure rows needs no heading. */
export function arrangeRows(rows: readonly BatchRow[]): PreviewItem[] {
  const items = SECTIONS.flatMap((section) => {
    const indexes = rows.flatMap((row, index) =>
      sectionOf(row) === section ? index : [],
    );
    return indexes.length > 0 ? [section, ...indexes] : [];
  });
  return items[0] === 'rest' ? items.slice(1) : items;
}
