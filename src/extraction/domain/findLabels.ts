import {
  MAX_TEMPLATE_LENGTH,
  splitTemplate,
  type TemplateLabel,
} from '@/categories/domain/template';
import { escapePattern } from '@/lib/domain/foldText';
import { oncePerObject } from '@/lib/domain/oncePerObject';

export interface Span {
  start: number;
  end: number;
}

interface Label extends TemplateLabel {
  /** Without its spaces. */
  length: number;
  /** In lower case. A text that lacks one is passed over without running the patterns. */
  characters: string[];
  before: RegExp;
  after: RegExp;
}

/** A template's label as found in a text. The span is what it leaves. */
export interface LabelCut extends Span {
  label: Label;
}

// Spaces inside a label are optional, and so is an emoji's variation selector.
const REQUIRED = /[^ \ufe0e\ufe0f]/gu;
const PLAIN = /[!-~가-힣]/g;
const SELECTOR = '[\\ufe0e\\ufe0f]?';
const REACH = 4 * MAX_TEMPLATE_LENGTH;
// These belong to the character before them, so a name cannot start with one.
const STARTS_ATTACHED = /^[\p{M}\u200d\u{1f3fb}-\u{1f3ff}]/u;

const patternOf = (side: string) =>
  (side.match(REQUIRED) ?? [])
    .map((character) => escapePattern(character) + SELECTOR)
    .join(' ?');

function compile(template: string): Label[] {
  const { prefix = '', suffix = '' } = splitTemplate(template) ?? {};
  const length = (prefix + suffix).match(REQUIRED)?.length;
  if (!length) return [];

  // "Club/" matches "club/", but "ADA " leaves Ada Lovelace alone.
  const flags = /^(?:\p{L}\p{M}*|[\p{Nd} ])*$/u.test(prefix + suffix)
    ? ''
    : 'i';
  // A space between the name and a letter or digit is required.
  const gapBefore = /(?:\p{L}\p{M}*|\p{Nd}) $/u.test(prefix) ? ' ' : ' ?';
  const gapAfter = /^ [\p{L}\p{Nd}]/u.test(suffix) ? ' ' : ' ?';
  const before = new RegExp(`^${patternOf(prefix)}${gapBefore}`, flags);
  const after = new RegExp(`${gapAfter}${patternOf(suffix)}$`, flags);
  const characters = ((prefix + suffix).match(PLAIN) ?? []).map((one) =>
    one.toLowerCase(),
  );
  return [{ prefix, suffix, length, characters, before, after }];
}

const labelsOf = oncePerObject((templates: readonly string[]) =>
  templates.flatMap(compile).sort((a, b) => b.length - a.length),
);

/** Each label that stands around this span of cleaned text, the longest first. */
export function findLabels(
  text: string,
  span: Span,
  templates: readonly string[],
): LabelCut[] {
  const splitsNumber = (at: number) =>
    /\p{Nd}{2}/u.test(text.substring(at - 1, at + 1));
  // Only the ends are read, so a long text costs no more for each label than a short one.
  const head = text.slice(span.start, Math.min(span.end, span.start + REACH));
  const tail = text.slice(Math.max(span.start, span.end - REACH), span.end);

  const ends = (head + tail).toLowerCase();
  const isThere = (character: string) => ends.includes(character);
  const cuts: LabelCut[] = [];
  for (const label of labelsOf(templates)) {
    if (!label.characters.every(isThere)) continue;
    const before = label.before.exec(head);
    const after = before && label.after.exec(tail);
    if (!after) continue;
    const start = span.start + before[0].length;
    const end = span.end - after[0].length;
    const splitsSomething =
      splitsNumber(start) ||
      splitsNumber(end) ||
      (start > span.start &&
        STARTS_ATTACHED.test(text.slice(start, start + 2)));
    if (start < end && !splitsSomething) cuts.push({ start, end, label });
  }
  return cuts;
}
