import { groupInto } from '@/lib/domain/groupInto';
import { hasLetter } from '@/lib/domain/cleanText';
import { NO_NAME, type Clues } from './clues';
import { rankNumber } from './headings';
import { FIRST_PLACE_BONUS, readItems } from './places';
import { best, inOrder, mean, most, unread } from './records';
import type { Cell, Entry, Line } from './records';
import { splitItems } from './runs';
import { speaksOfList, speaksOfSelf } from './sentences';

/** Lines that hold only numbers, and the lines of words that lead up to them. */
interface Stack {
  words: Entry[];
  numbers: Entry[];
}

const LIST_TITLE = /명단|연락망|list|roster|s$/i;
const AFTER_SPEAKER = /[:>\]] .*/;
const DISTANCES = [1, 2, 3, 4, 5, 6];

const mayBeName = ({ name, shape }: Entry) =>
  shape === 'line' && (name.isPossible || (name.isPlain && name.weight > 0));

/** Words come before the number, other than a label or "mine is". */
const isWordy = ({ cells, line }: Entry) =>
  cells.find(({ column }) => !column.startsWith('detail'))?.role !== 'number' &&
  !speaksOfSelf(line.text.replace(AFTER_SPEAKER, ''));

/** The numbers with no name on their line. Words before one may say whose it is, unless all have some, as comments do. */
function findLoneNumbers(entries: Entry[]): Set<Entry> {
  const all = entries.filter(({ phone }) => phone);
  const lone = all
    .filter((one) => !(isWordy(one) ? one.name.isPossible : one.name.isLikely))
    .filter(({ line }) => !speaksOfList(line.text));
  const isHabit = lone.filter(isWordy)[1] && lone.length > all.length / 2;
  return new Set(lone.filter((one) => isHabit || !isWordy(one)));
}

function findStacks(block: Entry[], lone: Set<Entry>): Stack[] {
  // A block is read upward if it opens with a number and closes with a name.
  const ends = block.filter((entry) => entry.phone || mayBeName(entry));
  const isUpward = ends[0] && lone.has(ends[0]) && !ends.at(-1)?.phone;
  // Under other words, the first number could as well be theirs.
  const above = block[0] === ends[0] ? '' : (block[0]?.name.text ?? '');
  if (isUpward && above && !LIST_TITLE.test(above)) return [];
  const stacks: Stack[] = [];
  let open: Stack = { words: [], numbers: [] };
  for (const entry of isUpward ? [...block].reverse() : block) {
    if (lone.has(entry)) {
      if (open.numbers.length === 0) stacks.push(open);
      open.numbers.push(entry);
    } else if (entry.phone || entry.name.text) {
      if (entry.phone || open.numbers[0]) open = { words: [], numbers: [] };
      if (!entry.phone) open.words.push(entry);
    }
  }
  return stacks;
}

/** How many lines from its number a name stands. A job or a company may come between, but not another person. */
function findDistance(stacks: Stack[]): number {
  const nameAt = (distance: number, { words }: Stack) =>
    (words.at(-distance) ?? (words[1] && words[0]))?.name ?? NO_NAME;
  const nearest = DISTANCES.find((distance) =>
    most(stacks, (stack) => nameAt(distance, stack).isSure),
  );
  const weigh = (distance: number) => (stack: Stack) =>
    nameAt(distance, stack).weight *
    (stack.words.length <= distance ? 1 + FIRST_PLACE_BONUS : 1);
  return nearest ?? best(DISTANCES, (one) => mean(stacks, weigh(one))) ?? 1;
}

function merge(owner: Entry, between: Entry[], numbers: Entry[]): Entry {
  const number = best(numbers, (one) => rankNumber(one.line.text, one.phone));
  const phone = number?.phone ?? null;
  const others = [...between, ...numbers];
  const cells = others.map(({ line: { text } }, at): Cell => {
    const role = others[at] === number ? 'number' : 'leftOut';
    return { column: role === 'number' ? role : `line ${at}`, text, role };
  });
  const lines = [owner, ...others].map(({ line }) => line);
  return { ...owner, phone, lines, cells: [...owner.cells, ...cells] };
}

/** Stacks that repeat have their name in one place, though a record may lack a line. */
function readRepeated(stacks: Stack[]): Entry[] {
  const usual = findDistance(stacks);
  return stacks.flatMap(({ words, numbers }) => {
    const isUsual = usual === 1 || words.at(-usual)?.name.isFull;
    const distance = isUsual ? usual : findDistance([{ words, numbers }]);
    const [owner, ...between] = words.slice(-distance);
    return owner && mayBeName(owner) ? merge(owner, between, numbers) : [];
  });
}

/** One stack may be two columns of a PDF, or a signature. One number under a list of names is nobody's. */
function readOnly(stack: Stack, entries: Entry[]): Entry[] {
  const names = stack.words.filter(mayBeName);
  const bare = stack.numbers.filter(({ line }) => !hasLetter(line.text));
  if (bare.length > 1 && bare.length === names.length)
    return names.map((name, at) => merge(name, [], bare.slice(at, at + 1)));

  const [owner] = readRepeated([stack]);
  if (!owner) return [];
  const isPeer = ({ name }: Entry) => name.isPlain && name.isSure;
  const block = entries.filter(({ line }) => line.block === owner.line.block);
  const peer = block.findLast((one) => one.name !== owner.name && isPeer(one));
  if (peer && peer.line.index < owner.line.index) return [];
  return [{ ...owner, isDoubtful: names.at(-1)?.name !== owner.name }];
}

/** The records of plain lines. A number on a line of its own joins the name that it stands with. */
export function readLines(lines: Line[], clues: Clues): Entry[] {
  const entries = readItems(splitItems(lines, clues));
  const lone = findLoneNumbers(entries);
  // Blank lines part the records, unless they part every number from its name.
  const named = new Set(entries.filter(mayBeName).map((one) => one.line.block));
  const isSpacedOut = most([...lone], ({ line }) => !named.has(line.block));
  const blocks = groupInto(entries, ({ line }) => isSpacedOut || line.block);
  const stacks = [...blocks.values()].flatMap((one) => findStacks(one, lone));
  const [only] = stacks.length === 1 ? stacks : [];
  const merged = only ? readOnly(only, entries) : readRepeated(stacks);
  const rest = new Set(unread(lines, merged));
  return inOrder([...entries.filter(({ line }) => rest.has(line)), ...merged]);
}
