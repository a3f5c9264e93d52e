import { splitTemplate } from '@/categories/domain/template';
import { isDigit, isLetterOrDigit } from './characters';

/** One side of a template, read from the outer edge of the text towards the name. */
interface Side {
  characters: string[];
  step: 1 | -1;
  /** The template has a space between the name and a letter or digit. */
  needsSpace: boolean;
}

export interface LabelPattern {
  prefix: Side;
  suffix: Side;
  length: number;
  ignoresCase: boolean;
}

// An emoji is the same label with or without its variation selector.
const isSelector = (character?: string) =>
  character === '\ufe0f' || character === '\ufe0e';
const isOptional = (character?: string) =>
  character === ' ' || isSelector(character);

function toSide(inwards: string[], step: 1 | -1): Side {
  const characters = inwards.filter((character) => !isOptional(character));
  return {
    characters,
    step,
    needsSpace: inwards.at(-1) === ' ' && isLetterOrDigit(characters.at(-1)),
  };
}

function compile(template: string): LabelPattern | null {
  const label = splitTemplate(template);
  if (!label) return null;
  const prefix = toSide([...label.prefix], 1);
  const suffix = toSide([...label.suffix].reverse(), -1);
  const all = [...prefix.characters, ...suffix.characters];
  if (all.length === 0) return null;
  return {
    prefix,
    suffix,
    length: all.length,
    ignoresCase: !all.every(isLetterOrDigit),
  };
}

const compiled = new WeakMap<readonly string[], LabelPattern[]>();

/** Longest label first. Compiled once a list, since every keystroke needs them. */
export function labelPatternsOf(templates: readonly string[]): LabelPattern[] {
  const patterns =
    compiled.get(templates) ??
    templates
      .flatMap((template) => compile(template) ?? [])
      .sort((a, b) => b.length - a.length);
  compiled.set(templates, patterns);
  return patterns;
}

/** The index of the name’s outermost character once this side of the label is off, or null if the text lacks it. */
export function findNameEdge(
  text: readonly string[],
  edge: number,
  side: Side,
  ignoresCase: boolean,
): number | null {
  const { characters, step, needsSpace } = side;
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
