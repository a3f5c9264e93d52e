import { isPlainName } from '@/extraction/domain/isPlainName';
import { suggestName } from '@/extraction/domain/suggestName';
import { cleanText, hasLetter } from '@/lib/domain/cleanText';
import { createClues, type Clues } from './clues';
import type { ListSettings, PastedList } from './pastedList';
import { readPeople } from './people';
import { readPerson } from './places';
import { inOrder, unread, type Entry, type Line } from './records';
import { applyRoles } from './roles';
import { isSentence } from './sentences';
import { unwrap } from './unwrap';

export const MAX_LIST_PEOPLE = 200;
export const MAX_LIST_LENGTH = 1_000_000;

// A line with no mark, separator, address or number, nor three Korean words, is one name.
const MAY_BE_MORE =
  /^[^A-Za-zÀ-ɏㄱ-ㅣ가-힣]|^[oㅇ] |[\0-\x1f\u0085\u2028\u2029,，、;:|@·]|[\d０-９]{3}|\d\d\D\d\d|\/[^/]*\/|[가-힣]{2} [가-힣]{2,5} [가-힣]{2}/;
// An emoji or `23-` is a bullet only in a list.
const MAY_BE_LABEL = /\d ?[-:\]]|[#☀-☏☓-➿⭐\ud83c-\ud83e]/;
const QUOTES_OR_STOP = /^[“‘]([^“‘]+)[”’]$|[.!](?<=(?:\w{3}|[가-힣]).)$/;
const LINK = /:\/\/|^www\.|^\S{1,64}@\S+$|^[\w.-]+\.(?:com|org|net|kr)\b/i;

const NOBODY: PastedList = {
  people: [],
  hasShape: false,
  leftOut: [],
  columns: [],
  nobody: null,
  problem: null,
};

function whatItIs(text: string): PastedList['nobody'] {
  if (!text) return 'empty';
  if (!hasLetter(text)) return /\d/.test(text) ? 'number' : 'sentence';
  if (LINK.test(text)) return 'link';
  if (!isSentence(text)) return null;
  // "Tom from the gym" is a name that needs a look.
  const isLabeled = /^(?:\S+ ){1,3}\w+$/.test(text) && suggestName(text);
  return isLabeled ? null : 'sentence';
}

function oneName(line: string): PastedList {
  const text = isSentence(line) ? line : line.replace(QUOTES_OR_STOP, '$1');
  const person = { before: '', after: '', phone: null, guess: null };
  const people = text ? [{ ...person, key: text, text, line }] : [];
  return { ...NOBODY, people, nobody: whatItIs(text) };
}

/** One line is one name, unless it has a run of names, a number, a stamp or other fields. */
function isOneName({ text, sender }: Line, people: Entry[]): boolean {
  if (people.length > 1) return !people[2] && !/[,;、\t\d]/.test(text);
  const hasFields = /\S\t+\S|\w@\w/.test(text) && !isPlainName(cleanText(text));
  return !people[0] || !(people[0].phone || sender || hasFields);
}

/** A line that the user asked for gives its likely name, or else its sender or its words. */
function bringIn(line: Line, clues: Clues): Entry {
  const read = readPerson(line.text, line, clues);
  const text = (!read.name.isLikely && line.sender) || read.name.text;
  return { ...read, name: clues.name(text || line.source), cells: [] };
}

/**
 * Reads whatever was typed or pasted as people, by the shape that repeats in it:
 * 1. `unwrap` takes off chat stamps, Markdown and bullets.
 * 2. `cards`, `tables`, `messages`, `runs` and `stacks` find the records.
 * 3. `columns` and `places` give each place in a record one role.
 * 4. `members` tells who fits the list, and `people` who is a guess.
 * 5. `roles` applies the roles that the user chose.
 */
export function readList(text: string, settings: ListSettings): PastedList {
  if (text.length > MAX_LIST_LENGTH)
    return { ...NOBODY, problem: 'listTooLong' };
  if (!MAY_BE_MORE.test(text)) return oneName(cleanText(text));

  const clues = createClues(text, settings);
  const lines = unwrap(text, settings.templates);
  const read = readPeople(lines, clues);
  const [first] = lines;
  if (!first) return oneName(cleanText(text));
  if (lines.length === 1 && isOneName(first, read)) {
    const name = cleanText(first.text).replace(/ ?[,;]$/, '');
    const staysWhole = first.sender || MAY_BE_LABEL.test(first.mark);
    return oneName(hasLetter(name) && !staysWhole ? name : first.source);
  }

  const asked = new Set(settings.broughtIn);
  const broughtIn = unread(lines, read)
    .filter(({ source }) => asked.delete(source))
    .map((line) => bringIn(line, clues));
  // Guesses around a list never make it too long. Those that have no room are left out.
  const isAround = ({ guess }: Entry) => guess && guess !== 'noShape';
  const listed = [...read.filter((one) => !isAround(one)), ...broughtIn];
  const room = MAX_LIST_PEOPLE - listed.length;
  if (room < 0) return { ...NOBODY, problem: 'tooManyPeople' };
  const people = [...listed, ...read.filter(isAround).slice(0, room)];

  return {
    ...applyRoles(inOrder(people), clues, settings.roles),
    hasShape: read.some(({ guess }) => !guess),
    leftOut: unread(lines, people).map(({ source }) => source),
    nobody: people[0] ? null : (whatItIs(first.source) ?? 'sentence'),
    problem: null,
  };
}
