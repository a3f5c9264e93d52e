import { isPlainName } from '@/extraction/domain/isPlainName';
import { isFullName } from '@/extraction/domain/nameLikeness';
import { readPerson } from '../lines/readPerson';
import { hasHangul, hasLetter, nameScore, withoutLabel } from '../names';
import type { ListSettings } from '../pastedList';
import { best, isVaried, mean, mostly, variety } from '../tally';
import { cellAt, SAMPLE_ROWS, type Column } from './columns';
import type { Row, Table } from './table';

/** The one column that holds a name, or those of its parts from given to family. */
export type NameColumns = [Column, ...Column[]];

const EASTERN = /^[\u3040-\u30ff\u3400-\u9fff가-힣々]+$/;

/** A name from its cells, in its own order: 김민지, Nora Pike. */
export function nameAt(row: Row, columns: NameColumns): string {
  const parts = columns.map((column) => cellAt(row, column)).filter(Boolean);
  const [first = '', ...others] = parts;
  const last = others.at(-1);
  if (!last) return first;
  const isHeaded = columns[0].role !== null;
  if (!EASTERN.test(parts.join(''))) {
    const written = `${first}, ${last}`;
    if (!isHeaded && row.line.body.includes(written)) return written;
    return first.endsWith(` ${last}`) ? first : parts.join(' ');
  }
  if (first.length > 2 && first.startsWith(last)) return first;
  return isHeaded || last.length < first.length
    ? [last, ...others.slice(0, -1), first].join('')
    : parts.join('');
}

/** The names that the header announces. */
export function headedNames(columns: Column[]): NameColumns[] {
  const alike = (role: Column['role'], { owner }: Column) =>
    columns.filter((other) => other.role === role && other.owner === owner);
  return columns.flatMap((column): NameColumns[] => {
    if (column.role !== 'name' && column.role !== 'given') return [];
    // Beside 성, and with no other given name, 이름 is the given name.
    if (column.role === 'name' && alike('given', column).length > 0)
      return [[column]];
    const turn = alike(column.role, column).indexOf(column);
    const part = (role: Column['role']) =>
      alike(role, column).slice(turn, turn + 1);
    return [[column, ...part('middle'), ...part('family')]];
  });
}

/** Two neighbouring columns that may be the halves of a name, with any initial between. */
function halvesFrom(column: Column, columns: Column[]): NameColumns[] {
  const [next, afterNext] = columns.slice(column.index + 1);
  const isInitial = next?.sample.every((cell) => /^[A-Z]\.?$/.test(cell));
  const last = isInitial ? afterNext : next;
  if (!next || !last || last.role !== null || last.text || column.text)
    return [];
  const isHalf = ({ sample }: Column) =>
    mean(sample, (cell) => hasLetter(cell) && !/[ @]|[가-힣]{3}/.test(cell)) >=
    0.5;
  if (!isHalf(column) || !isHalf(last)) return [];
  return [isInitial ? [column, next, last] : [column, last]];
}

/** The first few names in these columns. */
export const sampleNames = (
  columns: NameColumns,
  { rows }: Table,
  settings: ListSettings,
) =>
  rows
    .filter(({ cells }) => cells[columns[0].index])
    .slice(0, SAMPLE_ROWS)
    .map((row) => readPerson(nameAt(row, columns), row.line, settings).text);

const unheadedWords = (columns: Column[]) =>
  columns.filter(({ role, sample }) => role === null && sample.some(hasLetter));

/** With no header to say so, the column or pair of columns that reads most like names. */
export function likeliestNames(
  columns: Column[],
  table: Table,
  settings: ListSettings,
) {
  const isName = (name: string) =>
    EASTERN.test(name) ? isFullName(name) : isPlainName(name);
  const candidates = unheadedWords(columns).flatMap((column): NameColumns[] => [
    ...halvesFrom(column, columns).filter((halves) =>
      mostly(sampleNames(halves, table, settings), isName),
    ),
    [column],
  ]);
  return best(candidates, (parts) => {
    const names = sampleNames(parts, table, settings);
    const filled = mean(table.rows, ({ cells }) => !!cells[parts[0].index]);
    return (
      mean(names, (name) => nameScore(name, settings)) + variety(names) + filled
    );
  });
}

/** The columns of full names, and whether nothing but a first column of labels stands beside them. */
export function fullNameColumns(
  columns: Column[],
  table: Table,
  settings: ListSettings,
) {
  const words = unheadedWords(columns);
  const full = words.filter((column) => {
    const names = sampleNames([column], table, settings);
    return (
      isVaried(names) &&
      mostly(names, (name) => isFullName(withoutLabel(name, settings)))
    );
  });
  // A town can pass for an English name, so there even a first column speaks against it.
  const mayHaveLabels = full.every(({ sample }) => mostly(sample, hasHangul));
  const others = mayHaveLabels
    ? words.slice(1)
    : columns.filter(({ sample }) => sample.length > 0);
  return {
    full: full.map((column): NameColumns => [column]),
    isAllNames: others.every((column) => full.includes(column)),
  };
}
