import { useMutation } from '@tanstack/react-query';
import { cleanText } from '@/lib/domain/cleanText';
import { newId } from '@/lib/newId';
import { throwUnlessStorageError } from '@/lib/storage/StorageError';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { storedCategories } from '../storedCategories';
import type { CategoryDraft } from '../domain/categoryDraft';
import type { Category } from '../domain/category';
import { putCategory } from '../domain/savedCategories';
import { cleanTemplate } from '../domain/template';

async function saveCategory(draft: CategoryDraft, existing?: Category) {
  const now = new Date().toISOString();
  const category: Category = {
    id: existing?.id ?? newId(),
    name: cleanText(draft.name),
    template: cleanTemplate(draft.template),
    colorIndex: draft.colorIndex,
    sortOrder: 0,
    createdAt: existing?.createdAt ?? now,
    updatedAt: now,
  };
  // If storage fails, the user is told, and has the category until the app closes.
  await storedCategories
    .update((saved) => putCategory(saved, category))
    .catch(throwUnlessStorageError);
  return category;
}

export function useSaveCategory(existing: Category | undefined) {
  const { mutateAsync, data: saved } = useMutation({
    mutationFn: (draft: CategoryDraft) => saveCategory(draft, existing),
  });
  return { save: useSingleFlight(mutateAsync), saved };
}
