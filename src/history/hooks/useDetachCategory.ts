import { useOperation } from '@/lib/useOperation';
import { storedHistory } from '../api';
import { detachCategory } from '../domain/historyLog';

const detach = (categoryId: string) =>
  storedHistory.update((log) => detachCategory(log, categoryId));

export function useDetachCategory() {
  return useOperation(detach);
}
