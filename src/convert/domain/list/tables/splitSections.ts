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
const ENDS_IN_NAME = /(?:이 ?름|성 ?[명함]|[姓氏]名|名前|names?)[ *:]*$/i;

/** A row of data may hold "Parent" or "연락처 없음", so most headers count only at the top. */
function isHeader(headings: Heading[], isAtTop: boolean): boolean {
  const names = headings.filter(namesPerson);
  if (names.some(({ text }) => ENDS_IN_NAME.test(text) && text.length < 20))
    return true;
  const known = headings.filter(({ role }) => role).length;
  return (
    isAtTop &&
    (known > 1 || names.length > 0) &&
    (known + names.length > 2 ||
      !headings.some(({ role, text }) => !role && isFullName(text)))
  );
}

/** Parts the lines at each header. A few lines above the first are its title, and are dropped. */
export function splitSections(
  lines: Line[],
  settings: ListSettings,
): Section[] {
  const top: Section = { header: null, lines: [] };
  const sections: Section[] = [];
  const widest = new Map<string, number>();

  const headerOf = (line: Line): Header | undefined => {
    for (const delimiter of DELIMITERS) {
      const cells = splitCells(line, delimiter, settings).slice(0, MAX_COLUMNS);
      const filled = cells.filter(Boolean).length;
      if (filled < 2) continue;
      const isAtTop = filled > (widest.get(delimiter) ?? 0);
      if (isAtTop) widest.set(delimiter, filled);
      if (cells.some((cell) => VALUE.test(cell))) return;
      const headings = cells.map((cell) => readHeading(cleanText(cell)));
      if (isHeader(headings, isAtTop)) return { delimiter, headings };
      if (delimiter === '\t') return;
    }
  };

  for (const line of lines) {
    const header = headerOf(line);
    if (header) sections.push({ header, lines: [] });
    else (sections.at(-1) ?? top).lines.push(line);
  }
  const [first] = sections.flatMap((section) => section.lines);
  const isTitle =
    first?.body.includes(sections[0]?.header?.delimiter ?? '') &&
    first.sender === null &&
    top.lines.length <= MAX_TITLE_LINES;
  return isTitle ? sections : [top, ...sections];
}
