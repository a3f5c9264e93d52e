import { foldText } from '@/lib/domain/foldText';
import type { Span } from './findLabels';
import { bareForm, COURTESY_TITLES } from './words/alphabeticNames';
import { OFTEN_NAMES } from './words/alphabeticWords';
import { readWords } from './words/readWords';
import { isTitle, type Word } from './words/word';

/** Something that the user typed beside a person's name. Its span is what to strike out. */
export interface Piece extends Span {
  /** A `label` is a saved template's, and a `repeat` the target's own a second time, which is never kept. */
  kind: 'label' | 'title' | 'other' | 'repeat';
  /** The same for this piece in every name. */
  key: string;
  text: string;
  side: 'before' | 'after';
  /** With the separator and space that join it on. */
  written: string;
}

export const TITLES_KEY = '/titles';

const PAIRS = [
  '()',
  '[]',
  '{}',
  '<>',
  '（）',
  '［］',
  '【】',
  '「」',
  '『』',
  '〈〉',
  '《》',
];
const OPENING = '(\\[{<（［【「『〈《';
const CLOSING = ')\\]}>）］】」』〉》';
const PUNCTUATION = `-/_|,:;@~·•–—／｜：、， ${OPENING}${CLOSING}`;
// A note in brackets, a word (3-2 and she/her are one each), or a bracket whose partner is beyond the name.
const PART = new RegExp(
  `[${OPENING}][^${CLOSING}]*[${CLOSING}]+|(?:\\d[-/:](?=\\d)|[a-z][-/_@](?=[a-z])|[^${PUNCTUATION}])+|[${OPENING}${CLOSING}]`,
  'g',
);
const NOT_IN_A_KEY = new RegExp(`[${PUNCTUATION}]|\\ufe0f`, 'g');
const TITLE_GOES_ON = / of |^(?:senior|chief|head|lead|assistant) /i;
const SPACED_WORDS = /[\p{Ll}\p{Lu}&.] [\p{Ll}\p{Lu}&]/u;

export const keyOf = (text: string) =>
  foldText(text).replace(NOT_IN_A_KEY, '') || text;

export function placeOf(original: string, from: number, to: number) {
  const written = original.slice(from, to);
  const start = to - written.trimStart().length;
  return { written, start, end: start + written.trim().length };
}

/** Away from the name, Nurse and Dr. can only be titles. */
function readsAsTitle(word: Word): boolean {
  const bare = bareForm(word.text);
  return (
    isTitle(word) ||
    OFTEN_NAMES.get(bare) === 'title' ||
    COURTESY_TITLES.has(bare)
  );
}

/** The pieces in a span of the text that holds no saved label. */
export function splitPieces(
  original: string,
  span: Span,
  side: Piece['side'],
): Piece[] {
  const textOf = ({ start, end }: Span) => original.slice(start, end);
  if (!textOf(span).trim()) return [];
  const words = readWords(original);
  const titles = words.filter(readsAsTitle);
  const holdsTitle = ({ start, end }: Span) =>
    titles.some((title) => start < title.end && title.end <= end);

  /** (전)한빛전자, Morgan Stanley, VP of Sales and Sales Manager, but not "인사팀 대리" or "Acme CEO". */
  function belongTogether(left: Span, right: Span): boolean {
    const seam = original.slice(left.end - 1, right.start + 1);
    if (left.end < right.start && !SPACED_WORDS.test(seam)) return false;
    if (holdsTitle(left) === holdsTitle(right)) return true;
    return holdsTitle(left)
      ? TITLE_GOES_ON.test(original.slice(left.start, right.end + 1))
      : /^\w[a-z]/.test(textOf(right)) &&
          words.some(({ kind, end }) => kind === 'label' && end === left.end);
  }

  const parts: Span[] = [];
  for (const { 0: text, index } of textOf(span).matchAll(PART)) {
    const start = span.start + index;
    const part = { start, end: start + text.length };
    const last = parts.at(-1);
    if (last && belongTogether(last, part)) last.end = part.end;
    else parts.push(part);
  }

  return (parts.length > 0 ? parts : [span]).map((part, index) => {
    // A separator goes with the piece that it joins on.
    const [from, to] =
      side === 'before'
        ? [
            index > 0 ? part.start : span.start,
            parts[index + 1]?.start ?? span.end,
          ]
        : [
            parts[index - 1]?.end ?? span.start,
            parts[index + 1] ? part.end : span.end,
          ];

    const own = textOf(part).trim();
    const text = PAIRS.find((pair) => pair.includes(own)) ?? own;
    const kind = holdsTitle(part) ? 'title' : 'other';
    const key = kind === 'title' ? TITLES_KEY : keyOf(text);
    return { kind, key, text, side, ...placeOf(original, from, to) };
  });
}
