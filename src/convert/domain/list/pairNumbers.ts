import { asAside, type Entry } from './entry';
import { hasLetter, holdsFullName, isLikelyName, mayBeSomeone } from './names';
import type { ListSettings } from './pastedList';
import { best, isVaried, mostly } from './tally';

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

function splitBefore(
  entries: Entry[],
  opens: (entry: Entry, previous: Entry) => unknown,
) {
  const blocks: Entry[][] = [];
  entries.forEach((entry, index) => {
    const previous = entries[index - 1];
    if (!previous || opens(entry, previous)) blocks.push([]);
    blocks.at(-1)?.push(entry);
  });
  return blocks;
}

/** No pair spans two senders, nor a blank line unless that would leave a number by itself. */
function findBlocks(entries: Entry[]): Entry[][] {
  return splitBefore(
    entries,
    (entry, previous) => senderOf(entry) !== senderOf(previous),
  ).flatMap((turn) => {
    const blocks = splitBefore(
      turn,
      ({ lines: [line] }, previous) =>
        line?.followsGap && line !== previous.lines[0],
    );
    return blocks.some((block) => block.every(isLoneNumber)) ? [turn] : blocks;
  });
}

function findRuns(block: Entry[], isName: (entry: Entry) => boolean): Run[] {
  const before = block.slice(0, block.findIndex(isLoneNumber));
  const after = block.slice(block.findLastIndex(isLoneNumber) + 1);
  const numbersLead =
    after.some(isLoneName) &&
    !before.some(
      (entry) => entry.phone || isName(entry) || mayBeSomeone(entry.text),
    );
  // Odd words on top may be a title or the first name, and a wrong guess shifts every number.
  if (numbersLead && before.some(isLoneName)) return [];
  const ordered = block.filter((entry) => !isLoneDetail(entry));
  if (numbersLead) ordered.reverse();

  return splitBefore(ordered, (entry, previous) =>
    isLoneNumber(previous) ? !isLoneNumber(entry) : !isLoneName(previous),
  )
    .map((run) => ({
      names: run.filter(isLoneName),
      numbers: run.filter(isLoneNumber),
    }))
    .filter(({ names, numbers }) => names.length > 0 && numbers.length > 0);
}

/** In "name, department, number", the line next to the number is not the person. */
function countLinesBetween(runs: Run[], settings: ListSettings): number {
  const blocks = runs.map(({ names }) => names);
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
  const runs = findBlocks(entries).flatMap((block) => findRuns(block, isName));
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
