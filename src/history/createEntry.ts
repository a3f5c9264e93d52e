import type { Category } from '@/categories';
import { newId } from '@/lib/newId';
import type { HistoryEntry } from './domain/historyLog';

export type Conversion = Pick<
  HistoryEntry,
  'inputName' | 'result' | 'contactId'
>;

export function createEntry(
  category: Category | null,
  action: HistoryEntry['action'],
  conversion: Conversion,
): HistoryEntry {
  return {
    id: newId(),
    ...conversion,
    categoryId: category?.id ?? null,
    categoryColorIndex: category?.colorIndex ?? 0,
    action,
    createdAt: new Date().toISOString(),
    ...(!category && { noLabel: true }),
  };
}
