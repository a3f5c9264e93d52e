import { useMutation, useQuery } from '@tanstack/react-query';
import { oncePerObject } from '@/lib/domain/oncePerObject';
import type { Category } from '../domain/category';
import type { KnownTemplates } from '../domain/template';
import type { SavedCategories } from '../domain/savedCategories';
import { storedCategories } from '../storedCategories';

const NONE: SavedCategories = { categories: [], formerTemplates: [] };

const useSaved = () => useQuery(storedCategories.query).data?.value ?? NONE;

export function useCategories(): Category[] {
  return useSaved().categories;
}

export function useCategoriesLoaded(): boolean {
  return useSaved() !== NONE;
}

// The rules compile each list of templates once, so every screen gets the same lists.
const templatesOf = oncePerObject((saved: SavedCategories) => ({
  current: saved.categories.map(({ template }) => template),
  former: saved.formerTemplates,
}));

export function useTemplates(): KnownTemplates {
  return templatesOf(useSaved());
}

export function useChangeCategories() {
  return useMutation({ mutationFn: storedCategories.update }).mutate;
}
