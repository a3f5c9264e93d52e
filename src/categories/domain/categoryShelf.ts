import * as v from 'valibot';
import { lenientList } from '@/lib/domain/lenientList';
import { timestampSchema } from '@/lib/domain/timestampSchema';
import { findTemplateProblem } from './template';

export const COLOR_COUNT = 12;
const MAX_FORMER_TEMPLATES = 50;

export const colorIndexSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(COLOR_COUNT - 1),
);

const templateSchema = v.pipe(
  v.string(),
  v.check((template) => findTemplateProblem(template) === null),
);

const categorySchema = v.object({
  id: v.string(),
  name: v.string(),
  template: templateSchema,
  colorIndex: colorIndexSchema,
  sortOrder: v.number(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const categoryShelfSchema = v.object({
  categories: lenientList(categorySchema),
  /** Newest first. Contacts named last term still carry these. */
  formerTemplates: lenientList(templateSchema),
});

export type Category = v.InferOutput<typeof categorySchema>;
export type CategoryShelf = v.InferOutput<typeof categoryShelfSchema>;

/** Numbers the new list, and remembers each template that is no longer in it. */
function restock(shelf: CategoryShelf, categories: Category[]): CategoryShelf {
  const inUse = new Set(categories.map(({ template }) => template));
  const known = new Set([
    ...shelf.categories.map(({ template }) => template),
    ...shelf.formerTemplates,
  ]);
  return {
    categories: categories.map((category, sortOrder) =>
      category.sortOrder === sortOrder ? category : { ...category, sortOrder },
    ),
    formerTemplates: [...known]
      .filter((template) => !inUse.has(template))
      .slice(0, MAX_FORMER_TEMPLATES),
  };
}

export function putCategory(
  shelf: CategoryShelf,
  category: Category,
): CategoryShelf {
  const { categories } = shelf;
  return restock(
    shelf,
    categories.some(({ id }) => id === category.id)
      ? categories.map((old) => (old.id === category.id ? category : old))
      : [...categories, category],
  );
}

export function removeCategory(
  shelf: CategoryShelf,
  id: string,
): CategoryShelf {
  return restock(
    shelf,
    shelf.categories.filter((category) => category.id !== id),
  );
}

export function moveCategory(
  shelf: CategoryShelf,
  id: string,
  to: number,
): CategoryShelf {
  const reordered = shelf.categories.filter((category) => category.id !== id);
  reordered.splice(
    to,
    0,
    ...shelf.categories.filter((category) => category.id === id),
  );
  return restock(shelf, reordered);
}
