import type { Entry } from './entry';
import { BARE_NUMBER, NO_NUMBER, peel } from './lines/peel';
import type { ListSettings } from './pastedList';
import { mostly } from './ranking';

/** Bare numbers are list numbers if they count up from 1. Otherwise they are labels: `23 류하은`. */
function isCounted(entries: Entry[]): boolean {
  const numbers = entries
    .filter(({ text }) => BARE_NUMBER[0].test(text))
    .map(({ text }) => parseInt(text, 10));
  return (
    numbers[0] === 1 &&
    mostly(numbers.slice(1), (next, index) => next - 1 === numbers[index])
  );
}

/** Takes off what only a list shows to be no part of a name. */
export function trimListMarks(
  entries: Entry[],
  settings: ListSettings,
): Entry[] {
  const wrappings = isCounted(entries) ? [BARE_NUMBER, NO_NUMBER] : [NO_NUMBER];
  return entries.map((entry) => {
    const { text, marks } = peel(entry.text, settings, wrappings);
    return { ...entry, text: text.trim(), marks: [...entry.marks, ...marks] };
  });
}
