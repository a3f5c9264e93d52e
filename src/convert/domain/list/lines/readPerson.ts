import { cleanText } from '@/lib/domain/cleanText';
import { entryOf, type Entry } from '../entry';
import { hasLetter, holdsFullName, withoutLabel } from '../names';
import type { ListSettings } from '../pastedList';
import { best } from '../tally';
import type { Line } from '../splitLines';
import { peel, QUOTES } from './peel';
import { rejoinBrackets } from './rejoinBrackets';
import { splitAtDetails } from './splitAtDetails';

const SEPARATOR = '\\s,;:/|_=~·•→，：／｜\\u2010-\\u2015-';
const LOOSE_ENDS = new RegExp(
  `^[.)\\]>${SEPARATOR}]+|[([<${SEPARATOR}]{1,8}$| ?[.…]{2,40} ?$|[${SEPARATOR}]{1,4}(?=\\))`,
  'g',
);

export const stretchesOf = (text: string, line: Line, settings: ListSettings) =>
  splitAtDetails(text, settings.region, line.isKorean);

/** The words of a line around its details. They stay apart unless a template joins them. */
function tidy(parts: string[], settings: ListSettings): string[] {
  const joined = cleanText(parts.join(' '));
  const name = withoutLabel(joined, settings);
  return name !== joined && name === name.replace(LOOSE_ENDS, '')
    ? [joined]
    : rejoinBrackets(parts, ' ')
        .map((part) => part.replace(LOOSE_ENDS, ''))
        .filter(Boolean);
}

/** Reads cleaned text as one person, whose label stays with their name. */
export function readPerson(
  piece: string,
  line: Line,
  settings: ListSettings,
): Entry {
  const unquoted = peel(piece, settings, [QUOTES]);
  const stretches = stretchesOf(unquoted.text, line, settings);
  const details = stretches.filter(({ isDetail }) => isDetail);
  const words = stretches
    .filter(({ isDetail }) => !isDetail)
    .map(({ text }) => peel(text.trim(), settings));
  const texts = words.map(({ text }) => text.trim());

  const parts = details.length > 0 ? tidy(texts, settings) : texts;
  const name =
    details.length > 0
      ? best(parts.filter(hasLetter), (part) =>
          Number(holdsFullName(part, settings)),
        )
      : parts[0];
  const number =
    details.find(({ phone }) => phone?.isComplete) ??
    details.find(({ phone }) => phone);
  return entryOf(line, {
    text: cleanText(name ?? ''),
    phone: number?.phone ?? null,
    writtenPhone: number?.text ?? '',
    marks: [unquoted, ...words].flatMap(({ marks }) => marks),
    extras: [
      ...details.filter((detail) => detail !== number).map(({ text }) => text),
      ...parts.filter((part) => part !== name),
    ].map((text, column) => ({ column, text })),
  });
}

const wholeLines = new WeakMap<Line, Entry>();

/** Kept, since several rules ask and reading a number is slow. */
export function readAsOne(line: Line, settings: ListSettings): Entry {
  const entry =
    wholeLines.get(line) ?? readPerson(cleanText(line.body), line, settings);
  wholeLines.set(line, entry);
  return entry;
}

/** Whether a saved template's label accounts for a mark that would otherwise split the line. */
export function isInLabel(mark: string, line: Line, settings: ListSettings) {
  if (!settings.templates.some((template) => template.includes(mark)))
    return false;
  const { text } = readAsOne(line, settings);
  return text.includes(mark) && !withoutLabel(text, settings).includes(mark);
}
