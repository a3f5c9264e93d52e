import { groupInto } from '@/lib/domain/groupInto';
import { NO_NAME, type Clues, type Name } from './clues';
import { isWords, splitParts, type Part } from './parts';
import { best, mean, most, type Line } from './records';

/** The parts that tell of one person: a whole line, or one of a run of people on it. */
export interface Item {
  line: Line;
  parts: Part[];
  isInRun?: boolean;
}

/** A line, with the people that it holds if it is a run. */
interface SplitLine extends Item {
  people: { parts: Part[]; name: Name }[];
}

const BETWEEN_PEOPLE = /[\t,;、·•/|&@]| {3}|and|및|그리고|\d[.)]|[)>] +$/;
const EMERGENCY = /^(?:emergency|ice\b|비상|긴급)/i;
const AND = /^ (?:and|&) $/;
// Towns and teams beside a name weigh less than it does. Other people weigh about the same.
const MAX_WEIGHT_GAP = 0.45;
const MIN_SHARE_OF_NAMES = 0.7;

const countNumbers = (parts: Part[]) => parts.filter((p) => p.phone).length;

function splitPeople(parts: Part[]): Part[][] {
  const numbers = parts.filter(({ phone }) => phone);
  const people: Part[][] = [];
  let isAside = false;
  for (const part of parts) {
    const open = people.at(-1);
    const bracket = part.gap.match(/[()]/g)?.at(-1);
    if (bracket) isAside = bracket === '(';
    if (open && EMERGENCY.test(part.text)) isAside = true;
    const last = open?.at(-1);
    const isParted =
      BETWEEN_PEOPLE.test(part.gap) || (last?.phone && last !== numbers.at(-1));
    const opensPerson =
      numbers.length > 1 && parts[0]?.phone
        ? part.phone
        : isWords(part) && isParted && !isAside;
    if (open && !opensPerson) open.push(part);
    else people.push([part]);
  }
  return people;
}

/** Whether lines that split alike hold several people each, and not one person's fields. */
function areRuns(lines: SplitLine[], isAmongRuns: boolean): boolean {
  const namesIn = (from: number, to?: number) =>
    lines.flatMap(({ people }) => people.slice(from, to).map((p) => p.name));
  const weigh = (some: Name[]) => mean(some, ({ weight }) => weight);
  const names = namesIn(0);
  const areAlike =
    weigh(namesIn(0, 1)) - weigh(namesIn(1)) <= MAX_WEIGHT_GAP &&
    mean(names, (name) => Number(name.isPossible)) >= MIN_SHARE_OF_NAMES;
  if (!areAlike || isAmongRuns) return areAlike;

  const haveNumbers = most(lines, ({ parts }) => countNumbers(parts));
  return names.length > lines.length * 2
    ? !haveNumbers || lines.length === 1
    : !haveNumbers && names.every(({ isFull }) => isFull);
}

type Joins = (before: Part, part: Part) => boolean;

/** Puts neighboring parts together again, two at a time. */
function rejoin(parts: Part[], clues: Clues, joins: Joins): Part[] {
  const joined: Part[] = [];
  parts.forEach((part, at) => {
    const before = joined.at(-1);
    const areWords = before && isWords(before) && isWords(part);
    if (areWords && before === parts[at - 1] && joins(before, part)) {
      const text = before.text + part.gap + part.text;
      joined.splice(-1, 1, { ...before, text, name: clues.name(text) });
    } else joined.push(part);
  });
  return joined;
}

/** `Pike, Nora` and `Nora & Owen Pike` are one name. The other lines tell them from `Dan, Goalie`. */
export function rejoinNames(items: Item[], clues: Clues): Item[] {
  const isInverted = (before: Part | undefined, { gap, text }: Part) =>
    gap === ', ' && clues.name(`${before?.text}, ${text}`).isPlain;
  const hasGivenNameLast = ({ parts }: Item) =>
    parts.some(
      (one, at) => one.name.isLikely && isInverted(parts[at - 1], one),
    );
  const areInverted = items.length === 1 || items.some(hasGivenNameLast);
  const joins: Joins = (before, part) =>
    (AND.test(part.gap) && part.kind === 'words') ||
    (areInverted && isInverted(before, part));
  return items.map((one) => ({
    ...one,
    parts: rejoin(one.parts, clues, joins),
  }));
}

function splitLine(line: Line, clues: Clues): SplitLine {
  const parts = splitParts(line.text, clues);
  // Between semicolons or addresses, as in a mail's recipients, a comma is the name's own.
  const whole = /; |>,/.test(line.text)
    ? rejoin(parts, clues, ({ name }, { gap }) => gap === ', ' && !name.isSure)
    : parts;
  const people = splitPeople(whole).map((own) => ({
    parts: own,
    name: best(own, ({ name }) => name.weight)?.name ?? NO_NAME,
  }));
  return { line, parts, people };
}

/** The lines as items, one for each person that a line may hold. */
export function splitItems(lines: Line[], clues: Clues): Item[] {
  const split = lines.map((line) => splitLine(line, clues));
  const named = ({ people }: SplitLine) =>
    people.filter(({ name }) => name.isPossible);
  const hasNamedNumbers = (one: SplitLine) =>
    named(one).filter(({ parts }) => countNumbers(parts)).length > 1;
  const runs = new Set(split.filter(hasNamedNumbers));
  const bySize = groupInto(
    split.filter((one) => !runs.has(one) && one.people[1] && named(one)[0]),
    ({ people }) => people.length,
  );
  // Long runs show first, and vouch for a short one beside them.
  for (const [, alike] of [...bySize].sort(([a], [b]) => b - a))
    if (areRuns(alike, runs.size >= alike.length))
      alike.forEach((one) => runs.add(one));

  const items = split.flatMap((one): Item[] =>
    runs.has(one)
      ? one.people.map(({ parts }) => ({ ...one, parts, isInRun: true }))
      : [one],
  );
  return rejoinNames(items, clues);
}
