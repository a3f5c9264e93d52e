import { cleanText } from '@/lib/domain/cleanText';
import {
  incompleteNumber,
  readPhoneNumber,
  type PhoneNumber,
} from '@/lib/domain/phoneNumber';
import { readHeading, type Heading } from '../headings';
import { splitAtDetails, type Stretch } from '../lines/splitAtDetails';
import { hasLetter } from '../names';
import type { ListSettings } from '../pastedList';
import { mean } from '../tally';
import { MAX_COLUMNS, type Row, type Table } from './table';

export interface Column extends Heading {
  index: number;
  /** Its first filled cells, cleaned. */
  sample: string[];
}

export const SAMPLE_ROWS = 12;
const SEX = /^(?:[남여][자성]?|[mf]|(?:fe)?male)$/i;
// Also what a sheet makes of a long number: 1.02346E+09.
const DAMAGED_NUMBER = /^(?:\d\.\d+E\+\d+|[\d ().+-]{6,24}\d)$/i;

export const cellAt = ({ cells }: Row, { index }: { index: number }) =>
  cleanText(cells[index] ?? '');

/** The first phone number in a cell. Under a phone heading, any digits are meant as one. */
export function numberAt(
  row: Row,
  column: Omit<Column, 'sample'>,
  { region }: ListSettings,
): Stretch | undefined {
  const text = cellAt(row, column);
  const isHeaded = column.role === 'phone' && column.text !== '';
  const asNumber = (phone: PhoneNumber) => ({ text, phone, isDetail: true });
  const whole = isHeaded && readPhoneNumber(text, region);
  if (whole) return asNumber(whole);
  return (
    splitAtDetails(text, region, row.line.isKorean).find(
      ({ phone }) => phone,
    ) ??
    (isHeaded && DAMAGED_NUMBER.test(text)
      ? asNumber(incompleteNumber(text))
      : undefined)
  );
}

/** Each column with its role: what the heading says, corrected by what the cells hold. */
export function describeColumns(
  { headings, rows }: Table,
  settings: ListSettings,
): Column[] {
  const width = Math.min(
    MAX_COLUMNS,
    Math.max(headings.length, ...rows.map(({ cells }) => cells.length)),
  );
  return Array.from({ length: width }, (_, index): Column => {
    const filled = rows.filter(({ cells }) => cells[index]);
    const column = {
      ...(headings[index] ?? readHeading('')),
      index,
      sample: filled.slice(0, SAMPLE_ROWS).map((row) => cellAt(row, { index })),
    };
    if (column.role === 'code' || column.role === 'other') return column;

    const numeric = filled
      .filter((row) => /\p{Nd}/u.test(row.cells[index] ?? ''))
      .slice(0, SAMPLE_ROWS);
    const isNumber = (row: Row) => {
      const number = numberAt(row, column, settings);
      return (
        !!number &&
        !hasLetter(
          cellAt(row, column)
            .replace(number.text, '')
            .replace(/\([^()]*\)/g, ''),
        )
      );
    };
    if (column.role === 'phone' || mean(numeric, isNumber) >= 0.5)
      return { ...column, role: 'phone' };
    // 성 heads both the family name and the sex.
    const isSex =
      column.sample.every((cell) => SEX.test(cell)) &&
      (column.role === null || column.sample.length > 1) &&
      column.role !== 'middle';
    return isSex ? { ...column, role: 'other' } : column;
  });
}
