import { useOperation } from '@/lib/useOperation';
import { storedHistory } from '../storedHistory';
import { detachCategory } from '../domain/historyLog';

const detach = (categoryId: string) =>
  storedHistory.update((log) => detachCategory(log, categoryId));

export function useDetachCategory() {
  return useOperation(detach);
}
