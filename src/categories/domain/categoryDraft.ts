import { cleanText, countCharacters } from '@/lib/domain/cleanText';
import type { Category } from './category';
import { cleanTemplate, findTemplateProblem, hasPlaceholder } from './template';

export const MAX_CATEGORY_NAME_LENGTH = 30;

// The palette runs round the color wheel, so its neighbors look alike.
const COLORS_FAR_APART = [6, 1, 4, 9, 2, 7, 0, 5, 8, 3, 11, 10];
const SEPARATOR = String.raw`[ /\\_|:·／＿｜–—-]`;
// Looking behind keeps a long run of them from being scanned again at each one.
const OUTER_SEPARATORS = new RegExp(
  `^${SEPARATOR}+|(?<!${SEPARATOR})${SEPARATOR}+$`,
  'g',
);
const OUTER_PARENTHESES = /^\(([^()]*)\)$/;

export type CategoryDraft = Pick<Category, 'name' | 'template' | 'colorIndex'>;

/** A way to make a template around a label, with a label that suits it. */
export interface Shape {
  example: string;
  around: (label: string) => string;
}

export interface TypedCategory {
  name: string;
  /** A shape, which follows the name, until it is edited by hand. */
  template: Shape | string;
}

function writeTemplate(shape: Shape, rawName: string): string {
  const name = cleanText(rawName);
  // A name that holds a placeholder is a template already.
  if (!name || hasPlaceholder(name)) return name;
  // The shape brings its own punctuation.
  const label = name
    .replace(OUTER_PARENTHESES, '$1')
    .replace(OUTER_SEPARATORS, '');
  return shape.around(label || name);
}

export function textsOf({ name, template }: TypedCategory) {
  return typeof template === 'string'
    ? { name, template }
    : { name, template: writeTemplate(template, name) };
}

/** The shape in which a category's name gives its template, if there is one. */
export function findShape(
  { name, template }: Category,
  shapes: readonly Shape[],
): Shape | undefined {
  return shapes.find(
    (shape) => cleanTemplate(writeTemplate(shape, name)) === template,
  );
}

function findNameProblem(rawName: string, others: readonly Category[]) {
  const name = cleanText(rawName);
  if (!name) return 'nameEmpty';
  if (countCharacters(name) > MAX_CATEGORY_NAME_LENGTH) return 'nameTooLong';
  return others.some((other) => other.name.toLowerCase() === name.toLowerCase())
    ? 'nameTaken'
    : null;
}

export function findDraftProblems(
  draft: CategoryDraft,
  others: readonly Category[],
) {
  return {
    name: findNameProblem(draft.name, others),
    template: findTemplateProblem(draft.template),
  } as const;
}

/** The first unused color or, once all are taken, the first of the least used. */
export function nextColorIndex(categories: readonly Category[]): number {
  const uses = (color: number) =>
    categories.filter(({ colorIndex }) => colorIndex === color).length;
  return COLORS_FAR_APART.reduce((least, color) =>
    uses(color) < uses(least) ? color : least,
  );
}
