import { useQuery } from '@tanstack/react-query';
import { storedCategories } from '../storedCategories';
import type { Category } from '../domain/category';

const NONE: Category[] = [];

export function useCategories(): Category[] {
  return useQuery(storedCategories.query).data?.value.categories ?? NONE;
}

export function useCategoriesLoaded(): boolean {
  return useQuery(storedCategories.query).isSuccess;
}
