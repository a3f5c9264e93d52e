import { useMutation } from '@tanstack/react-query';
import type { Category } from '@/categories';
import { createEntry, type Conversion } from '../createEntry';
import { addEntries } from '../domain/historyLog';
import { storedHistory } from '../storedHistory';

interface Conversions {
  category: Category;
  action: 'copy';
  names: Conversion[];
}

function addHistory({ category, action, names }: Conversions) {
  const added = names.map((name) => createEntry(category, action, name));
  return storedHistory.update((log) => addEntries(log, added));
}

export function useAddHistory() {
  return useMutation({ mutationFn: addHistory }).mutate;
}
