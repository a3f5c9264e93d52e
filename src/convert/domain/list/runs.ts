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
type SplitLine = Item & { people: (Item & { name: Name })[] };

const NEXT_PERSON = /[\t,;、·•/|&@]| {3}|^ [\w+.가-힣]+ $|\d[.)]|[)>] +$/;
const EMERGENCY = /^(?:emergency|ice\b|비상|긴급)/i;
const AND = /^ (?:and|&) $/;
const MIN_SHARE_OF_NAMES = 0.7;

const isOfPerson = ({ name, phone }: Part) => name.weight > 0 || phone;
const hasNumber = ({ parts }: Item) => parts.some(({ phone }) => phone);

function splitPeople(parts: Part[]): Part[][] {
  const numbers = parts.filter(({ phone }) => phone);
  const numbersLead = numbers.length > 1 && parts[0] === numbers[0];
  const people: Part[][] = [];
  let isAside = false;
  for (const part of parts) {
    const open = people.at(-1);
    const bracket = part.gap.match(/[()]/g)?.at(-1);
    if (bracket) isAside = bracket === '(' && !!open?.some(isOfPerson);
    if (open && EMERGENCY.test(part.text)) isAside = true;
    const followsNumber = numbers.length > 1 && open?.at(-1)?.phone;
    const isPair = !numbers[0] && part.name.isSure && open?.at(-1)?.name.isSure;
    const isParted = followsNumber || isPair || NEXT_PERSON.test(part.gap);
    const isName = isWords(part) && isParted && !isAside;
    const opensPerson = numbersLead ? part.phone : isName;
    if (open && !opensPerson) open.push(part);
    else people.push([part]);
  }
  return people;
}

/** Whether lines that split alike hold several people each, and not one person's fields. */
function areRuns(lines: SplitLine[], isAmongRuns: boolean): boolean {
  const names = lines.flatMap(({ people }) => people.map(({ name }) => name));
  const full = names.filter(({ isFull }) => isFull);
  // Towns and teams follow a full name on every line, and few of them read like one.
  const leaders = lines.filter(({ people }) => people[0]?.name.isFull);
  if (leaders.length > 1 && full.length <= names.length / 2) return false;
  if (mean(names, (one) => one.isPossible) < MIN_SHARE_OF_NAMES) return false;
  if (isAmongRuns && !lines[0]?.line.text.includes('|')) return true;

  const areLong = names.length > lines.length * 2;
  if (!most(lines, hasNumber)) return areLong || full.length === names.length;
  return areLong && (lines.length === 1 || most(names, (one) => one.isLikely));
}

type Joins = (before: Part, part: Part) => boolean;

/** Puts neighboring words together again, two at a time. */
function rejoin(parts: Part[], clues: Clues, joins: Joins): Part[] {
  const joined: Part[] = [];
  parts.forEach((part, at) => {
    const before = joined.at(-1);
    const areWords = before?.kind === 'words' && part.kind === 'words';
    if (areWords && before === parts[at - 1] && joins(before, part)) {
      const text = before.text + part.gap + part.text;
      joined.splice(-1, 1, { ...before, text, name: clues.name(text) });
    } else joined.push(part);
  });
  return joined;
}

const isInverted = (before: Part | undefined, part: Part, { name }: Clues) =>
  part.gap === ', ' &&
  name(`${before?.text}, ${part.text.split(' ')[0]}`).isPlain;

/** `Nora & Owen Pike` is one name, and so may `Pike, Nora` be. */
export function rejoinName(parts: Part[], clues: Clues, mayInvert = true) {
  const joins: Joins = (before, part) =>
    AND.test(part.gap) || (mayInvert && isInverted(before, part, clues));
  return rejoin(parts, clues, joins);
}

function splitLine(line: Line, clues: Clues): SplitLine {
  const parts = splitParts(line.text, clues);
  // Between semicolons or addresses, as in a mail's recipients, a comma is the name's own.
  const whole = /; |>,/.test(line.text)
    ? rejoin(parts, clues, ({ name }, { gap }) => gap === ', ' && !name.isSure)
    : parts;
  const people = splitPeople(whole).map((own) => {
    const name = best(own, (part) => part.name.weight)?.name ?? NO_NAME;
    return { line, parts: own, name, isInRun: true };
  });
  return { line, parts, people };
}

/** The lines as items, one for each person that a line may hold. */
export function splitItems(lines: Line[], clues: Clues): Item[] {
  const split = lines.map((line) => splitLine(line, clues));
  const named = ({ people }: SplitLine) =>
    people.filter(({ name }) => name.isPossible);
  const runs = new Set(split.filter((one) => named(one).filter(hasNumber)[1]));
  const others = split.filter((one) => one.people[1] && named(one)[0]);
  const bySize = groupInto(others, ({ people }) => people.length);
  // Long runs show first, and vouch for a short one beside them.
  for (const [, alike] of [...bySize].sort(([a], [b]) => b - a))
    if (areRuns(alike, runs.size >= alike.length / 2))
      alike.forEach((one) => runs.add(one));

  const items = split.map((one) => (runs.has(one) ? one.people : one)).flat();
  // The other lines tell `Pike, Nora` from `Dan, Goalie`.
  const isGivenName = (part: Part, at: number, parts: Part[]) =>
    part.name.isLikely && isInverted(parts[at - 1], part, clues);
  const opensWithSurname = ({ parts: [first, second] }: Item) =>
    !first?.name.isLikely && second?.gap === ', ';
  const hasGivenName = items.some(({ parts }) => parts.some(isGivenName));
  const inverts = hasGivenName || items.slice(1).every(opensWithSurname);
  for (const one of items) one.parts = rejoinName(one.parts, clues, inverts);
  return items;
}
