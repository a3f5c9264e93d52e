import { formatName } from '@/categories/domain/formatName';
import {
  splitTemplate,
  type KnownTemplates,
} from '@/categories/domain/template';
import { hasLetter } from '@/lib/domain/cleanText';
import { extractName } from './extractName';
import { findLabels, type LabelCut, type Span } from './findLabels';
import { keyOf, placeOf, splitPieces, type Piece } from './splitPieces';
import { readStoredName } from './readName';
import { readWords } from './words/readWords';
import { isPersonWord, isTitle } from './words/word';

// Marks where a piece came off. Cleaned text has no line break of its own.
const GONE = '\n';
const GONE_BETWEEN_WORDS = /([\p{L}\p{Nd}.])\n+(?=[\p{L}\p{Nd}])/gu;

let lastTarget: readonly string[] = [];

/** The same list for the same target, so that it is compiled once for all rows. */
function listOf(target: string) {
  if (lastTarget[0] !== target) lastTarget = [target];
  return lastTarget;
}

/** A label on both sides of the name is two pieces with one key. */
function labelPieces(
  original: string,
  from: Span,
  { start, end, label }: LabelCut,
  kind: Piece['kind'],
): Piece[] {
  const text = [label.prefix, label.suffix].filter(Boolean).join('…').trim();
  const shared = { kind, key: keyOf(text), text };
  const sides: Piece[] = [
    { ...shared, side: 'before', ...placeOf(original, from.start, start) },
    { ...shared, side: 'after', ...placeOf(original, end, from.end) },
  ];
  return sides.filter(({ written }) => written);
}

/** As whole words if it can be: the second Dan of "Dance/Dan". */
function indexOfName(text: string, name: string): number {
  const at = text.indexOf(name);
  if (at === text.lastIndexOf(name)) return at;
  const words = readWords(text);
  const first = words.find(
    ({ start }) =>
      text.startsWith(name, start) &&
      words.some(({ end }) => end === start + name.length),
  );
  return first?.start ?? at;
}

/** With {name}님 saved, the 님 of 부장님 is still part of the title. */
const cutsTitle = (text: string, at: number) =>
  hasLetter(text.charAt(at)) &&
  readWords(text).some(
    (word) => isTitle(word) && word.start < at && at <= word.end,
  );

/** All that stands around `name` in cleaned text, in order. The target's own label stays, so it is no piece. */
export function findPieces(
  original: string,
  name: string,
  target: string,
  { current, former }: KnownTemplates,
): Piece[] {
  if (!name || name === original || !original.includes(name)) return [];

  const pieces: Piece[] = [];
  let span: Span = { start: 0, end: original.length };
  let hasTarget = false;
  const labelsIn = (templates: readonly string[]) =>
    findLabels(original, span, templates).filter(({ start, end }) =>
      original.slice(start, end).includes(name),
    );

  for (;;) {
    const [own] = labelsIn(listOf(target));
    const cut =
      own ??
      [current, former]
        .flatMap(labelsIn)
        .find(({ end }) => end === span.end || !cutsTitle(original, end));
    if (!cut) break;
    if (!own || hasTarget)
      pieces.push(
        ...labelPieces(original, span, cut, own ? 'repeat' : 'label'),
      );
    hasTarget ||= !!own;
    span = cut;
  }

  const start =
    span.start + indexOfName(original.slice(span.start, span.end), name);
  return pieces
    .concat(splitPieces(original, span, { start, end: start + name.length }))
    .sort((a, b) => a.start - b.start);
}

/** The new name: each kept piece on its side of `name`, and the target's label around them once. */
export function formatWithPieces(
  target: string,
  name: string,
  pieces: readonly (Piece & { isKept: boolean })[] = [],
): string {
  const isBrokenUp = (start: number) =>
    pieces.some(({ inNote, isKept }) => !isKept && inNote?.start === start);
  const written = (side: Piece['side']) =>
    pieces
      .filter((piece) => piece.side === side)
      .map(({ isKept, inNote, written }) => {
        if (!isKept) return GONE;
        return inNote && isBrokenUp(inNote.start) ? inNote.alone : written;
      })
      .join('');
  const joined = (written('before') + name + written('after'))
    .replace(GONE_BETWEEN_WORDS, '$1 ')
    .replaceAll(GONE, '');

  const { name: slot, doubt } = extractName(joined, listOf(target), 'typed');
  // 장모님 already ends in the label of {name}님, while 김태형 only seems to end in that of {name}형.
  const endsInLabel =
    doubt && slot.startsWith(doubt.cut) && isPersonWord(readWords(slot).pop());
  return formatName(target, endsInLabel ? doubt.cut : slot);
}

/** What stands in the template's slot, if the text is exactly in its format. */
export function slotOf(text: string, target: string): string | null {
  const { prefix = '', suffix = '' } = splitTemplate(target) ?? {};
  const slot = text.slice(prefix.length, text.length - suffix.length);
  return slot !== text && formatName(target, slot) === text ? slot : null;
}

/** Whether cleaned text has the target's label, exactly and only once. */
export function isInFormat(text: string, target: string): boolean {
  const slot = slotOf(text, target);
  return (
    slot !== null && extractName(slot, listOf(target), 'typed').name === slot
  );
}

/** The person inside cleaned text, or all of it but saved labels where the app is unsure. */
export function personIn(text: string, templates: KnownTemplates): string {
  const { suggestion, whole } = readStoredName(text, templates);
  return suggestion ?? whole;
}

/** The person inside a text, if it is in the format. */
export function nameInFormat(
  text: string,
  target: string,
  templates: KnownTemplates,
): string | null {
  const slot = isInFormat(text, target) && slotOf(text, target);
  return slot ? personIn(slot, templates) : null;
}
