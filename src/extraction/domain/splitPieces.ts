import { foldText } from '@/lib/domain/foldText';
import type { Span } from './findLabels';
import { bareForm, COURTESY_TITLES } from './words/alphabeticNames';
import { OFTEN_NAMES } from './words/alphabeticWords';
import { CLOSING, OPENING, readWords } from './words/readWords';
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
  /** Where it shares brackets with other pieces: where they open, and how it is written without the others. */
  inNote?: { start: number; alone: string };
}

const TITLES_KEY = '/titles';

const PUNCTUATION = `-/_|,:;@~·•–—／｜：、， ${OPENING}${CLOSING}`;
const UNBRACKETED = `[^${OPENING}${CLOSING}]`;
const bracketed = (inside: string) => `[${OPENING}](?:${inside})*[${CLOSING}]`;
// A note in brackets, which may hold another, a word (3-2 and she/her are one each), or a bracket whose partner is beyond the name.
const PART = new RegExp(
  `${bracketed(`${UNBRACKETED}|${bracketed(UNBRACKETED)}`)}|(?:\\d[-/:](?=\\d)|[a-z][-/_@](?=[a-z])|[^${PUNCTUATION}])+|[${OPENING}${CLOSING}]`,
  'gu',
);
const NOTE = new RegExp(`^[${OPENING}].+[${CLOSING}]$`, 'u');
const LONE_BRACKET = new RegExp(`^[${OPENING}${CLOSING}]$`, 'u');
const NOT_IN_A_KEY = new RegExp(`[${PUNCTUATION}]|\\ufe0f`, 'gu');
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

/** A piece without its separator. */
interface Part extends Span {
  isTitle: boolean;
  /** The brackets that it shares with other parts. */
  note?: Span;
}

function findParts(original: string, span: Span): Part[] {
  const textOf = ({ start, end }: Span) => original.slice(start, end);
  if (!textOf(span).trim()) return [];
  const words = readWords(original);
  const titles = words.filter(readsAsTitle);
  const standsAlone = (part: Part) =>
    part.note || LONE_BRACKET.test(textOf(part));

  /** (전)한빛전자, Morgan Stanley, VP of Sales and Sales Manager, but not "인사팀 대리" or "Acme CEO". */
  function belongTogether(left: Part, right: Part): boolean {
    if (standsAlone(left) || standsAlone(right)) return false;
    const seam = original.slice(left.end - 1, right.start + 1);
    if (left.end < right.start && !SPACED_WORDS.test(seam)) return false;
    if (left.isTitle === right.isTitle) return true;
    return left.isTitle
      ? TITLE_GOES_ON.test(original.slice(left.start, right.end + 1))
      : /^\w[a-z]/.test(textOf(right)) &&
          words.some(({ kind, end }) => kind === 'label' && end === left.end);
  }

  const parts: Part[] = [];
  for (const { 0: text, index } of textOf(span).matchAll(PART)) {
    const start = span.start + index;
    const end = start + text.length;
    const isTitle = titles.some((one) => start < one.end && one.end <= end);
    const part = { start, end, isTitle };
    // Keeping the title of (한빛전자 과장) must not keep the firm.
    const inside =
      isTitle && NOTE.test(text)
        ? findParts(original, { start: start + 1, end: end - 1 })
        : [];
    const last = parts.at(-1);
    if (inside.some((one) => !one.isTitle))
      parts.push(...inside.map((one) => ({ ...one, note: part })));
    else if (last && belongTogether(last, part))
      Object.assign(last, { end, isTitle: last.isTitle || isTitle });
    else parts.push(part);
  }
  return parts.length > 0 ? parts : [{ ...span, isTitle: false }];
}

/** The pieces on both sides of the name, in a span of the text that holds no saved label. */
export function splitPieces(original: string, span: Span, name: Span): Piece[] {
  const before = findParts(original, { start: span.start, end: name.start });
  const after = findParts(original, { start: name.end, end: span.end });
  const textOf = ({ start, end }: Span) => original.slice(start, end).trim();
  // The brackets around the name stay or go together.
  const brackets = [...before, ...after]
    .map(textOf)
    .filter((text) => LONE_BRACKET.test(text));

  function toPiece(part: Part, from: number, to: number): Piece {
    const own = textOf(part);
    const text = brackets.includes(own) ? brackets.join('') : own;
    return {
      text,
      kind: part.isTitle ? 'title' : 'other',
      key: part.isTitle ? TITLES_KEY : keyOf(text),
      side: part.start < name.start ? 'before' : 'after',
      inNote: part.note && aloneIn(original, part.note, text),
      ...placeOf(original, from, to),
    };
  }

  // A separator goes with the piece that it joins on, and a note's brackets with its outer pieces.
  const outline = (part: Part, neighbor?: Part) =>
    (part.note !== neighbor?.note && part.note) || part;
  const starts = before.map((part, at) =>
    at === 0 ? span.start : outline(part, before[at - 1]).start,
  );
  const ends = after.map((part, at) =>
    at === after.length - 1 ? span.end : outline(part, after[at + 1]).end,
  );
  return [
    ...before.map((part, at) =>
      toPiece(part, starts[at] ?? 0, starts[at + 1] ?? name.start),
    ),
    ...after.map((part, at) =>
      toPiece(part, ends[at - 1] ?? name.end, ends[at] ?? 0),
    ),
  ];
}

function aloneIn(original: string, { start, end }: Span, text: string) {
  const spaceAt = (at: number) => (original[at] === ' ' ? ' ' : '');
  const note = original.charAt(start) + text + original.charAt(end - 1);
  return { start, alone: spaceAt(start - 1) + note + spaceAt(end) };
}
