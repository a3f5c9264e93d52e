import { asAside, type Entry } from './entry';
import { hasLetter, holdsFullName, isLikelyName } from './names';
import type { ListSettings } from './pastedList';
import { best, isVaried, mostly } from './ranking';

const MAX_LINES_OF_A_PERSON = 5;

const isLoneNumber = ({ text, phone, place }: Entry) =>
  !text && !!phone && place === 'line';
const isLoneName = ({ text, phone }: Entry) => hasLetter(text) && !phone;
// An address or a student number between a name and its phone number.
const isLoneDetail = ({ text, phone, extras, place }: Entry) =>
  !text &&
  !phone &&
  extras.some((extra) => place === 'line' || /^\d+$/.test(extra.text));
const senderOf = (entry?: Entry) => entry?.lines[0]?.sender;

/** A run of names that lack a number, and the run of lone numbers that follows it. */
interface Run {
  names: Entry[];
  numbers: Entry[];
}

function findRuns(entries: Entry[]): Run[] {
  let run: Run = { names: [], numbers: [] };
  const runs = [run];
  entries.forEach((entry, index) => {
    const goesOn = isLoneName(entry)
      ? run.numbers.length === 0
      : isLoneNumber(entry) || isLoneDetail(entry);
    if (!goesOn || senderOf(entry) !== senderOf(entries[index - 1]))
      runs.push((run = { names: [], numbers: [] }));
    if (isLoneName(entry)) run.names.push(entry);
    if (isLoneNumber(entry)) run.numbers.push(entry);
  });
  return runs.filter(({ numbers }) => numbers.length > 0);
}

/** Each message, or each block between blank lines, shows whether numbers come before names. */
function comesFirst(entries: Entry[], isName: (entry: Entry) => boolean) {
  const blocks: Entry[][] = [];
  for (const entry of entries) {
    const [line] = entry.lines;
    if (line?.followsGap || line?.frame) blocks.push([]);
    if (isLoneNumber(entry) || isLoneName(entry)) blocks.at(-1)?.push(entry);
  }
  return mostly(
    blocks.filter((block) => block.length > 1 && block.some(isLoneNumber)),
    (block) =>
      !block.slice(0, block.findIndex(isLoneNumber)).some(isName) &&
      block
        .slice(block.findLastIndex(isLoneNumber) + 1)
        .some(block[0]?.phone ? isLoneName : isName),
  );
}

/** In "name, department, number", the line next to the number is not the person. */
function countLinesBetween(runs: Run[], settings: ListSettings): number {
  const blocks = runs
    .map(({ names }) => names)
    .filter((names) => names.length > 0);
  const depth = Math.min(
    MAX_LINES_OF_A_PERSON,
    ...blocks.map((names) => names.length),
  );
  const counts = Array.from({ length: depth }, (_, count) => count);
  return (
    best(counts, (count) => {
      const row = blocks.flatMap((names) => names.at(-1 - count) ?? []);
      const texts = row.map(({ text }) => text);
      const isNames = mostly(
        texts,
        (text) => isLikelyName(text, settings) || holdsFullName(text, settings),
      );
      const opensBlocks =
        row.length > 1 && row.every(({ lines }) => lines[0]?.followsGap);
      return isNames ? 1 + Number(isVaried(texts)) + Number(opensBlocks) : 0;
    }) ?? 0
  );
}

/** Someone whose whole turn in a chat is a number has given their own. */
function nameAfterSender(entry: Entry, index: number, all: Entry[]): Entry {
  const sender = senderOf(entry) ?? '';
  const isAlone = ![all[index - 1], all[index + 1]]
    .map(senderOf)
    .includes(sender);
  return isLoneNumber(entry) && isAlone && hasLetter(sender)
    ? { ...entry, text: sender.replace(/^~/, '').trim() }
    : entry;
}

/** Gives a number that has a line to itself to the name beside it, or to nobody if that is unclear. */
export function pairNumbers(entries: Entry[], settings: ListSettings): Entry[] {
  if (!entries.some(isLoneNumber)) return entries;
  const isName = ({ text }: Entry) => holdsFullName(text, settings);
  const isReversed = comesFirst(entries, isName);
  const runs = findRuns(isReversed ? [...entries].reverse() : entries);
  const between = countLinesBetween(runs, settings);

  const changed = new Map<Entry, Entry[]>();
  const join = (name: Entry, number: Entry) => {
    changed.set(number, []);
    changed.set(name, [
      {
        ...name,
        phone: number.phone,
        writtenPhone: number.writtenPhone,
        lines: [...name.lines, ...number.lines],
        extras: [...name.extras, ...number.extras],
      },
    ]);
  };

  for (const { names, numbers } of runs) {
    const full = names.filter(isName);
    const column = names.length === numbers.length ? names : full;
    const [number] = numbers;
    const owner = names.at(-1 - between);

    if (numbers.length > 1 && full.length > 1) {
      // A column of names pasted above its column of numbers.
      if (runs.length === 1 && column.length === numbers.length)
        numbers.forEach((each, index) => join(column[index] ?? each, each));
    } else if (number && owner) {
      join(owner, number);
      for (const line of names.slice(names.length - between))
        changed.set(line, [asAside(line)]);
    }
  }
  return entries
    .flatMap((entry) => changed.get(entry) ?? entry)
    .map(nameAfterSender);
}
