import type { ListSettings } from '../pastedList';
import { best } from '../tally';
import type { Line } from '../splitLines';
import { DELIMITERS, splitCells } from './splitCells';
import type { Header, Section } from './splitSections';
import { MAX_COLUMNS, type Row, type Table } from './table';

const NUMBER_OR_ADDRESS = /^[(+]{0,2}(?:\p{Nd}[^\p{L}\p{Nd}]{0,3}){7}|\S@\S/u;

function usualWidth(rows: Row[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of rows)
    counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return (
    best([...counts], ([width, count]) => count * MAX_COLUMNS + width)?.[0] ?? 0
  );
}

function toTable(header: Header, lines: Line[], settings: ListSettings): Table {
  const { delimiter, headings } = header;
  const rows = lines
    .filter(({ body }) => /[\p{L}\p{Nd}]/u.test(body))
    .map((line) => ({ line, cells: splitCells(line, delimiter, settings) }))
    .filter(({ cells }) => cells.length > 1);
  const width = headings.length || Math.min(usualWidth(rows), MAX_COLUMNS);
  // A sheet keeps a place for an empty cell. People typing do not, so their cells shift.
  const fits = ({ cells, line }: Row) =>
    cells.length === width ||
    (headings.length > 0
      ? delimiter === '\t' ||
        (/[,;]/.test(delimiter) &&
          !line.body.includes(`${delimiter} `) &&
          !cells.slice(width, MAX_COLUMNS).some(Boolean))
      : delimiter === '\t' && cells.length <= MAX_COLUMNS);
  return { ...header, rows: rows.filter(fits) };
}

/** Rules out what only looks like cells: `Club/Bomi Seo`, or one typed `문지호/전기전자/22`. */
function isCells({ delimiter, rows }: Table, lineCount: number): boolean {
  if (delimiter === '\t')
    return rows.length > 1 || rows.some(({ line }) => /[\d@]/.test(line.body));
  const isMost = rows.length > 1 && rows.length * 2 > lineCount;
  if (rows[0]?.cells.length === 2) return isMost && /[,;]/.test(delimiter);
  return (
    isMost ||
    rows.some(({ cells }) => cells.some((cell) => NUMBER_OR_ADDRESS.test(cell)))
  );
}

/** The lines as cells, by their header's delimiter or the one that parts the most of them alike. */
export function findTable({ header, lines }: Section, settings: ListSettings) {
  if (header) return toTable(header, lines, settings);
  return best(
    DELIMITERS.filter((delimiter) =>
      lines.some(({ body }) => body.includes(delimiter)),
    )
      .map((delimiter) => toTable({ delimiter, headings: [] }, lines, settings))
      .filter((table) => isCells(table, lines.length)),
    ({ rows }) => rows.length,
  );
}
