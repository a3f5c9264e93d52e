import Papa from 'papaparse';
import { GROUP_NAME } from '../lines/readLine';
import { isInLabel } from '../lines/readPerson';
import { rejoinBrackets } from '../lines/rejoinBrackets';
import { NAME_SUFFIX } from '../names';
import type { ListSettings } from '../pastedList';
import type { Line } from '../splitLines';

export const DELIMITERS = ['\t', '|', ';', ',', '/', ' - ', ' – ', '\f'];

const SUFFIX_CELL = new RegExp(`^ ${NAME_SUFFIX}\\.?$`);

function parseQuoted(body: string, delimiter: string): string[] | undefined {
  const { data, errors } = Papa.parse<string[]>(
    body.split(`${delimiter} "`).join(`${delimiter}"`),
    { delimiter, newline: '\n' },
  );
  return errors.length === 0 ? data[0] : undefined;
}

export function splitCells(
  line: Line,
  delimiter: string,
  settings: ListSettings,
): string[] {
  const { body } = line;
  if (
    !body.includes(delimiter) ||
    (delimiter === ',' && GROUP_NAME.test(body)) ||
    isInLabel(delimiter, line, settings)
  )
    return [body];
  const quoted = body.includes('"') ? parseQuoted(body, delimiter) : undefined;
  const parts = quoted ?? body.split(delimiter);
  const cells: string[] = [];
  for (const cell of delimiter === '\t'
    ? parts
    : rejoinBrackets(parts, delimiter)) {
    if (delimiter === ',' && SUFFIX_CELL.test(cell))
      cells.push(`${cells.pop()},${cell}`);
    else cells.push(cell.trim());
  }
  return cells;
}
