import { useMutation } from '@tanstack/react-query';
import type { Category } from '@/categories';
import { newId } from '@/lib/newId';
import { storedHistory } from '../storedHistory';
import { addEntries, type HistoryEntry } from '../domain/historyLog';

interface Conversions {
  category: Category | null;
  action: HistoryEntry['action'];
  names: Pick<HistoryEntry, 'inputName' | 'result' | 'contactId'>[];
}

export function addHistory({ category, action, names }: Conversions) {
  const createdAt = new Date().toISOString();
  const added = names.map((name) => ({
    id: newId(),
    ...name,
    categoryId: category?.id ?? null,
    categoryColorIndex: category?.colorIndex ?? 0,
    action,
    createdAt,
  }));
  return storedHistory.update((log) => addEntries(log, added));
}

export function useAddHistory() {
  return useMutation({ mutationFn: addHistory }).mutate;
}
