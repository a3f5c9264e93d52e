import Papa from 'papaparse';
import { cleanText } from '@/lib/domain/cleanText';
import { hasLetter, NO_NAME, type Clues } from './clues';
import { findSubjects, joinName, type Column, type Subject } from './columns';
import { namesPerson, rankNumber, type Heading } from './headings';
import { readNumberCell } from './parts';
import { readPerson } from './places';
import { best, mean, most, type Cell, type Entry, type Line } from './records';
import { splitItems } from './runs';

interface Row extends Pick<Entry, 'line' | 'lines'> {
  cells: string[];
}

interface Table {
  header?: Row;
  rows: Row[];
}

const DELIMITERS = ['\t', '|', ';', ',', '  '];
const DETAIL = /\d{4}|@/;
const TOTAL = /^(?:(?:grand |sub)?total|sum|[합소총] ?계)$/i;
const MAX_SAMPLES = 20;
const MAX_TITLE_ROWS = 5;
const MAX_COLUMNS = 250;

function splitCells(text: string, delimiter: string): string[] {
  if (delimiter === '  ') return text.trim().split(/ {2,}/);
  const parsed =
    text.includes('"') && Papa.parse<string[]>(text, { delimiter });
  // A stray quote is only text.
  const cells = parsed && parsed.errors.length === 0 && parsed.data[0];
  return (cells || text.split(delimiter)).map(cleanText);
}

function isKnownHeader(cells: string[], isOnTop: boolean, clues: Clues) {
  const headings = cells.filter(hasLetter).map(clues.heading);
  const known = headings.filter(({ kind }) => kind);
  const isTelling = (one: Heading) =>
    namesPerson(one) || (one.kind === 'phone' && !DETAIL.test(one.text));
  const fewest = known.some(({ isBare }) => isBare) ? 2 : 3;
  if (!known.some(isTelling) || cells.filter(Boolean).length < fewest)
    return false;
  // "Parent" alone may be what the person beside it is.
  const isVague = known.every(({ kind }) => kind === 'member');
  const names = headings
    .flatMap(({ kind, text }) => (kind ? [] : clues.name(text)))
    .filter((name) => (isVague ? name.isLikely : name.isSure));
  const others = isOnTop ? names.length : headings.length / 2;
  return known.length > others && !cells.some(clues.number);
}

/** In any language, a header has words where the rows have digits or full names, and no name like theirs. */
function lacksWhatRowsHave({ cells }: Row, rows: Row[], clues: Clues): boolean {
  const below = (at: number) =>
    rows.slice(0, MAX_SAMPLES).map((row) => clues.name(row.cells[at] ?? ''));
  const isLikeRows = (top: string, at: number) => {
    const { isLikely, weight } = clues.name(top);
    const gap = Math.abs(mean(below(at), (one) => one.weight) - weight);
    return DETAIL.test(top) || (isLikely && gap < 0.25);
  };
  const lacks = (top: string, at: number) =>
    hasLetter(top) &&
    most(below(at), (one) => one.isFull || DETAIL.test(one.text));
  return rows.length > 1 && !cells.some(isLikeRows) && cells.some(lacks);
}

/** A sheet on its side has its headings down the first column, or a row of nothing but numbers. */
function turnUpright(rows: Row[], clues: Clues): Row[] {
  const [top] = rows;
  if (!top?.cells.every(hasLetter) || rows.length > MAX_SAMPLES) return rows;
  const side = rows.map(({ cells }) => cells[0] ?? '');
  const [numbers, more] = rows.filter(({ cells }) => cells.some(clues.number));
  const isOnItsSide =
    !more &&
    !isKnownHeader(top.cells, true, clues) &&
    (isKnownHeader([...new Set(side)], false, clues) ||
      numbers?.cells.every(clues.number));
  if (!isOnItsSide) return rows;
  const lines = rows.map(({ line }) => line);
  const column = (at: number) => rows.map(({ cells }) => cells[at] ?? '');
  return top.cells.map((_, at) => ({ ...top, lines, cells: column(at) }));
}

/** Each header begins a table of its own. */
function splitTables(rows: Row[], clues: Clues): Table[] {
  const top: Table = { rows: [] };
  const tables = [top];
  for (const row of rows) {
    const isOnTop = !tables[1] && top.rows.length <= MAX_TITLE_ROWS;
    const isTitle = !tables[1] && !top.rows[0] && !row.cells.filter(Boolean)[1];
    if (isKnownHeader(row.cells, isOnTop, clues))
      tables.push({ header: row, rows: [] });
    else if (!isTitle) tables.at(-1)?.rows.push(row);
  }
  if (top.rows[0] && lacksWhatRowsHave(top.rows[0], top.rows.slice(1), clues))
    top.header = top.rows.shift();
  return tables;
}

/** With no header, only a program's output is a table. What people type is read line by line. */
function isTable({ header, rows }: Table, delimiter: string): boolean {
  const width = (header ?? rows[0])?.cells.length;
  const isEven = most(rows, ({ cells }) => cells.length === width);
  if (header) return isEven || delimiter === '\t' || delimiter === ',';
  if (delimiter === '\t')
    return most(rows, ({ line }) => /\S\t+\S/.test(line.text));
  return isEven && most(rows, ({ line }) => /^\||[,;][^ ]/.test(line.text));
}

function readRow(row: Row, subject: Subject, columns: Column[], clues: Clues) {
  const textOf = (column?: Column) => (column && row.cells[column.at]) ?? '';
  const phoneIn = (column?: Column) => readNumberCell(textOf(column), clues);
  const number = best(subject.numbers, (one) =>
    phoneIn(one) ? rankNumber(one.text) : -Infinity,
  );
  const cells = columns.slice(0, row.cells.length).map((one): Cell => {
    const other = one === number ? 'number' : 'leftOut';
    const role = subject.names.includes(one) ? 'name' : other;
    const column = `${one.at} ${one.text}`;
    return { column, heading: one.text, text: textOf(one), role };
  });
  const texts = subject.names.map(textOf).filter(hasLetter);
  const parts = texts.map((text) => readPerson(text, row.line, clues));
  const phone = phoneIn(number) ?? parts[0]?.phone ?? null;
  const text = joinName(texts.map((all, at) => parts[at]?.name.text || all));
  // The sum of a column of numbers can look like one.
  const name = TOTAL.test(text) ? NO_NAME : clues.name(text);
  return { ...row, shape: 'row' as const, name, phone, cells };
}

/** Reads every row by the roles of the columns. */
export function readRows(header: string[], rows: Row[], clues: Clues): Entry[] {
  const widest = best(rows, ({ cells }) => cells.length)?.cells ?? [];
  const columns = widest.slice(0, MAX_COLUMNS).flatMap((_, at): Column[] => {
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

/** The records of whatever sheets, CSV or Markdown tables the lines hold. A header is a record of nobody. */
export function readTables(lines: Line[], clues: Clues): Entry[] {
  for (const delimiter of DELIMITERS) {
    const all = lines.flatMap((line) => {
      const text = line.mark + line.text;
      const cells = text.includes(delimiter) ? splitCells(text, delimiter) : [];
      return cells.length > 1 ? { line, lines: [line], cells } : [];
    });
    const entries = splitTables(turnUpright(all, clues), clues)
      .filter(({ header, rows }) => header || rows[1] || !lines[1])
      .filter((table) => isTable(table, delimiter))
      .flatMap(({ header, rows }) => {
        const read = readRows(header?.cells ?? [], rows, clues);
        if (!header || read.length === 0) return read;
        return [readPerson('', header.line, clues), ...read];
      });
    if (entries.length > 0) return entries;
  }
  return [];
}
