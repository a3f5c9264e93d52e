import { cleanText } from '@/lib/domain/cleanText';
import type { Entry } from '../entry';
import { hasHangul, holdsFullName, NAME_SUFFIX } from '../names';
import type { ListSettings } from '../pastedList';
import type { Line } from '../splitLines';
import { peel, QUOTES } from './peel';
import { isInLabel, readAsOne, readPerson, stretchesOf } from './readPerson';

// Between names that hold a comma: "Pike, Nora; Marsh, Owen".
const STRONG_BREAK = /[;\t\v]|, ?(?=")/;
// Also a comma, though not in "Marsh, Jr." or in brackets, and the next list number.
const ANY_BREAK = new RegExp(
  String.raw`[,，](?! ?${NAME_SUFFIX}|[^()]{0,40}\))|[;、\t\v]|[ \f](?=\d{1,3}[.)] ?\p{L}|[①-⑳•])`,
  'u',
);
const LAST_OF_SEVERAL = /(,[^,]*?) (?:and|&) (?=[^,]*$)/;
export const GROUP_NAME = /^[^:：,]{1,30}[:：](?![\d/])(?=.*,)/;
// A longer run may hold a few names too unusual to be known as full. Korean ones never hold a comma.
const NAMES_PER_UNUSUAL = { korean: 3, other: 4 };
// More pieces than any list within the limit has. The rest are left out unread.
const MAX_PIECES = 1000;
const DIGITS_OF_TWO_NUMBERS = 16;

/** Cuts after each number, for lines that lost their breaks. */
function splitAfterNumbers(line: Line, settings: ListSettings): string[] {
  if (line.body.replace(/\D/g, '').length < DIGITS_OF_TWO_NUMBERS) return [];
  const stretches = stretchesOf(cleanText(line.body), line, settings);
  if (stretches.filter(({ phone }) => phone).length < 2) return [];
  const [before, after] = stretches[0]?.phone ? ['\n', ''] : ['', '\n'];
  return stretches
    .map(({ text, phone }) => (phone ? before + text + after : text))
    .join('')
    .split(/\n[ ,;/|]*/);
}

function readPieces(pieces: string[], line: Line, settings: ListSettings) {
  if (pieces.length < 2) return null;
  const entries = pieces
    .slice(0, MAX_PIECES)
    .map(cleanText)
    .filter(Boolean)
    .map((piece) => readPerson(piece, line, settings));
  const rest = cleanText(pieces.slice(MAX_PIECES).join(' '));
  if (rest) entries.at(-1)?.extras.push({ column: 0, text: rest });
  const names = entries.map(({ text }) => text).filter(Boolean);
  const unusual = names.filter((name) => !holdsFullName(name, settings));
  const count = names.length || entries.filter(({ phone }) => phone).length;
  const namesPerUnusual =
    NAMES_PER_UNUSUAL[names.every(hasHangul) ? 'korean' : 'other'];
  return count > 1 && unusual.length * namesPerUnusual <= names.length
    ? entries
    : null;
}

/** One line is one person, unless every piece of it is a full name. */
export function readLine(line: Line, settings: ListSettings): Entry[] {
  if (isInLabel(',', line, settings)) return [readAsOne(line, settings)];
  const { text } = peel(line.body, settings, [QUOTES]);
  const group = GROUP_NAME.exec(text)?.[0] ?? '';
  const names = text.slice(group.length).replace(LAST_OF_SEVERAL, '$1, ');
  const listed =
    readPieces(names.split(ANY_BREAK), line, settings) ??
    readPieces(names.split(STRONG_BREAK), line, settings);
  if (listed && group) listed[0]?.extras.push({ column: 0, text: group });
  return (
    listed ??
    readPieces(splitAfterNumbers(line, settings), line, settings) ?? [
      readAsOne(line, settings),
    ]
  );
}
