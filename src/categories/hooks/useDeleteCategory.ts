import { useOperation } from '@/lib/useOperation';
import { storedCategories } from '../api';
import { removeCategory } from '../domain/categoryShelf';

const deleteCategory = (id: string) =>
  storedCategories.update((shelf) => removeCategory(shelf, id));

export function useDeleteCategory() {
  return useOperation(deleteCategory);
}
