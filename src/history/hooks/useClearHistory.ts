import { useMutation } from '@tanstack/react-query';
import { storedHistory } from '../storedHistory';

const clearHistory = () => storedHistory.update(() => ({ entries: [] }));

export function useClearHistory() {
  return useMutation({ mutationFn: clearHistory }).mutate;
}
