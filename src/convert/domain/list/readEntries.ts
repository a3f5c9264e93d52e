import { isPlainName } from '@/extraction/domain/isPlainName';
import { groupInto } from '@/lib/domain/groupInto';
import { entryOf, type Entry } from './entry';
import { readLine } from './lines/readLine';
import { readAsOne } from './lines/readPerson';
import type { ListSettings } from './pastedList';
import { mostly } from './tally';
import type { Line } from './splitLines';
import { findTable } from './tables/findTable';
import { readForms } from './tables/readForms';
import { readTable } from './tables/readTable';
import { splitSections, type Section } from './tables/splitSections';

const FAMILY_NAME_FIRST = /^[^, ]+,[^,]+$|^[^,]+, ?[^, ]+$/;

function unread(lines: Line[], entries: Entry[]): Line[] {
  const read = new Set(entries.flatMap((entry) => entry.lines));
  return lines.filter((line) => !read.has(line));
}

function readCells(section: Section, settings: ListSettings): Entry[] {
  const table = findTable(section, settings);
  return table ? readTable(table, settings) : [];
}

function readLooseLines(lines: Line[], settings: ListSettings): Entry[] {
  const hasOneComma = ({ body }: Line) => body.split(',', 3).length === 2;
  // Among lines like "Pike, Nora", "Van Dyke, Mary Ann" is one person too.
  const isFamilyFirst = mostly(lines.filter(hasOneComma), (line) => {
    const { text } = readAsOne(line, settings);
    return (
      /^[A-Z]/.test(text) && FAMILY_NAME_FIRST.test(text) && isPlainName(text)
    );
  });
  return lines.flatMap((line) => {
    const cells = readCells({ header: null, lines: [line] }, settings);
    if (cells.length > 0) return cells;
    return isFamilyFirst && hasOneComma(line)
      ? readAsOne(line, settings)
      : readLine(line, settings);
  });
}

/** Reads each line as part of a form or a table, or else by itself. */
export function readEntries(lines: Line[], settings: ListSettings): Entry[] {
  const forms = readForms(lines, settings);
  const entries = splitSections(unread(lines, forms), settings)
    .flatMap((section) => {
      const rows = readCells(section, settings);
      return rows.concat(readLooseLines(unread(section.lines, rows), settings));
    })
    .concat(forms);
  const byLine = groupInto(
    entries.concat(unread(lines, entries).map((line) => entryOf(line))),
    (entry) => entry.lines[0],
  );
  return lines.flatMap((line) => byLine.get(line) ?? []);
}
