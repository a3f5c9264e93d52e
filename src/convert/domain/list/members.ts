import { groupInto } from '@/lib/domain/groupInto';
import { hasHangul } from './clues';
import { most, type Entry } from './records';
import { speaksOfList } from './sentences';

const MAX_STRAYS = 2;
const HEADING = /:$|^[#[<【*]/;
const THIRD_WORD = /^(?:\S{2,} ){2,}(\S+)$/;
// A line of a chat that has no stamps.
const TALK = /^[^\t:,]+: [^\d ]+ \D/;

/** A header, a label or a stamp marks these as records, whatever they hold. */
const isFramed = ({ shape }: Entry) => shape === 'row' || shape === 'message';

/** List numbers are all one kind of mark, and so are the bullets of one depth. */
function markOf(entry: Entry): string {
  const mark = isFramed(entry) || entry.shape === 'run' ? '' : entry.line.mark;
  return /[\d①-⑳]/.test(mark) ? '1' : mark.replace(/[^\s#※].*/, '-');
}

const formOf = (entry: Entry) =>
  isFramed(entry) ? 'framed' : `${markOf(entry)} ${entry.lines.length > 1}`;

const looksOf = (entry: Entry) => `${formOf(entry)} ${!!entry.hasLead}`;

const touches = (one?: Entry, other?: Entry) =>
  [one?.lines[0], one?.lines.at(-1)].some((a) =>
    other?.lines.some(
      (b) => a?.block === b.block && Math.abs(a.index - b.index) <= 1,
    ),
  );

/** A street's name reads like a person's, but has its digits beside it. */
function holdsName(entry: Entry, sign: 'isFull' | 'isPossible'): boolean {
  const { name, phone, line } = entry;
  if (isFramed(entry) || (phone && name.weight > 0)) return true;
  return name[sign] && (name.isSure || !/\d{3}/.test(line.text));
}

/** The records that repeat a shape and mostly hold names. A weaker sign counts only where there is no clearer one. */
function findRepeating(entries: Entry[]): Entry[] {
  const framed = entries.filter(isFramed);
  const loose = entries.filter(
    (one) => one.shape === 'sentence' || (one.name.text && !isFramed(one)),
  );
  let section = 0;
  const marked = groupInto(loose, (entry) => {
    if (!/[-1]/.test(markOf(entry))) section += 1;
    return markOf(entry) + section;
  });
  const listed = loose.filter(({ shape }) => shape !== 'sentence');
  const runs = listed.filter(({ shape }) => shape === 'run');
  const sure = listed.filter(({ name }) => name.isSure && name.isPlain);
  const full = listed.filter(({ name }) => name.isFull);
  const shapes = [
    [framed, listed.filter(({ phone }) => phone), ...marked.values()],
    runs.length > 0 ? [[...runs, ...sure]] : [],
    [loose],
    sure.length > 1 && full.length > 2 ? [full] : [],
  ];

  for (const sign of ['isFull', 'isPossible'] as const)
    for (const groups of shapes) {
      const lists = groups.filter(
        (group) => group[1] && most(group, (one) => holdsName(one, sign)),
      );
      if (lists.length > 0) return lists.flat();
    }
  return framed.filter(({ name, phone }) => phone || name.isLikely);
}

/** A bullet, a stamp, a run or the other cells of a row speak for a name that has no number. */
function hasCompany({ shape, cells, line }: Entry): boolean {
  if (shape === 'row')
    return cells.some((one) => one.text && one.role !== 'name');
  return shape !== 'line' || (!!line.mark && !line.text.endsWith(':'));
}

/** The entries that read enough like the repeating ones to be people. */
function findAlike(entries: Entry[], repeating: Set<Entry>): Entry[] {
  const list = [...repeating].filter(({ name }) => name.isPossible);
  const areFull = most(list, ({ name }) => name.isFull);
  const areBare = most(list, (one) => !one.phone && !hasCompany(one));
  const areDense =
    new Set(list.map((one) => one.line.block)).size < list.length;

  function mayBeHeading(entry: Entry, at: number): boolean {
    if (HEADING.test(entry.line.source) || (entry.hasLead && !areBare))
      return true;
    if (touches(entries[at - 1], entry)) return false;
    return touches(entry, entries[at + 1]) ? !areBare : areDense;
  }

  return entries.filter((entry, at) => {
    const { name, phone, shape, line } = entry;
    if (!name.text) return false;
    if (phone)
      return isFramed(entry) || name.weight > 0 || (name.isPlain && line.mark);
    const talks = shape === 'line' && !entry.hasLead && TALK.test(line.text);
    if (shape === 'sentence' || (talks && !areBare)) return false;

    const isVouchedFor = !areBare && hasCompany(entry) && repeating.has(entry);
    if (!name.isPlain || (!isVouchedFor && mayBeHeading(entry, at)))
      return areFull
        ? name.isSure || (isVouchedFor && name.isFull)
        : name.isLikely;
    // Korean names are short, and a foreign one in Hangul reads like nothing.
    if (areFull && (!hasHangul(name.text) || entry.cells.length > 1))
      return isVouchedFor ? name.isPossible : name.isLikely;
    return isVouchedFor ? name.weight > 0 : name.isPossible;
  });
}

/** Takes off the one or two records at the start that stand apart and are unlike the rest. */
function withoutStrays(records: Entry[]): Entry[] {
  const size = records.findIndex((entry, at) => {
    const before = records[at - 1] ?? entry;
    return !touches(before, entry) || formOf(before) !== formOf(entry);
  });
  const rest = records.slice(size);
  if (size < 0 || size > MAX_STRAYS || size >= rest.length) return records;
  const usual = new Set(rest.map(looksOf));
  const fit = records.slice(0, size).some((one) => usual.has(looksOf(one)));
  return fit ? records : rest;
}

/** Leaves out whom to ask, and the writer's own name under "Thanks,". */
function withoutAsides(entries: Entry[]): Entry[] {
  const [earlier, signOff, last] = entries.slice(-3);
  const isSigned =
    signOff?.shape === 'sentence' &&
    !touches(earlier, signOff) &&
    last?.shape === 'line' &&
    !last.line.mark;
  return (isSigned ? entries.slice(0, -1) : entries)
    .filter(({ isDoubtful }) => !isDoubtful)
    .filter((one) => isFramed(one) || !speaksOfList(one.line.text));
}

/** In `Nora Pike Alto`, nothing but the repeating last word shows that a column has run into the names. */
function runIntoColumn(entries: Entry[]): boolean {
  const thirds = entries.map(
    ({ name, shape }) => shape === 'line' && THIRD_WORD.exec(name.bare)?.[1],
  );
  return thirds.every(Boolean) && new Set(thirds).size < thirds.length;
}

/** Stage 4: the records that fit the list. */
export function findMembers(entries: Entry[]): Set<Entry> {
  const candidates = withoutAsides(entries);
  const repeating = new Set(findRepeating(candidates));
  const alike = findAlike(candidates, repeating);
  const fromTop = withoutStrays(alike.filter((one) => repeating.has(one)));
  const core = withoutStrays(fromTop.reverse()).reverse();
  if (runIntoColumn(core)) return new Set();
  const usual = new Set(core.map(looksOf));
  const top = core[0]?.line.index ?? Infinity;
  const bottom = core.at(-1)?.line.index ?? 0;

  // Someone who lacks the number or the bullet of the others may still stand among or beside them.
  const members = new Set(core);
  function belongs(entry: Entry, neighbor = entry) {
    const isAmong = entry.line.index > top && entry.line.index < bottom;
    const isBeside = members.has(neighbor) && touches(neighbor, entry);
    const isStrong = entry.phone || entry.name.isSure;
    if (entry.shape === 'sentence') return isAmong;
    const asIfStacked = { ...entry, lines: [entry.line, entry.line] };
    if (![entry, asIfStacked].some((one) => usual.has(looksOf(one))))
      return isStrong && (isAmong || (isBeside && !entry.hasLead));
    const continuesList = markOf(entry) && (isStrong || !entry.name.isFull);
    return isAmong || isBeside || continuesList;
  }
  for (const order of [alike, [...alike].reverse()])
    order.forEach((one, at) => belongs(one, order[at - 1]) && members.add(one));
  return members;
}
