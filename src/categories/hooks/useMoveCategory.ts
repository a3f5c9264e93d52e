import { useOperation } from '@/lib/useOperation';
import { storedCategories } from '../storedCategories';
import { moveCategory } from '../domain/savedCategories';

const move = ({ id, to }: { id: string; to: number }) =>
  storedCategories.update((saved) => moveCategory(saved, id, to));

export function useMoveCategory() {
  return useOperation(move);
}
