import { useMutation } from '@tanstack/react-query';
import { storedHistory } from '../storedHistory';

const deleteEntry = (id: string) =>
  storedHistory.update(({ entries }) => ({
    entries: entries.filter((entry) => entry.id !== id),
  }));

export function useDeleteEntry() {
  return useMutation({ mutationFn: deleteEntry }).mutate;
}
