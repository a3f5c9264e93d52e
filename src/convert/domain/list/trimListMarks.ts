import type { Entry } from './entry';
import { peel, type Wrapping } from './lines/peel';
import type { ListSettings } from './pastedList';
import { mostly } from './tally';

const BARE_NUMBER: Wrapping = [/^\d{1,3}[ ,/|]+(?=\p{L})/u, /$/];
/** What is left at a line's end where others have their number. */
const NO_NUMBER: Wrapping = [
  /^(?=\p{L})/u,
  /[ ,;:/(-]{1,4}(?:(?:번호|연락처)? ?(?:없음|미정|모름)|TBD|N\/A|none|(?:no|need) (?:phone|number))\)?$| ?[,;/-]?$/i,
];
const LAST_COLON: Wrapping = [/^/, /:?$/];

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
  const wrappings = [NO_NUMBER];
  if (isCounted(entries)) wrappings.unshift(BARE_NUMBER);
  if (
    mostly(entries, ({ phone, lines }) => phone && lines[0]?.body.includes(':'))
  )
    wrappings.push(LAST_COLON);
  return entries.map((entry) => {
    const { text, marks } = peel(entry.text, settings, wrappings);
    return { ...entry, text: text.trim(), marks: [...entry.marks, ...marks] };
  });
}
