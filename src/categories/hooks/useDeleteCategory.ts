import { useMutation } from '@tanstack/react-query';
import { storedCategories } from '../storedCategories';
import { removeCategory } from '../domain/savedCategories';

const deleteCategory = (id: string) =>
  storedCategories.update((saved) => removeCategory(saved, id));

export function useDeleteCategory() {
  return useMutation({ mutationFn: deleteCategory }).mutate;
}
