import { startTransition, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import {
  discardQuestion,
  useLeaveQuestion,
} from '@/components/dialog/useLeaveQuestion';
import { t } from '@/strings';
import {
  findDraftProblems,
  findShape,
  MAX_CATEGORY_NAME_LENGTH,
  nextColorIndex,
  textsOf,
  type TypedCategory,
} from '../domain/categoryDraft';
import type { Category } from '../domain/category';
import { MAX_TEMPLATE_LENGTH } from '../domain/template';
import { templateToShow } from '../templateToShow';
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
  /** The shape that a new category starts with. */
  shapeIndex?: number;
  onSaved: (category: Category) => void;
}

export function useCategoryForm({
  existing,
  shapeIndex = 0,
  onSaved,
}: CategoryFormOptions) {
  const [typed] = useState(() =>
    createStore<TypedCategory>(() => ({
      name: existing?.name ?? '',
      template: existing
        ? (findShape(existing, t.editor.shapes) ??
          templateToShow(existing.template))
        : (t.editor.shapes[shapeIndex] ?? ''),
    })),
  );
  // Only notes and the sample may lag behind a key. An input that did would change under the cursor.
  const [shown, setShown] = useState(typed.getState);
  useEffect(
    () => typed.subscribe((now) => startTransition(() => setShown(now))),
    [typed],
  );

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

  const draftOf = (state: TypedCategory) => ({ ...textsOf(state), colorIndex });
  const draft = draftOf(shown);
  const [initial] = useState(draft);
  const problems = findDraftProblems(draft, others);
  const isChanged = useStore(typed, (now) => !shallow(draftOf(now), initial));

  useLeaveQuestion(isChanged && !saved ? discardQuestion : null);

  // Leaves in an effect, once the question above is lifted.
  useEffect(() => {
    if (saved) onSaved(saved);
  }, [saved, onSaved]);

  return {
    typed,
    draft,
    shape: typeof shown.template === 'string' ? undefined : shown.template,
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
      const finished = draftOf(typed.getState());
      const { name, template } = findDraftProblems(finished, others);
      if (name || template) return name ? 'name' : 'template';
      void save(finished);
      return null;
    },
  };
}
