import { asAside, type Entry } from './entry';
import {
  hasHangul,
  holdsFullName,
  isLikelyName,
  mayBeSomeone,
  withoutLabel,
} from './names';
import type { ListSettings } from './pastedList';
import { mean } from './tally';

// Makes a sentence of what could be a name: "Will do".
const SMALL_WORD = / (?:you|me|it|is|do|too?|the|for|in|be|good|there)(?: |$)/;

/** A title or header in unknown words is the one line that lacks what all the others have. */
function isTitleOf(
  rest: Entry[],
  { text, extras }: Entry,
  settings: ListSettings,
) {
  const [next] = rest;
  if (!next) return false;
  if (/^\(?[1①](?!\d)/.test(next.marks[0] ?? '')) return true;
  const allHaveNumbers =
    rest.length > 1 &&
    rest.every(({ phone, lines }) => phone && lines.length === 1);
  if (holdsFullName(text, settings)) {
    // Any two capitalised words read as a name, so only the blank line tells.
    const gaps = rest.filter(({ lines }) => lines[0]?.followsGap);
    return (
      allHaveNumbers &&
      !hasHangul(text) &&
      gaps.length === 1 &&
      gaps[0] === next
    );
  }
  return mayBeSomeone(text)
    ? allHaveNumbers && extras.length > next.extras.length
    : rest.every((other) => other.phone || isLikelyName(other.text, settings));
}

/** Where people come with a number, a bullet or cells, a line with none must read as a name. */
export function dropStrays(entries: Entry[], settings: ListSettings): Entry[] {
  const isMarked = ({ phone, marks, place, lines }: Entry) =>
    !!phone ||
    place === 'heading' ||
    marks.some((mark) => lines[0]?.body.startsWith(mark));
  const named = entries.filter(({ text }) => text);
  const isChat = entries.some(({ lines }) => lines[0]?.sender);
  const isMarkedList = mean(named, isMarked) >= 0.5;

  const isStray = (entry: Entry) => {
    const { text, extras } = entry;
    if (isMarked(entry) || withoutLabel(text, settings) !== text) return false;
    if (isChat) return SMALL_WORD.test(text) || !holdsFullName(text, settings);
    if (entry === named[0] && isTitleOf(named.slice(1), entry, settings))
      return true;
    return isMarkedList && extras.length === 0 && !mayBeSomeone(text);
  };
  return entries.map((entry) =>
    entry.text && isStray(entry) ? asAside(entry) : entry,
  );
}
