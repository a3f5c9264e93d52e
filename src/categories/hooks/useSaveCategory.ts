import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { cleanText } from '@/lib/domain/cleanText';
import { newId } from '@/lib/newId';
import { storedCategories } from '../storedCategories';
import type { CategoryDraft } from '../domain/categoryDraft';
import type { Category } from '../domain/category';
import { putCategory } from '../domain/savedCategories';
import { cleanTemplate } from '../domain/template';

export function useSaveCategory(existing: Category | undefined) {
  // One id for the form's whole life, so saving twice cannot make two categories.
  const [id] = useState(() => existing?.id ?? newId());
  const { mutate, isIdle } = useMutation({
    mutationFn: (draft: CategoryDraft) => {
      const now = new Date().toISOString();
      const category: Category = {
        id,
        name: cleanText(draft.name),
        template: cleanTemplate(draft.template),
        colorIndex: draft.colorIndex,
        sortOrder: 0,
        createdAt: existing?.createdAt ?? now,
        updatedAt: now,
      };
      return storedCategories.update((saved) => putCategory(saved, category));
    },
  });
  return { id, save: mutate, isSaved: !isIdle };
}
