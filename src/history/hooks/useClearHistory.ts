import { useOperation } from '@/lib/useOperation';
import { storedHistory } from '../storedHistory';

const clearHistory = () => storedHistory.update(() => ({ entries: [] }));

export function useClearHistory() {
  return useOperation(clearHistory);
}
