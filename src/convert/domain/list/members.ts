import { KOREAN_VOCABULARY } from '@/extraction/domain/words/koreanWords';
import { groupInto } from '@/lib/domain/groupInto';
import { hasHangul } from './clues';
import { hasRepeats, isFramed, mean, most, type Entry } from './records';
import { speaksOfList } from './sentences';

const MAX_STRAYS = 2;
const NEARLY_ALL = 0.75;
const HEADING = /:$|^[#[<【]|^\*\S/;
// Among people with numbers: a line of a chat that has no stamps, `Date: 12 June`, `NO GAME`.
const REMARK = /^[^\t:,]+: [^\d ]+ \D|^\S+ ?: \d\d?(?:월|[ /])|\d - [A-Z ]+$/;

/** List numbers are all one kind of mark, and so are the bullets of one depth. */
function markOf({ shape, line: { mark } }: Entry): string {
  if (shape === 'run') return '';
  return /[\d①-⑳]/.test(mark) ? '1' : mark.replace(/[^\s#※].*/, '-');
}

// Records are compared in three degrees of detail.
const formOf = (entry: Entry) =>
  isFramed(entry) ? 'framed' : `${markOf(entry)} ${entry.lines.length > 1}`;
const looksOf = (entry: Entry) => `${formOf(entry)} ${!!entry.hasLead}`;
const layoutOf = (entry: Entry) =>
  markOf(entry) + entry.cells.map(({ column, text }) => text && column).join();

const touches = (one?: Entry, other?: Entry) =>
  [one?.lines[0], one?.lines.at(-1)].some((a) =>
    other?.lines.some(
      (b) => a?.block === b.block && Math.abs(a.index - b.index) <= 1,
    ),
  );

/** A street's name reads like a person's, but has its digits beside it. */
function holdsName(entry: Entry, sign: 'isFull' | 'isPossible') {
  const { name, phone, line } = entry;
  if (isFramed(entry) || (phone && name.weight > 0)) return true;
  const digits = name.isFull ? /\b\d{3,5}\b/ : /\d{3}/;
  const isStreet = !name.isSure && !line.mark && digits.test(line.text);
  return name[sign] && (name.isFull || name.isPlain) && !isStreet;
}

const isClear = (one: Entry) => isFramed(one) || one.phone || one.name.isSure;

/** Kit, groceries and agendas read like rare names, but have times, or items that can be no name. */
function mayBePeople(group: Entry[]): boolean {
  // One word beside every number is a label, such as a town.
  if (group.every(({ name }) => name === group[0]?.name && !name.isSure))
    return false;
  if (!group[1] || group.some(isClear)) return group.length > 1;
  const [, ...names] = group.flatMap(({ name }) => (name.text ? name : []));
  if (mean(names, (one) => !one.hasKnownPart) < NEARLY_ALL) return true;
  if (most(group, ({ line }) => /^\d\d?:\d\d/.test(line.text))) return false;
  const areFull = mean(names, (one) => one.isFull) >= NEARLY_ALL;
  return areFull || names.every((one) => one.isPossible);
}

/** The records that repeat a shape and mostly hold names. A weaker sign counts only where there is no clearer one. */
function findRepeating(entries: Entry[]): Entry[] {
  const framed = entries.filter(isFramed);
  const loose = entries.filter((one) => !isFramed(one));
  let section = 0;
  const marked = groupInto(loose, (entry) => {
    if (!/[-1]/.test(markOf(entry))) section += 1;
    return markOf(entry) + section;
  });
  const listed = loose.filter(({ shape }) => shape !== 'sentence');
  const runs = listed.filter(({ shape }) => shape === 'run');
  const sure = listed.filter(({ name }) => name.isSure && name.isPlain);
  const shapes = [
    [framed, listed.filter(({ phone }) => phone), ...marked.values()],
    runs.length > 0 ? [[...runs, ...sure]] : [],
    [loose],
  ];

  const lists = (['isFull', 'isPossible'] as const).flatMap((sign) => {
    const isList = (group: Entry[]) =>
      mayBePeople(group) && most(group, (one) => holdsName(one, sign));
    return shapes.map((groups) => groups.filter(isList).flat());
  });
  if (sure[1]) lists.push(listed.filter(({ name }) => name.isFull));
  const clear = [...lists, framed].find((list) => list.some(isClear));
  return clear ?? lists.find((list) => list.length > 0) ?? [];
}

/** A bullet, a stamp, a run or the other cells of a row speak for a name that has no number. */
const hasCompany = ({ shape, cells, line, name }: Entry) =>
  shape === 'row'
    ? name.isPlain && cells.some(({ text, role }) => text && role !== 'name')
    : shape !== 'line' || (line.mark && !line.text.endsWith(':'));

/** 무하마드, but not 동아리방, which holds a known word. */
const isUnknownHangul = (text: string) =>
  /^[가-힣]{3,}$/.test(text) &&
  [...text].every((_, at) =>
    [2, 3].every(
      (length) => !KOREAN_VOCABULARY.has(text.slice(at, at + length)),
    ),
  );

/** The entries that read enough like the repeating ones to be people. */
function findAlike(entries: Entry[], repeating: Set<Entry>): Entry[] {
  const list = [...repeating].filter(({ name }) => name.isPossible);
  const areFull = most(list, ({ name }) => name.isFull);
  const areBare = most(list, (one) => !one.phone && !hasCompany(one));
  const allHaveNumbers = list[1] && list.slice(1).every((one) => one.phone);
  const areDense = hasRepeats(list, ({ line }) => line.block);
  const full = groupInto(list, (one) => one.name.isFull && layoutOf(one));
  const isLaidOutAlike = (entry: Entry) => full.get(layoutOf(entry))?.[1];

  // A foreign name reads like none, but has the others' bullet or stands between them.
  const fitsByShapeAlone = (entry: Entry, at: number) =>
    isUnknownHangul(entry.name.text) &&
    isLaidOutAlike(entry) &&
    (entry.line.mark || (entries[at - 1]?.phone && entries[at + 1]?.phone));

  function mayBeHeading(entry: Entry, above?: Entry, below?: Entry): boolean {
    if (HEADING.test(entry.line.source) || (entry.hasLead && !areBare))
      return true;
    if (above?.name.text && touches(above, entry)) return false;
    const isUnlike = areFull && !entry.cells[1] && !isLaidOutAlike(entry);
    return isUnlike || (touches(entry, below) ? !areBare : areDense);
  }

  return entries.filter((entry, at) => {
    const { name, phone, shape, line, cells } = entry;
    if (phone && isFramed(entry)) return name.text;
    if (phone) return name.weight > 0 || fitsByShapeAlone(entry, at);
    const isNote = shape === 'line' && !entry.hasLead && REMARK.test(line.text);
    if (shape === 'sentence' || (isNote && !areBare)) return false;
    if (allHaveNumbers && at === 0 && entry.hasLead && !line.mark) return false;
    // `24 박찬` is too short to be sure, but is laid out as full names are.
    if (cells[1] && isLaidOutAlike(entry)) return name.weight > 0;

    const isVouchedFor = !areBare && hasCompany(entry) && repeating.has(entry);
    const isApart = mayBeHeading(entry, entries[at - 1], entries[at + 1]);
    if (!isVouchedFor && (isApart || !name.isPlain))
      return areFull ? name.isSure : name.isLikely;
    // Korean names are short, and a foreign one in Hangul reads like nothing.
    if (areFull && (!hasHangul(name.text) || cells[1]))
      return isVouchedFor ? name.isPossible : name.isLikely;
    return isVouchedFor && name.isPlain ? name.weight > 0 : name.isPossible;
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
  const isSigned = signOff?.shape === 'sentence' && !touches(earlier, signOff);
  const writer = isSigned && last?.shape === 'line' && !last.line.mark && last;
  const rest = entries.filter((one) => one !== writer && !one.isDoubtful);
  return rest.filter((one) => isFramed(one) || !speaksOfList(one.line.text));
}

/** Stage 4: the records that fit the list. */
export function findMembers(entries: Entry[]): Set<Entry> {
  const candidates = withoutAsides(entries);
  const repeating = new Set(findRepeating(candidates));
  const alike = findAlike(candidates, repeating);
  const fromTop = withoutStrays(alike.filter((one) => repeating.has(one)));
  const core = withoutStrays(fromTop.reverse()).reverse();
  // A signature has a name or two, and no two of one form.
  const isList =
    hasRepeats(core, formOf) || core.filter((one) => one.name.isSure)[1];
  if (!isList && !core.some(isFramed)) return new Set();

  // Someone who lacks the number or the bullet of the others may still stand among or beside them.
  const members = new Set(core);
  const usual = new Set(core.map(looksOf));
  const areFull = most(core, ({ name }) => name.isFull);
  const [top = 0, bottom = 0] = [core[0]?.line.index, core.at(-1)?.line.index];
  function belongs(entry: Entry, neighbor = entry) {
    const { name, phone, line, shape, hasLead } = entry;
    const isAmong = line.index > top && line.index < bottom;
    const isBeside = members.has(neighbor) && touches(neighbor, entry);
    const isStrong = phone || (name.isSure && (name.isPlain || isAmong));
    if (shape === 'sentence') return isAmong;
    const asIfStacked = { ...entry, lines: [line, line] };
    if (![entry, asIfStacked].some((one) => usual.has(looksOf(one))))
      return isStrong && (isAmong || (isBeside && !hasLead && name.isPlain));
    const goesOn = markOf(entry) && (isStrong || name.isFull === areFull);
    return isAmong || isBeside || goesOn;
  }
  for (const order of [alike, [...alike].reverse()])
    order.forEach((one, at) => belongs(one, order[at - 1]) && members.add(one));
  return members;
}
