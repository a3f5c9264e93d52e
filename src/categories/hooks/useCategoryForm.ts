import { useEffect, useState } from 'react';
import { discardQuestion } from '@/components/dialog/discardQuestion';
import { useLeaveQuestion } from '@/components/dialog/useLeaveQuestion';
import { useTrailingState } from '@/lib/useTrailingState';
import { t } from '@/strings';
import {
  findDraftProblems,
  nextColorIndex,
  type CategoryDraft,
} from '../domain/categoryDraft';
import type { Category } from '../domain/category';
import { useCategories } from './useCategories';
import { useSaveCategory } from './useSaveCategory';

// A half-typed field has these too, so they wait for Save.
const UNFINISHED = ['nameEmpty', 'nameTaken', 'placeholderCount', 'noLabel'];

export type CategoryFormState = ReturnType<typeof useCategoryForm>;

export function useCategoryForm(
  existing: Category | undefined,
  onSaved: () => void,
) {
  const categories = useCategories();
  const { id, save, isSaved } = useSaveCategory(existing);
  const [initial] = useState<CategoryDraft>(
    () =>
      existing ?? {
        name: '',
        template: '',
        colorIndex: nextColorIndex(categories),
      },
  );
  const [typed, draft] = useTrailingState(initial);
  const [triedSaving, setTriedSaving] = useState(false);

  const others = categories.filter((category) => category.id !== id);
  const problems = findDraftProblems(draft, others);
  const isChanged =
    draft.name !== initial.name ||
    draft.template !== initial.template ||
    draft.colorIndex !== initial.colorIndex;

  useLeaveQuestion(isChanged && !isSaved ? discardQuestion : null);

  // Leaves in an effect, once the question above is lifted.
  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved, onSaved]);

  return {
    typed,
    draft,
    errorOf(field: keyof typeof problems): string | null {
      const problem = problems[field];
      return problem && (triedSaving || !UNFINISHED.includes(problem))
        ? t.editor.problems[problem]
        : null;
    },
    submit() {
      setTriedSaving(true);
      // Not `draft`, which may be a key behind.
      const latest = typed.getState();
      const { name, template } = findDraftProblems(latest, others);
      if (!name && !template) save(latest);
    },
  };
}
