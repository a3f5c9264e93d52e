import { useMutation } from '@tanstack/react-query';
import type { Category } from '@/categories';
import { newId } from '@/lib/newId';
import { storedHistory } from '../storedHistory';
import { addEntries, type HistoryEntry } from '../domain/historyLog';

interface Conversions {
  category: Category;
  action: HistoryEntry['action'];
  names: Pick<HistoryEntry, 'inputName' | 'result' | 'contactId'>[];
}

function addHistory({ category, action, names }: Conversions) {
  const createdAt = new Date().toISOString();
  const added = names.map((name) => ({
    id: newId(),
    ...name,
    categoryId: category.id,
    categoryColorIndex: category.colorIndex,
    action,
    createdAt,
  }));
  return storedHistory.update((log) => addEntries(log, added));
}

export function useAddHistory() {
  return useMutation({ mutationFn: addHistory }).mutate;
}
