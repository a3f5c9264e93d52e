import Papa from 'papaparse';
import { cleanText, hasLetter } from '@/lib/domain/cleanText';
import { NO_NAME, type Clues } from './clues';
import { findSubjects, joinName, type Column, type Subject } from './columns';
import { namesPerson, rankNumber, type Heading } from './headings';
import { readNumberCell } from './parts';
import { readPerson } from './places';
import { best, most, type Cell, type Entry, type Line } from './records';
import { splitItems } from './runs';

interface Row extends Pick<Entry, 'line' | 'lines'> {
  cells: string[];
}

interface Table {
  header?: Row;
  rows: Row[];
}

const DELIMITERS = ['\t', '|', ';', ',', '  '];
const TABBED_ROW = /\S\t+\S/;
// Markdown, a comma with no space after it, or columns lined up with spaces.
const PRINTED_ROW = /^\||[^\d][,;]\S|[,;][^\d ]|\S\S {2}\S.*\S\S {2}\S/;
const DETAIL = /\d{4}|@/;
const TOTAL = /^(?:(?:grand |sub)?total|sum|[합소총] ?계)$/i;
const NUMBER_IN_THREE_CELLS = /\b(01\d)([\t,;])(\d{3,4})\2(\d{4})\b/g;
const MAX_SAMPLES = 20;
const MAX_COLUMNS = 250;

function splitCells(row: string, delimiter: string): string[] {
  if (!row.includes(delimiter)) return [];
  if (delimiter === '  ') return row.trim().split(/ {2,}/, MAX_COLUMNS);
  const text = row.replace(NUMBER_IN_THREE_CELLS, '$1-$3-$4$2$2');
  const csv = text.includes('"') && Papa.parse<string[]>(text, { delimiter });
  // A stray quote is only text.
  const cells = csv && !csv.errors[0] ? csv.data.flat() : text.split(delimiter);
  return cells.slice(0, MAX_COLUMNS).map(cleanText);
}

function isKnownHeader(cells: string[], isOnTop: boolean, clues: Clues) {
  const headings = cells.filter(hasLetter).map(clues.heading);
  const known = headings.filter(({ kind, text }) => kind && !DETAIL.test(text));
  const isTelling = (one: Heading) => namesPerson(one) || one.kind === 'phone';
  if (!known.some(isTelling) || headings.length < 2) return false;
  // "Parent" alone may be what the person beside it is.
  const isVague = known.every(({ kind }) => kind === 'member');
  const sign = isVague ? 'isLikely' : 'isSure';
  const names = cells.filter((cell) => clues.name(cell)[sign]);
  const others = isOnTop ? names.length : headings.length / 2;
  return known.length > others && !cells.some(clues.number);
}

/** In any language, a header has words where the rows have digits or full names, and no name like theirs. */
function lacksWhatRowsHave({ cells }: Row, rows: Row[], clues: Clues): boolean {
  const below = (at: number) =>
    rows.slice(0, MAX_SAMPLES).map((row) => clues.name(row.cells[at] ?? ''));
  const isLikeRows = (top: string) =>
    DETAIL.test(top) || clues.name(top).isLikely;
  const lacks = (top: string, at: number) =>
    top && most(below(at), (one) => one.isFull || DETAIL.test(one.text));
  return rows.length > 1 && !cells.some(isLikeRows) && cells.some(lacks);
}

/** A sheet on its side has its headings down the first column, or a row of nothing but numbers. */
function turnUpright(rows: Row[], clues: Clues): Row[] {
  const [top] = rows;
  if (!top?.cells.every(hasLetter) || rows.length > MAX_SAMPLES) return rows;
  const side = [...new Set(rows.map(({ cells }) => cells[0] ?? ''))];
  const hasNumberRow = rows.some(({ cells }) => cells.every(clues.number));
  const isTurned = hasNumberRow || isKnownHeader(side, false, clues);
  if (!isTurned || isKnownHeader(top.cells, true, clues)) return rows;
  const lines = rows.map(({ line }) => line);
  const column = (at: number) => rows.map(({ cells }) => cells[at] ?? '');
  return top.cells.map((_, at) => ({ ...top, lines, cells: column(at) }));
}

const isSubheader = ({ cells }: Row, { heading, name }: Clues) =>
  cells.some((cell) => heading(cell).isBare) &&
  !cells.some((cell) => DETAIL.test(cell) || name(cell).isLikely);

/** A merged heading also stands over the empty cells after it. */
const under = (top: Row) => (cell: string, at: number) =>
  `${top.cells.slice(0, at + 1).findLast(Boolean) ?? ''} ${cell}`.trim();

