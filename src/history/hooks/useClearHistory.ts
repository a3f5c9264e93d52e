import { useOperation } from '@/lib/useOperation';
import { storedHistory } from '../api';

const clearHistory = () => storedHistory.update(() => ({ entries: [] }));

export function useClearHistory() {
  return useOperation(clearHistory);
}
