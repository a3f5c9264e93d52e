import { useEffect, useState, type RefObject } from 'react';
import {
  discardQuestion,
  useLeaveQuestion,
} from '@/components/dialog/useLeaveQuestion';
import { t } from '@/strings';
import {
  findDraftProblems,
  MAX_CATEGORY_NAME_LENGTH,
  nextColorIndex,
  textsOf,
  type TypedCategory,
} from '../domain/categoryDraft';
import type { Category } from '../domain/category';
import { MAX_TEMPLATE_LENGTH } from '../domain/template';
import { useCategories } from './useCategories';
import { useSaveCategory } from './useSaveCategory';

const { placeholderCount, nameTooLong, templateTooLong } = t.editor.problems;
const MESSAGES = {
  ...t.editor.problems,
  noPlaceholder: placeholderCount,
  severalPlaceholders: placeholderCount,
  nameTooLong: nameTooLong(MAX_CATEGORY_NAME_LENGTH),
  templateTooLong: templateTooLong(MAX_TEMPLATE_LENGTH),
};
// A half-typed field has these too, so they wait for Save.
const UNFINISHED = ['nameEmpty', 'nameTaken', 'noPlaceholder', 'noLabel'];

export interface CategoryFormOptions {
  existing: Category | undefined;
  /** May be a key behind `latest`. */
  typed: TypedCategory;
  latest: RefObject<TypedCategory>;
  onSaved: (category: Category) => void;
}

export function useCategoryForm({
  existing,
  typed,
  latest,
  onSaved,
}: CategoryFormOptions) {
  const categories = useCategories();
  // As the form found them: while it saves, the list already holds its own category.
  const [others] = useState(() =>
    categories.filter(({ id }) => id !== existing?.id),
  );
  const [colorIndex, setColorIndex] = useState(
    () => existing?.colorIndex ?? nextColorIndex(categories),
  );
  const [triedSaving, setTriedSaving] = useState(false);
  const { save, saved } = useSaveCategory(existing);

  const draft = { ...textsOf(typed), colorIndex };
  const [initial] = useState(draft);
  const problems = findDraftProblems(draft, others);
  const isChanged =
    draft.name !== initial.name ||
    draft.template !== initial.template ||
    draft.colorIndex !== initial.colorIndex;

  useLeaveQuestion(isChanged && !saved ? discardQuestion : null);

  // Leaves in an effect, once the question above is lifted.
  useEffect(() => {
    if (saved) onSaved(saved);
  }, [saved, onSaved]);

  return {
    draft,
    setColorIndex,
    errorOf(field: keyof typeof problems): string | null {
      const problem = problems[field];
      return problem && (triedSaving || !UNFINISHED.includes(problem))
        ? MESSAGES[problem]
        : null;
    },
    /** Saves, or else gives the first field that is at fault. */
    submit() {
      setTriedSaving(true);
      const finished = { ...textsOf(latest.current), colorIndex };
      const { name, template } = findDraftProblems(finished, others);
      if (name || template) return name ? 'name' : 'template';
      void save(finished);
      return null;
    },
  };
}
