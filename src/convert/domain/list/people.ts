import { readCards } from './cards';
import type { Clues } from './clues';
import { findMembers } from './members';
import { readMessages } from './messages';
import { inOrder, linesOf, type Entry, type Line } from './records';
import { readLines } from './stacks';
import { readTables } from './tables';

/** Each shape takes its lines, the clearest first, and leaves the rest to the next. */
function findEntries(lines: Line[], clues: Clues): Entry[] {
  let entries: Entry[] = [];
  let rest = lines;
  for (const read of [readCards, readTables, readMessages]) {
    entries = entries.concat(read(rest, clues));
    const used = linesOf(entries);
    rest = rest.filter((line) => !used.has(line));
  }
  const unsent = rest.filter(({ sender }) => sender === null);
  return inOrder(entries.concat(readLines(unsent, clues)));
}

/** With no shape to go by: the likely names that have a number, or failing those the surest. */
function guessPeople(entries: Entry[]): Entry[] {
  const [only] = entries.length === 1 ? entries : [];
  const isOnePerson = only?.shape === 'line' && only.lines.length <= 2;
  if (isOnePerson && (only.name.isPlain || only.name.weight)) return entries;
  const reachable = entries.filter(({ name, phone }) => phone && name.isLikely);
  const named = entries.filter(({ name, shape, line }) =>
    shape === 'run'
      ? name.isLikely
      : shape === 'line' && name.isSure && name.isPlain && !line.mark,
  );
  const guesses = reachable.length > 0 ? reachable : named;
  return guesses.map((entry) => ({ ...entry, guess: 'noShape' }));
}

/** The members, and as guesses the likely names that stand outside their list. */
function withGuesses(entries: Entry[], members: Set<Entry>): Entry[] {
  const places = entries.flatMap((entry, at) => (members.has(entry) ? at : []));
  const [first = 0, last = 0] = [places[0], places.at(-1)];
  return entries.flatMap((entry, at): Entry[] => {
    if (members.has(entry)) return [entry];
    const { name, phone, isDoubtful } = entry;
    const guess = at < first ? 'above' : at > last ? 'below' : 'within';
    const isLikely = phone
      ? name.isPossible || (name.text && (isDoubtful || guess === 'within'))
      : name.isSure || (name.isLikely && name.isPlain);
    // A guess is shown with its line, so its label can come off.
    const text = name.isPlain ? name.text : name.bare || name.text;
    return isLikely ? [{ ...entry, name: { ...name, text }, guess }] : [];
  });
}

/** One name twice is one person, unless the numbers differ or one list has each as a row or bare line of its own. */
function withoutRepeats(people: Entry[]): Entry[] {
  const rank = ({ phone, guess }: Entry) => (phone ? 0 : 2) + (guess ? 1 : 0);
  const firsts = new Map<string, Entry>();
  const repeats = new Set<Entry>();
  for (const person of [...people].sort((a, b) => rank(a) - rank(b))) {
    const { name, phone, shape, line, guess } = person;
    const key = name.text + (phone?.key ?? '');
    const first = firsts.get(key);
    const isNamesake =
      !phone &&
      !guess &&
      first?.shape === shape &&
      first.line.block === line.block &&
      (shape === 'row' || line.text === name.text || line === first.line);
    if (!first) firsts.set(key, person).set(name.text, person);
    else if (!isNamesake) repeats.add(person);
  }
  return people.filter((person) => !repeats.has(person));
}

/** Stages 2 to 4: the people and guesses that the lines hold. */
export function readPeople(lines: Line[], clues: Clues): Entry[] {
  const entries = findEntries(lines, clues);
  const members = findMembers(entries);
  return withoutRepeats(
    members.size > 0 ? withGuesses(entries, members) : guessPeople(entries),
  );
}
