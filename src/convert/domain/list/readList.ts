import { cleanText } from '@/lib/domain/cleanText';
import { dropAsides } from './dropAsides';
import { dropStrays } from './dropStrays';
import { pairNumbers } from './pairNumbers';
import type { ListSettings, PastedList } from './pastedList';
import { readEntries } from './readEntries';
import { splitLines, type Line } from './splitLines';
import { summarise } from './summarise';
import { trimListMarks } from './trimListMarks';

export type { ListedPerson, ListSettings, PastedList } from './pastedList';

export const MAX_LIST_PEOPLE = 200;
export const MAX_LIST_LENGTH = 100_000;
// No way of listing the most people takes so many lines, so the rest need not be read.
const MAX_LINES = MAX_LIST_PEOPLE * 10;
const FIRST_LINES = MAX_LIST_PEOPLE + 50;

const ONE_NAME = /^ *[A-Za-zÀ-ɏㄱ-ㅣ가-힣][A-Za-zÀ-ɏㄱ-ㅣ가-힣ㆍᆢ .'’-]*$|^$/;

const listOf = (
  text: string,
  problem: PastedList['problem'] = null,
): PastedList => ({
  people: text ? [{ text, phone: null }] : [],
  leftOut: { lines: [], columns: [] },
  clutter: [],
  problem,
});

/** One line may be half typed, so it is never left out, and bare digits stay in it. */
function readOneLine(line: Line, settings: ListSettings): PastedList {
  const entries = readEntries([line], settings);
  const list = summarise([line], pairNumbers(entries, settings));
  const lostOnlyDigits =
    entries.every(
      ({ phone, marks, place }) =>
        !phone && marks.length === 0 && place === 'line',
    ) && /^\P{L}+$/u.test(list.clutter.join(''));
  return list.people.length === 0 || lostOnlyDigits ? listOf(line.text) : list;
}

function readLines(lines: Line[], settings: ListSettings): PastedList {
  const entries = [trimListMarks, dropAsides, pairNumbers, dropStrays].reduce(
    (read, step) => step(read, settings),
    readEntries(lines, settings),
  );
  return summarise(lines, entries);
}

const isTooMany = ({ people }: PastedList) => people.length > MAX_LIST_PEOPLE;

/** Reads whatever was typed or pasted as people, each with a name and perhaps a number. */
export function readList(rawText: string, settings: ListSettings): PastedList {
  if (rawText.length > MAX_LIST_LENGTH) return listOf('', 'listTooLong');
  if (ONE_NAME.test(rawText)) return listOf(cleanText(rawText));

  const lines = splitLines(rawText, MAX_LINES);
  // A list that is far too long is refused on its first lines.
  if (
    lines.length === MAX_LINES ||
    (lines.length > FIRST_LINES &&
      isTooMany(readLines(lines.slice(0, FIRST_LINES), settings)))
  )
    return listOf('', 'tooManyPeople');

  const [first, second] = lines;
  const list =
    first && !second
      ? readOneLine(first, settings)
      : readLines(lines, settings);
  return isTooMany(list) ? listOf('', 'tooManyPeople') : list;
}
