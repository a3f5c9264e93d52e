import { groupInto } from '@/lib/domain/groupInto';
import { hasHangul, type Clues, type Name } from './clues';
import { namesPerson, type Heading } from './headings';
import { readNumberCell } from './parts';
import { FIRST_PLACE_BONUS, weighColumn } from './places';
import { best, most } from './records';

export interface Column extends Heading {
  at: number;
  /** Its first filled cells, which are enough to judge it by. */
  samples: Name[];
}

/** The columns that tell of one person. A row can hold several, such as both parents. */
export interface Subject {
  names: Column[];
  numbers: Column[];
  isDoubtful: boolean;
}

const MIN_NAME_WEIGHT = 0.3;
const EAST_ASIAN = /^[가-힣぀-ヿ一-鿿々]+$/;

/** Joins given names and a family name, which comes last of the parts, in the name's own order. */
export function joinName(parts: string[]): string {
  const filled = parts.filter(Boolean);
  if (!filled.every((part) => EAST_ASIAN.test(part))) return filled.join(' ');
  return filled.reverse().join(filled.some(hasHangul) ? '' : ' ');
}

/** Bare digits may be a member's or an article's code. */
const isWrittenAsNumbers = ({ samples }: Column) =>
  most(samples, ({ text }) => /^0|\D/.test(text));

/** The columns headed as phone numbers, and one that only holds them if none of those is the person's own. */
function findNumberColumns(columns: Column[], clues: Clues): Column[] {
  const isNumber = ({ text }: Name) => readNumberCell(text, clues)?.isComplete;
  const found = columns.filter(({ kind, samples }) => {
    const digits = samples.filter(({ text }) => /\d/.test(text));
    if (kind === 'phone') return digits.length > 0;
    return kind !== 'code' && most(digits, isNumber);
  });
  const isHeaded = ({ kind }: Column) => kind === 'phone';
  const own = found.filter(({ owner }) => !owner);
  const main = own.find(isHeaded) ?? own.find(isWrittenAsNumbers) ?? own[0];
  return found.filter((column) => column === main || isHeaded(column));
}

/** The columns of a name under headings: a whole one, or its given, middle and family names. */
function findNameParts(name: Column, columns: Column[]): Column[] {
  const distance = ({ at }: Column) => Math.abs(at - name.at);
  const near = columns
    .filter((one) => one.owner === name.owner && distance(one) < 3)
    .sort((a, b) => distance(a) - distance(b));
  const find = (kind: Column['kind']) => near.find((one) => one.kind === kind);
  // Beside 성, 이름 is the given name, and beside Vorname, Name is the family's.
  const plain = name.kind === 'member' ? name : find('name');
  if (plain && most(plain.samples, ({ isFull }) => isFull)) return [plain];
  const [given = plain, family = plain] = [find('given'), find('family')];
  return [...new Set([given, find('middle'), family])].filter((one) => !!one);
}

/** With no headings, a column of given names may have the family names beside it. */
function findNameHalves(name: Column, columns: Column[]): Column[] {
  const isHalf = ({ samples }: Column) =>
    most(samples, ({ isPossible, isFull }) => isPossible && !isFull) &&
    most(samples, (one) => samples.indexOf(one) === samples.lastIndexOf(one));
  const isKorean = most(name.samples, ({ text }) => hasHangul(text));
  const family = columns.find((one) =>
    isKorean
      ? one.at === name.at - 1 &&
        most(one.samples, ({ text }) => /^(?![남여])[가-힣]$/.test(text))
      : Math.abs(one.at - name.at) === 1 && !one.text && isHalf(one),
  );
  return family && isHalf(name) ? [name, family] : [name];
}

/** A parent answers a child's phone, and "Name" says more than "Player" or "Dog's name". */
function rankName({ owner, kind, isBare }: Column): number {
  if (owner) return owner === 'stranger' ? -1 : 4;
  return (isBare ? 2 : 0) + Number(kind !== 'member');
}

/** A number goes to the name with its owner's heading, or else to the best of the names just before it. */
function findOwner(number: Column, names: Column[], numbers: Column[]) {
  const before = names.filter(({ at }) => at <= number.at);
  const earlier = numbers.filter(({ at }) => at < (before.at(-1)?.at ?? 0));
  const near = before.filter(({ at }) => at > (earlier.at(-1)?.at ?? -1));
  if (number.owner)
    return [...near, ...names].find(({ owner }) => owner === number.owner);
  const owners = near.map(({ owner }) => owner);
  if (owners.includes('mother') && owners.includes('father')) return undefined;
  return best(near.length > 0 ? near : names, rankName);
}

/** Goods and bus stops read like rare names, and their codes like numbers. */
function holdsPeople({ text: heading, samples }: Column, number?: Column) {
  if (number && (number.kind || isWrittenAsNumbers(number))) return true;
  if (heading && !samples.some(({ isSure }) => isSure)) return false;
  return number || most(samples, ({ isPossible }) => isPossible);
}

/** Stage 3 for a table: which columns are a person's name and numbers. */
export function findSubjects(columns: Column[], clues: Clues): Subject[] {
  const likely = columns.filter(
    ({ samples, isBare, kind }) =>
      weighColumn(samples) >= MIN_NAME_WEIGHT || (isBare && kind !== 'member'),
  );
  const hasOwnName = likely.some((one) => namesPerson(one) && !one.owner);
  const unheaded = best(
    hasOwnName ? [] : likely.filter(({ kind, owner }) => !kind && !owner),
    ({ samples, at }) => weighColumn(samples) + FIRST_PLACE_BONUS / (at + 1),
  );
  const names = likely.filter((one) => one === unheaded || namesPerson(one));
  const numbers = findNumberColumns(columns, clues);
  const owned = groupInto(numbers, (one) => findOwner(one, names, numbers));

  const listed = names.filter(({ owner }) => owner !== 'stranger');
  const first = listed.find((name) => owned.has(name)) ?? listed[0];
  const isLikeFirst = ({ text, owner, kind }: Column) =>
    text === first?.text || (owner && first?.owner && kind === first.kind);
  // A class list may give no number but a parent's.
  const spare = owned.get(undefined)?.filter(({ owner }) => owner) ?? [];
  return listed.filter(isLikeFirst).map((name) => ({
    names: (name.kind ? findNameParts : findNameHalves)(name, columns),
    numbers: owned.get(name) ?? (name === first ? spare.slice(0, 1) : []),
    isDoubtful: !name.kind && !holdsPeople(name, numbers[0]),
  }));
}
