import { cleanText, countCharacters } from '@/lib/domain/cleanText';
import { COLOR_COUNT, type Category } from './category';
import { findTemplateProblem, hasPlaceholder } from './template';

export const MAX_CATEGORY_NAME_LENGTH = 30;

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

export function textsOf({ name, template }: TypedCategory) {
  if (typeof template === 'string') return { name, template };
  const label = cleanText(name);
  // A name that holds a placeholder is a template already.
  const isLabel = label !== '' && !hasPlaceholder(label);
  return { name, template: isLabel ? template.around(label) : label };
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

/** The first unused colour or, once all are taken, the first of the least used. */
export function nextColorIndex(categories: readonly Category[]): number {
  const uses = Array.from(
    { length: COLOR_COUNT },
    (_, index) =>
      categories.filter(({ colorIndex }) => colorIndex === index).length,
  );
  return uses.indexOf(Math.min(...uses));
}
