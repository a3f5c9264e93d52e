import { cleanText } from '@/lib/domain/cleanText';
import { dropAsides, dropStrays } from './asides';
import type { Entry } from './entry';
import { hasLetter } from './names';
import { pairNumbers } from './pairNumbers';
import type { ListSettings, PastedList } from './pastedList';
import { readEntries } from './readEntries';
import { splitLines } from './splitLines';
import { summarise } from './summarise';

export type { ListedPerson, ListSettings, PastedList } from './pastedList';

export const MAX_LIST_PEOPLE = 200;
export const MAX_LIST_LENGTH = 100_000;
// No way of listing the most people takes so many lines, so the rest need not be read.
const MAX_LINES = MAX_LIST_PEOPLE * 10;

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

/** A single line may be half typed, so it is never left out, and bare digits stay in it. */
const isAsTyped = (
  { text, phone, marks, extras, place }: Entry,
  _: number,
  all: Entry[],
) =>
  !text ||
  (all.length === 1 &&
    place === 'line' &&
    !phone &&
    marks.length === 0 &&
    extras.length > 0 &&
    !extras.some((extra) => hasLetter(extra.text)));

/** Reads whatever was typed or pasted as people, each with a name and perhaps a number. */
export function readList(rawText: string, settings: ListSettings): PastedList {
  if (rawText.length > MAX_LIST_LENGTH) return listOf('', 'listTooLong');
  if (ONE_NAME.test(rawText)) return listOf(cleanText(rawText));

  const lines = splitLines(rawText, MAX_LINES);
  if (lines.length === MAX_LINES) return listOf('', 'tooManyPeople');

  const entries = readEntries(lines, settings);
  if (lines.length === 1 && entries.every(isAsTyped))
    return listOf(cleanText(rawText));

  const paired = pairNumbers(
    lines.length > 1 ? dropAsides(entries, settings) : entries,
    settings,
  );
  const list = summarise(
    lines,
    lines.length > 1 ? dropStrays(paired, settings) : paired,
  );
  return list.people.length > MAX_LIST_PEOPLE
    ? listOf('', 'tooManyPeople')
    : list;
}
