import { entryOf, type Entry } from '../entry';
import { readLine } from '../lines/readLine';
import { holdsFullName } from '../names';
import type { ListSettings } from '../pastedList';

import { cellAt, describeColumns, numberAt, type Column } from './columns';
import { findSubjects, type Subject } from './findSubjects';
import type { Row, Table } from './table';
import { nameAt } from './nameColumns';

/** People who type their own row do not all keep to one order. */
function asTyped(
  row: Row,
  { name, phones }: Subject,
  columns: Column[],
  settings: ListSettings,
): Subject {
  const elsewhere =
    !holdsFullName(nameAt(row, name), settings) &&
    columns.find((column) => holdsFullName(cellAt(row, column), settings));
  return {
    name: elsewhere ? [elsewhere] : name,
    phones: [...phones, ...columns.filter(({ role }) => role !== 'phone')],
  };
}

function readRow(
  row: Row,
  subjects: Subject[],
  columns: Column[],
  settings: ListSettings,
): Entry[] {
  const unused = new Set(columns);
  const entries = subjects.flatMap(({ name, phones }) => {
    const place = name[0].role === null ? 'column' : 'heading';
    const body =
      name.length > 1 ? nameAt(row, name) : (row.cells[name[0].index] ?? '');
    name.forEach((column) => unused.delete(column));
    const named = readLine({ ...row.line, body }, settings).map((entry) =>
      entryOf(row.line, { ...entry, lines: [row.line], place }),
    );
    const [only] = named;
    // One number beside several names is nobody's.
    if (!only || named.length > 1 || only.phone) return named;

    for (const column of phones) {
      const number = numberAt(row, column, settings);
      if (!number) continue;
      if (number.text === cellAt(row, column)) unused.delete(column);
      return { ...only, phone: number.phone, writtenPhone: number.text };
    }
    return only;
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
    const isTyped =
      subjects.length === 1 &&
      table.delimiter !== '\t' &&
      (table.headings.length === 0 || row.line.sender !== null);
    const own = isTyped ? [asTyped(row, only, columns, settings)] : subjects;
    return readRow(row, own, columns, settings);
  });
}
