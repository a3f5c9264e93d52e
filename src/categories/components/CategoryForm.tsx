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

/** Holds what is typed. A key shows at once in its own input, and the rest of the form follows. */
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

  const followed = useDeferredValue(typed);
  const texts = textsOf(typeof template === 'string' ? typed : followed);

  return (
    <TypedTexts value={{ ...texts, name }}>
      <CategoryFormBody
        existing={existing}
        typed={followed}
        latest={latest}
        onName={setName}
        onTemplate={setTemplate}
        onSaved={onSaved}
      />
    </TypedTexts>
  );
}
