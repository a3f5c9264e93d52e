import { groupInto } from '@/lib/domain/groupInto';
import { asExtras, type Entry, type Extra } from './entry';
import type { PastedList } from './pastedList';
import type { Line } from './splitLines';

/** Two lines with one name and no number may be two people. */
function withoutRepeats(entries: Entry[]): Entry[] {
  const seen = new Set<string>();
  return entries.filter(({ text, phone }) => {
    const key = `${phone?.key} ${text}`;
    return !phone || (!seen.has(key) && seen.add(key));
  });
}

const toColumns = (extras: Extra[]) =>
  [...groupInto(extras, ({ column }) => column)].map(([column, cells]) => ({
    heading: typeof column === 'string' ? column : null,
    cells: cells.map(({ text }) => text),
  }));

/** The people, and an account of everything else. */
export function summarise(lines: Line[], entries: Entry[]): PastedList {
  const people = new Set(withoutRepeats(entries.filter(({ text }) => text)));
  const used = new Set([...people].flatMap((person) => person.lines));
  const extras = entries
    .filter((entry) => entry.lines.some((line) => used.has(line)))
    .flatMap((entry) => (people.has(entry) ? entry.extras : asExtras(entry)));

  const [only] = people.size === 1 ? people : [];
  return {
    people: [...people].map(({ text, phone }) => ({ text, phone })),
    leftOut: {
      lines: lines.filter((line) => !used.has(line)).map(({ text }) => text),
      columns: only ? [] : toColumns(extras),
    },
    clutter: only
      ? [
          ...only.lines.map(({ frame }) => frame),
          ...only.marks,
          only.writtenPhone,
          ...extras.map(({ text }) => text),
        ].filter(Boolean)
      : [],
    problem: null,
  };
}
