import { useOperation } from '@/lib/useOperation';
import { storedCategories } from '../storedCategories';
import { removeCategory } from '../domain/savedCategories';

const deleteCategory = (id: string) =>
  storedCategories.update((saved) => removeCategory(saved, id));

export function useDeleteCategory() {
  return useOperation(deleteCategory);
}
