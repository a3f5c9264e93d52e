import * as v from 'valibot';
import { lenientList } from '@/lib/domain/schemas';
import { categorySchema, templateSchema, type Category } from './category';

const MAX_FORMER_TEMPLATES = 50;

export const savedCategoriesSchema = v.object({
  categories: lenientList(categorySchema),
  /** Newest first. Contacts named last term still carry these. */
  formerTemplates: lenientList(templateSchema),
});

export type SavedCategories = v.InferOutput<typeof savedCategoriesSchema>;

/** Numbers the new list, and remembers each template that is no longer in it. */
function withCategories(
  saved: SavedCategories,
  categories: Category[],
): SavedCategories {
  const inUse = new Set(categories.map(({ template }) => template));
  const known = new Set([
    ...saved.categories.map(({ template }) => template),
    ...saved.formerTemplates,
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
  saved: SavedCategories,
  category: Category,
): SavedCategories {
  const { categories } = saved;
  return withCategories(
    saved,
    categories.some(({ id }) => id === category.id)
      ? categories.map((old) => (old.id === category.id ? category : old))
      : [...categories, category],
  );
}

export function removeCategory(
  saved: SavedCategories,
  id: string,
): SavedCategories {
  return withCategories(
    saved,
    saved.categories.filter((category) => category.id !== id),
  );
}

export function moveCategory(
  saved: SavedCategories,
  id: string,
  to: number,
): SavedCategories {
  const reordered = saved.categories.filter((category) => category.id !== id);
  reordered.splice(
    to,
    0,
    ...saved.categories.filter((category) => category.id === id),
  );
  return withCategories(saved, reordered);
}