/** Each header begins a table of its own. */
function splitTables(rows: Row[], clues: Clues): Table[] {
  const top: Table = { rows: [] };
  const tables = [top];
  for (const row of rows) {
    const isOnTop = tables.length === 1;
    const isTitle = isOnTop && !top.rows[0] && !row.cells.filter(Boolean)[1];
    const { header, rows: body } = tables.at(-1) ?? top;
    if (header?.cells.includes('') && !body[0] && isSubheader(row, clues))
      header.cells = row.cells.map(under(header));
    else if (isKnownHeader(row.cells, isOnTop, clues))
      tables.push({ header: row, rows: [] });
    else if (!isTitle) body.push(row);
  }
  if (top.rows[0] && lacksWhatRowsHave(top.rows[0], top.rows.slice(1), clues))
    top.header = top.rows.shift();
  return tables;
}

function readRow(row: Row, subject: Subject, columns: Column[], clues: Clues) {
  const textOf = (column?: Column) => (column && row.cells[column.at]) ?? '';
  const phoneIn = (column?: Column) => readNumberCell(textOf(column), clues);
  const filled = subject.numbers.filter(phoneIn);
  const number = best(filled, (one) => rankNumber(one.text));
  const cells = columns.slice(0, row.cells.length).map((one): Cell => {
    const other = one === number ? 'number' : 'leftOut';
    const role = subject.names.includes(one) ? 'name' : other;
    const column = `${one.at} of ${columns.length}`;
    return { column, heading: one.text, text: textOf(one), role };
  });
  const texts = subject.names.map(textOf).filter(hasLetter);
  const parts = texts.map((text) => readPerson(text, row.line, clues));
  const phone = phoneIn(number) ?? parts[0]?.phone ?? null;
  const text = joinName(texts.map((all, at) => parts[at]?.name.text || all));
  // The sum of a column of numbers can look like one.
  const own = TOTAL.test(text) ? NO_NAME : clues.name(text);
  // Where a parent's cell is empty, the player is a guess.
  const standIn =
    !text && phone && row.cells.map(clues.name).find(({ isSure }) => isSure);
  const name = standIn || own;
  const isDoubtful = subject.isDoubtful || !!standIn;
  return { ...row, shape: 'row' as const, name, phone, cells, isDoubtful };
}

/** Reads every row by the roles of the columns. */
export function readRows(header: string[], rows: Row[], clues: Clues): Entry[] {
  const widest = best(rows, ({ cells }) => cells.length)?.cells ?? [];
  const columns = widest.flatMap((_, at): Column[] => {
    const filled = rows.flatMap(({ cells }) => cells[at] || []);
    const samples = filled.slice(0, MAX_SAMPLES).map(clues.name);
    const heading = clues.heading(header[at] ?? '');
    return samples.length > 0 ? [{ ...heading, at, samples }] : [];
  });
  const subjects = findSubjects(columns, clues);
  const name = subjects[0]?.names[0];
  if (!name) return [];

  // A grid of names, or a cell with a whole team, is left to be read as runs of names.
  const isHeaded = name.kind || subjects[0]?.numbers[0]?.kind;
  const sample = rows.slice(0, MAX_SAMPLES).map(({ line, cells }) => ({
    ...line,
    text: isHeaded ? (cells[name.at] ?? '') : cells.join('\t'),
  }));
  if (most(splitItems(sample, clues), ({ isInRun }) => isInRun)) return [];
  return rows.flatMap((row) =>
    subjects.map((one) => readRow(row, one, columns, clues)),
  );
}

/** With no header, only a program's output is a table. What people type is read line by line, and so is a form. */
function readTable({ header, rows }: Table, delimiter: string, clues: Clues) {
  const printed = delimiter === '\t' ? TABBED_ROW : PRINTED_ROW;
  if (!header && !most(rows, ({ line }) => printed.test(line.text))) return [];
  const isFormField = ({ cells: [label = '', value = ''] }: Row) =>
    clues.heading(label).kind === 'phone' && clues.number(value);
  if (rows.some(isFormField)) return [];
  const read = readRows(header?.cells ?? [], rows, clues);
  // A header is a record of nobody.
  if (header && read[0]) read.unshift(readPerson('', header.line, clues));
  return read;
}

/** The records of whatever sheets, CSV or Markdown tables the lines hold. */
export function readTables(lines: Line[], clues: Clues): Entry[] {
  for (const delimiter of DELIMITERS) {
    const all = lines.flatMap((line) => {
      const row = line.mark + line.text.replace(/^\||\|$/g, '');
      const cells = splitCells(row, delimiter);
      return cells.length > 1 ? { line, lines: [line], cells } : [];
    });
    const entries = splitTables(turnUpright(all, clues), clues)
      .filter(({ header, rows }) => header || rows[1] || !lines[1])
      .flatMap((table) => readTable(table, delimiter, clues));
    if (entries.length > 0) return entries;
  }
  return [];
}
