import {
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { t } from '@/strings';
import type { Category } from '../domain/category';
import { findShape, textsOf } from '../domain/categoryDraft';
import { templateToShow } from '../templateToShow';
import { CategoryFormBody } from './CategoryFormBody';
import { TypedTexts } from './TypedInput';

interface Props {
  existing: Category | undefined;
  /** The shape that a new category starts with. */
  shapeIndex?: number;
  onSaved: (category: Category) => void;
}

/** Holds what is typed. Both inputs show a key at once, or one could change under the cursor. The rest follows. */
export function CategoryForm({ existing, shapeIndex = 0, onSaved }: Props) {
  const [name, setName] = useState(existing?.name ?? '');
  const [template, setTemplate] = useState(() =>
    existing
      ? (findShape(existing, t.editor.shapes) ??
        templateToShow(existing.template))
      : (t.editor.shapes[shapeIndex] ?? ''),
  );
  const typed = useMemo(() => ({ name, template }), [name, template]);
  const latest = useRef(typed);
  useLayoutEffect(() => {
    latest.current = typed;
  });

  return (
    <TypedTexts value={textsOf(typed)}>
      <CategoryFormBody
        existing={existing}
        typed={useDeferredValue(typed)}
        latest={latest}
        onName={setName}
        onTemplate={setTemplate}
        onSaved={onSaved}
      />
    </TypedTexts>
  );
}
