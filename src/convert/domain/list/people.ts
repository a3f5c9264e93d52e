import { isKnownNamePart } from '@/extraction/domain/words/alphabeticNames';
import { readCards } from './cards';
import { mayHoldNumber, type Clues, type Name } from './clues';
import { findMembers } from './members';
import { readMessages } from './messages';
import { hasRepeats, inOrder, isFramed, most, unread } from './records';
import type { Entry, Line } from './records';
import { isSentence } from './sentences';
import { readLines } from './stacks';
import { readTables } from './tables';

const READ_IN_FULL = 40_000;
const READ_AT_MOST = 200_000;
const LINES_ABOVE_NUMBER = 6;
// A sheet's row costs about the same to read, however long its answers are.
const ROW_LENGTH = 20;
const PARAGRAPH_LENGTH = 90;
const SPACED_HEADER = /(?:name|employee) \w{4,}(?<!mail) (?:phone|cell|mob)/i;
const FIRST_WORD = /^([A-Za-z]{3,})\.?(?: [A-Z])? (?=\S+ \S)/;
const LAST_WORD = /(?<=\S [A-Z]\S{2,}) ([A-Za-z]{3,})$/;

/** Past the beginning of a very long text, only the lines that lead up to a phone number are read. */
function skim(lines: Line[], lengthOf: (line: Line) => number): Line[] {
  const numbered = lines.map((one) => mayHoldNumber(one.sender + one.text));
  let length = 0;
  return lines.filter((line, at) => {
    const below = numbered.slice(at, at + 1 + LINES_ABOVE_NUMBER);
    const limit = below.includes(true) ? READ_AT_MOST : READ_IN_FULL;
    if (length > limit) return false;
    length += lengthOf(line);
    return true;
  });
}

/** Each shape takes its lines, the clearest first, and leaves the rest to the next. */
function findEntries(lines: Line[], clues: Clues): Entry[] {
  const cards = readCards(lines, clues);
  const rows = skim(unread(lines, cards), () => ROW_LENGTH);
  const framed = [...cards, ...readTables(rows, clues)];
  const rest = skim(unread(rows, framed), ({ text }) => text.length);
  const sent = rest.filter(({ sender }) => sender !== null);
  const plain = rest.filter(({ sender }) => sender === null);
  return framed.concat(readMessages(sent, clues), readLines(plain, clues));
}

/** With no shape to go by: the likely names that have a number, or failing those the surest. */
function guessPeople(entries: Entry[]): Entry[] {
  const reachable = entries.filter(({ name, phone, line, isIntroduced }) => {
    // A paragraph has capitals and digits everywhere, so a rare name in it says little.
    const isInProse = line.text.length > PARAGRAPH_LENGTH && !isIntroduced;
    return phone && (isInProse ? name.isSure : name.isLikely);
  });
  const named = entries.filter(({ name, shape, line }) =>
    shape === 'run' || line.text.includes(`${name.text} <`)
      ? name.isLikely
      : shape === 'line' && name.isSure && name.isPlain && !line.mark,
  );
  return reachable.length > 0 ? reachable : named;
}

/**
 * In `Nora Pike Goalie`, only a space parts a column from the name. If most
 * names are whole without such a word, gives the members, less words that repeat or have a heading.
 */
