import type { PhoneNumber } from '@/lib/domain/phoneNumber';
import type { Name } from './clues';
import type { ColumnRole, ListedPerson } from './pastedList';

export interface Line {
  index: number;
  /** Blank lines, rules and new messages part the blocks. */
  block: number;
  source: string;
  /** The indent and the bullet or list number. */
  mark: string;
  /** What follows a chat's stamp and the mark. Tabs and runs of spaces are kept. */
  text: string;
  sender: string | null;
}

export interface Cell {
  column: string;
  heading?: string;
  text: string;
  role: ColumnRole;
}

/** One record of the text, which may turn out to be a person. */
export interface Entry {
  shape: 'row' | 'message' | 'run' | 'line' | 'sentence';
  /** The line of the name, and all lines of the record. */
  line: Line;
  lines: Line[];
  name: Name;
  phone: PhoneNumber | null;
  cells: Cell[];
  /** Words stand before the name, as 총무 does in `총무 오세린`. */
  hasLead?: boolean;
  isIntroduced?: boolean;
  /** The name may be the wrong one, so it is a guess at best. */
  isDoubtful?: boolean;
  guess?: ListedPerson['guess'];
}

/** A header, a label or a stamp marks these as records, whatever they hold. */
export const isFramed = ({ shape }: Entry) =>
  shape === 'row' || shape === 'message';

export const inOrder = (entries: Entry[]) =>
  entries.sort((a, b) => a.line.index - b.line.index);

/** The lines that belong to none of the entries. */
export function unread(lines: Line[], entries: Entry[]): Line[] {
  const read = new Set(entries.flatMap((entry) => entry.lines));
  return lines.filter((line) => !read.has(line));
}

export const mean = <T>(items: T[], valueOf: (item: T) => number | boolean) =>
  items.reduce((sum, one) => sum + +valueOf(one), 0) / (items.length || 1);

export const most = <T>(items: readonly T[], holds: (item: T) => unknown) =>
  items.filter(holds).length > items.length / 2;

export const hasRepeats = <T>(items: T[], keyOf: (item: T) => unknown) =>
  new Set(items.map(keyOf)).size < items.length;

/** The first of the items with the highest value. */
export function best<T>(items: readonly T[], valueOf: (item: T) => number) {
  const values = items.map(valueOf);
  return items[values.indexOf(Math.max(...values))];
}
