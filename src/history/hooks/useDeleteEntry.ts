import { useMutation } from '@tanstack/react-query';
import { withoutEntries } from '../domain/historyLog';
import { storedHistory } from '../storedHistory';

const deleteEntry = (id: string) =>
  storedHistory.update((log) => withoutEntries(log, [id]));

export function useDeleteEntry() {
  return useMutation({ mutationFn: deleteEntry }).mutate;
}
