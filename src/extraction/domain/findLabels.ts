import {
  splitTemplate,
  type TemplateLabel,
} from '@/categories/domain/template';

export interface Span {
  start: number;
  end: number;
}

/** A template's label as found in a text. The span is what it leaves. */
export interface LabelCut extends Span {
  label: Label;
}

interface Label extends TemplateLabel {
  /** Without its spaces. */
  length: number;
  ignoresCase: boolean;
  before: Side;
  after: Side;
}

/** One side of a label, read from the outer edge of the text towards the name. */
interface Side {
  characters: string[];
  step: 1 | -1;
  /** The template has a space between the name and a letter or digit. */
  needsSpace: boolean;
}

// These belong to the character before them, so a name cannot start with one.
const STARTS_ATTACHED = /^[\p{M}\u200d\u{1f3fb}-\u{1f3ff}]/u;
const ONLY_WORDS = /^(?:\p{L}\p{M}*|[\p{Nd} ])*$/u;

const isDigit = (character = '') => /\p{Nd}/u.test(character);
// An emoji is the same label with or without its variation selector.
const isSelector = (character?: string) =>
  character === '\ufe0f' || character === '\ufe0e';
const isOptional = (character?: string) =>
  character === ' ' || isSelector(character);
const required = (text: string) =>
  text.split('').filter((character) => !isOptional(character));

function compile(template: string): Label[] {
  const { prefix = '', suffix = '' } = splitTemplate(template) ?? {};
  const before: Side = {
    characters: required(prefix),
    step: 1,
    needsSpace: /(?:\p{L}\p{M}*|\p{Nd}) $/u.test(prefix),
  };
  const after: Side = {
    characters: required(suffix).reverse(),
    step: -1,
    needsSpace: /^ [\p{L}\p{Nd}]/u.test(suffix),
  };
  const length = before.characters.length + after.characters.length;
  const ignoresCase = !ONLY_WORDS.test(prefix + suffix);
  return length ? [{ prefix, suffix, length, ignoresCase, before, after }] : [];
}

const compiled = new WeakMap<readonly string[], Label[]>();

/** The longest first. Compiled once a list, since every keystroke needs them. */
function labelsOf(templates: readonly string[]): Label[] {
  const labels =
    compiled.get(templates) ??
    templates.flatMap(compile).sort((a, b) => b.length - a.length);
  compiled.set(templates, labels);
  return labels;
}

/** The index of the name's outermost character once this side is off, or null if the text lacks it. */
function findNameEdge(
  text: string,
  edge: number,
  { characters, step, needsSpace }: Side,
  ignoresCase: boolean,
): number | null {
  if (characters.length === 0) return edge;

  let index = edge;
  for (const expected of characters) {
    while (isOptional(text[index])) index += step;
    const actual = text[index];
    if (
      actual !== expected &&
      !(ignoresCase && actual?.toLowerCase() === expected.toLowerCase())
    )
      return null;
    index += step;
  }
  if (step === 1 && isSelector(text[index])) index += 1;

  if (text[index] === ' ') return index + step;
  const splitsNumber = isDigit(text[index]) && isDigit(text[index - step]);
  return needsSpace || splitsNumber ? null : index;
}

/** Each label that stands around this span of cleaned text, the longest first. */
export function findLabels(
  text: string,
  span: Span,
  templates: readonly string[],
): LabelCut[] {
  const cuts: LabelCut[] = [];
  for (const label of labelsOf(templates)) {
    const { before, after, ignoresCase } = label;
    const start = findNameEdge(text, span.start, before, ignoresCase);
    if (start === null) continue;
    const last = findNameEdge(text, span.end - 1, after, ignoresCase);
    if (last === null || start > last) continue;
    if (label.prefix && STARTS_ATTACHED.test(text.slice(start, start + 2)))
      continue;
    cuts.push({ start, end: last + 1, label });
  }
  return cuts;
}
