import { useMutation } from '@tanstack/react-query';
import { storedCategories } from '../storedCategories';
import { moveCategory } from '../domain/savedCategories';

const move = ({ id, to }: { id: string; to: number }) =>
  storedCategories.update((saved) => moveCategory(saved, id, to));

export function useMoveCategory() {
  return useMutation({ mutationFn: move }).mutate;
}
