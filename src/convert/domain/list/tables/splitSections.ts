import { isFullName } from '@/extraction/domain/nameLikeness';
import { cleanText } from '@/lib/domain/cleanText';
import { namesPerson, readHeading, type Heading } from '../headings';
import type { ListSettings } from '../pastedList';
import type { Line } from '../splitLines';
import { DELIMITERS, splitCells } from './splitCells';
import { MAX_COLUMNS } from './table';

export interface Header {
  delimiter: string;
  headings: Heading[];
}

export interface Section {
  header: Header | null;
  lines: Line[];
}

const MAX_TITLE_LINES = 8;
// A phone number, a time or an address. A bare date may head a register's column.
const VALUE =
  /^(?!20\d\d[./-] ?\d\d?[./-] ?\d\d?\.?$|\d\d?\/\d\d?\/\d+$)[(+]?\d[\d ().:/-]{6}|^[^ @]+@[^ @]+$/;
const BARE_NAME_HEADING =
  /^(?:\S+ ?)?(?:이 ?름|성 ?[명함]|[姓氏]名|名前|names?)[ *:]*$/i;

const hasNumber = ({ body }: Line) => /\d{3}\D{0,2}\d{3,4}\D?\d{4}/.test(body);

/** A row of data may hold "Parent" or "연락처 없음", so most headers count only at the top. */
function isHeader(
  headings: Heading[],
  isAtTop: boolean,
  cellsBelow: () => string[],
): boolean {
  const names = headings.filter(namesPerson);
  if (names.some(({ text }) => BARE_NAME_HEADING.test(text))) return true;
  const known = headings.filter(({ role }) => role).length;
  if (!isAtTop || known === 0) return false;

  const below = cellsBelow();
  const evidence = known + names.length;
  return (
    evidence > 2 ||
    (evidence === 2 &&
      !headings.some(({ role, text }) => !role && isFullName(text))) ||
    headings.some(
      ({ role }, index) =>
        role === 'name' && isFullName(cleanText(below[index] ?? '')),
    )
  );
}

/** Parts the lines at each header. The title above the first is dropped. */
export function splitSections(
  lines: Line[],
  settings: ListSettings,
): Section[] {
  let section: Section = { header: null, lines: [] };
  const sections = [section];
  const widest = new Map<string, number>();
  const firstNumber = lines.findIndex(hasNumber);

  const headerAt = (line: Line, index: number) => {
    const next = lines[index + 1];
    for (const delimiter of line.body.includes('\t') ? ['\t'] : DELIMITERS) {
      const cells = splitCells(line, delimiter, settings).slice(0, MAX_COLUMNS);
      const filled = cells.filter(Boolean).length;
      if (!next || filled < 2) continue;
      const isWidest = filled > (widest.get(delimiter) ?? 0);
      if (isWidest) widest.set(delimiter, filled);
      if (cells.some((cell) => VALUE.test(cell))) return;

      const isAtTop =
        isWidest &&
        (delimiter === '\t' || firstNumber < 0 || firstNumber >= index);
      const headings = cells.map((cell) => readHeading(cleanText(cell)));
      if (
        isHeader(headings, isAtTop, () => splitCells(next, delimiter, settings))
      )
        return { delimiter, headings, isAtTop };
    }
  };

  lines.forEach((line, index) => {
    const header = headerAt(line, index);
    if (!header) {
      section.lines.push(line);
      return;
    }
    if (header.isAtTop && !section.header && index <= MAX_TITLE_LINES)
      section.lines = [];
    section = { header, lines: [] };
    sections.push(section);
  });
  return sections;
}
