import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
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

export function useTemplates(): KnownTemplates {
  const saved = useSaved();
  return useMemo(
    () => ({
      current: saved.categories.map(({ template }) => template),
      former: saved.formerTemplates,
    }),
    [saved],
  );
}

export function useChangeCategories() {
  return useMutation({ mutationFn: storedCategories.update }).mutate;
}
