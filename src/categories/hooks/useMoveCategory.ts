import { useOperation } from '@/lib/useOperation';
import { storedCategories } from '../api';
import { moveCategory } from '../domain/categoryShelf';

const move = ({ id, to }: { id: string; to: number }) =>
  storedCategories.update((shelf) => moveCategory(shelf, id, to));

export function useMoveCategory() {
  return useOperation(move);
}
