import { useMutation } from '@tanstack/react-query';
import { storedHistory } from '../storedHistory';
import { detachCategory } from '../domain/historyLog';

const detach = (categoryId: string) =>
  storedHistory.update((log) => detachCategory(log, categoryId));

export function useDetachCategory() {
  return useMutation({ mutationFn: detach }).mutate;
}
