import { asExtras, type Entry } from '../entry';
import { readLine } from '../lines/readLine';
import { readAsOne } from '../lines/readPerson';
import { hasHangul, holdsFullName } from '../names';
import type { ListSettings } from '../pastedList';
import { mostly } from '../tally';
import type { Line } from '../splitLines';
import { cellAt, describeColumns, numberAt, type Column } from './columns';
import { findSubjects } from './findSubjects';
import type { Subject } from './phoneColumns';
import type { Row, Table } from './table';
import { nameAt } from './nameColumns';

/** A row from a chat, or with slashes or spaced commas, comes from no sheet. */
const isTyped = ({ line }: Row, { delimiter, headings }: Table) =>
  delimiter !== '\t' &&
  (line.sender !== null ||
    (headings.length === 0 &&
      (delimiter === '/' || line.body.includes(`${delimiter} `))));

/** People who type their own row do not all keep to one order. */
function asTyped(
  row: Row,
  { name, phones }: Subject,
  columns: Column[],
  settings: ListSettings,
): Subject {
  const isName = (cell: string) => holdsFullName(cell, settings);
  const usual = nameAt(row, name);
  const elsewhere =
    !isName(usual) &&
    !/[a-z] [A-Z]/.test(usual) &&
    columns.find(
      (column) => isName(cellAt(row, column)) && !mostly(column.sample, isName),
    );
  return {
    name: elsewhere ? [elsewhere] : name,
    phones: [...phones, ...columns.filter(({ role }) => role !== 'phone')],
  };
}

/** A cell is one person, as "Van Dyke, Mary Ann" is, unless it clearly lists several. */
function readNameCell(line: Line, hasNumber: boolean, settings: ListSettings) {
  const listed = hasNumber ? [] : readLine(line, settings);
  return listed.length > (hasHangul(line.body) ? 1 : 2)
    ? listed
    : [readAsOne(line, settings)];
}

function readRow(
  row: Row,
  subjects: Subject[],
  columns: Column[],
  settings: ListSettings,
): Entry[] {
  const unused = new Set(columns);
  const takeNumber = (phones: Column[]) => {
    for (const column of phones) {
      const number = numberAt(row, column, settings);
      if (!number) continue;
      if (number.text === cellAt(row, column)) unused.delete(column);
      return { phone: number.phone, writtenPhone: number.text };
    }
  };

  const entries = subjects.flatMap(({ name, phones }) => {
    name.forEach((column) => unused.delete(column));
    const number = takeNumber(phones);
    const body =
      name.length > 1 ? nameAt(row, name) : (row.cells[name[0].index] ?? '');
    return readNameCell({ ...row.line, body }, !!number, settings).map(
      (entry): Entry => ({
        ...entry,
        ...number,
        lines: [row.line],
        place: name[0].role === null ? 'column' : 'heading',
        extras: number ? asExtras({ ...entry, text: '' }) : entry.extras,
      }),
    );
  });

  const extras = [...unused]
    .map((column) => ({
      column: column.text || column.index,
      text: cellAt(row, column),
    }))
    .filter(({ text }) => text);
  entries[0]?.extras.push(...extras);
  return entries;
}

/** What the rows say. Nothing, if no column holds names. */
export function readTable(table: Table, settings: ListSettings): Entry[] {
  const columns = describeColumns(table, settings);
  const subjects = findSubjects(columns, table, settings);
  const [only] = subjects;
  if (!only) return [];

  return table.rows.flatMap((row) => {
    const own =
      subjects.length === 1 && isTyped(row, table)
        ? [asTyped(row, only, columns, settings)]
        : subjects;
    return readRow(row, own, columns, settings);
  });
}