function findSpacedColumn(members: Entry[], above: string, clues: Clues) {
  const names = members.flatMap((one) => (isFramed(one) ? [] : one.name));
  const isWhole = ({ text }: Name) =>
    text.includes(',') || !clues.name(text.replace(/.* /, '')).isLikely;

  for (const edge of [FIRST_WORD, LAST_WORD]) {
    const wordOf = ({ text }: Name) => edge.exec(text)?.[1]?.toLowerCase();
    const edged = names.filter(wordOf);
    const long = edged.filter(({ bare, text }) => bare === text);
    const isHeaded = edge === LAST_WORD && SPACED_HEADER.test(above);
    // Payroll is known to be no name, and speaks against Shipping in its place.
    const areLabeled =
      edge === LAST_WORD &&
      edged.length > names.length / 2 &&
      most(edged, (one) => !one.isPlain && one.text.startsWith(one.bare));
    const areMany = long.length > Math.max(1, members.length / 2);
    if (!isHeaded && !areLabeled && !areMany) continue;
    if (long.some((name) => isKnownNamePart(wordOf(name) ?? ''))) continue;
    const cut = (name: Name) =>
      long.includes(name) ? clues.name(name.text.replace(edge, '')) : name;
    if ((isHeaded || hasRepeats(long, wordOf)) && most(long.map(cut), isWhole))
      return members.map((one) => ({ ...one, name: cut(one.name) }));
    const sign = areLabeled ? 'isFull' : 'isSure';
    if (most(long, (name) => cut(name)[sign])) return members;
  }
  return null;
}

/** Police, Fire and Gas leak have numbers too: none is a known name, and only some could be one. */
const mayBeServices = (members: Entry[]) =>
  members.every(
    (one) => one.phone && !isFramed(one) && !one.name.hasKnownPart,
  ) && new Set(members.map(({ name }) => name.isPossible)).size > 1;

/** The members, and as guesses the likely names that stand outside their list. */
function withGuesses(entries: Entry[], members: Set<Entry>): Entry[] {
  const first = entries.findIndex((entry) => members.has(entry));
  const last = entries.findLastIndex((entry) => members.has(entry));
  return entries.flatMap((entry, at): Entry[] => {
    if (members.has(entry)) return [entry];
    const { name, phone, isDoubtful } = entry;
    const guess = at < first ? 'above' : at > last ? 'below' : 'within';
    const isLikely = phone
      ? name.isPossible || (name.text && isDoubtful)
      : name.isSure || (name.isLikely && name.isPlain);
    // A guess is shown with its line, so its label can come off.
    const text = name.isPlain ? name.text : name.bare || name.text;
    return isLikely ? [{ ...entry, name: { ...name, text }, guess }] : [];
  });
}

/** One name twice is one person, unless the numbers differ or one list has each as a row or bare line of its own. */
function withoutRepeats(people: Entry[]): Entry[] {
  const rank = ({ phone, guess }: Entry) => (phone ? 0 : 2) + (guess ? 1 : 0);
  const firsts = new Map<string, Line>();
  const repeats = new Set<Entry>();
  for (const person of [...people].sort((a, b) => rank(a) - rank(b))) {
    const { name, phone, shape, line } = person;
    const key = name.text + (phone?.key ?? '');
    const first = firsts.get(key);
    const isOwnRecord = shape === 'row' || line.text === first?.text;
    const isNamesake = isOwnRecord && line.block === first?.block;
    if (!first) firsts.set(key, line).set(name.text, line);
    else if (phone || !isNamesake) repeats.add(person);
  }
  return people.filter((person) => !repeats.has(person));
}

/** Stages 2 to 4: the people and guesses that the lines hold. */
export function readPeople(lines: Line[], clues: Clues): Entry[] {
  const entries = inOrder(findEntries(lines, clues));
  const [only] = entries.length === 1 ? entries : [];
  const isShort = only?.shape === 'line' && only.lines.length <= 2;
  const isProse = only?.cells.some(({ text }) => isSentence(text));
  if (isShort && !isProse && only.name.weight > 0) return entries;

  const members = findMembers(entries);
  const above = entries[entries.findIndex((one) => members.has(one)) - 1];
  const doubted = mayBeServices([...members])
    ? [...members]
    : findSpacedColumn([...members], above?.line.text ?? '', clues);
  const unsure = members.size > 0 ? doubted : guessPeople(entries);
  const guesses = unsure?.map((one): Entry => ({ ...one, guess: 'noShape' }));
  return withoutRepeats(guesses ?? withGuesses(entries, members));
}
