import { isPlainName } from '@/extraction/domain/isPlainName';
import { isFullName } from '@/extraction/domain/nameLikeness';
import { hasLetter, holdsFullName, nameScore, withoutLabel } from '../names';
import type { ListSettings } from '../pastedList';
import { best, mean, mostly, variety } from '../ranking';
import { cellAt, SAMPLE_ROWS, type Column } from './columns';
import type { Row, Table } from './table';

/** The one column that holds a name, or those of its parts from given to family. */
export type NameColumns = [Column, ...Column[]];

const MIN_VARIETY = 0.7;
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

/** With no header to say so, what reads most like names, and all that is full names. */
export function guessNames(
  columns: Column[],
  { rows }: Table,
  settings: ListSettings,
) {
  const namesIn = (parts: NameColumns) =>
    rows.slice(0, SAMPLE_ROWS).map((row) => nameAt(row, parts));
  const open = columns.filter(
    ({ role, sample }) => role === null && sample.some(hasLetter),
  );
  const halves = open
    .flatMap((column) => halvesFrom(column, columns))
    .filter((parts) =>
      mostly(namesIn(parts), (name) =>
        EASTERN.test(name) ? isFullName(name) : isPlainName(name),
      ),
    );
  const likeliest = best(
    [...open.map((column): NameColumns => [column]), ...halves].sort(
      (a, b) => a[0].index - b[0].index || b.length - a.length,
    ),
    (parts) => {
      const names = namesIn(parts);
      return mean(names, (name) => nameScore(name, settings)) + variety(names);
    },
  );
  return {
    likeliest,
    isConvincing:
      !!likeliest &&
      mostly(namesIn(likeliest), (name) => holdsFullName(name, settings)),
    full: open
      .filter(
        ({ sample }) =>
          variety(sample) > MIN_VARIETY &&
          mostly(sample, (cell) => isFullName(withoutLabel(cell, settings))),
      )
      .map((column): NameColumns => [column]),
  };
}
