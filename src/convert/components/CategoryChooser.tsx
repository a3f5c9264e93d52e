import { useCallback } from 'react';
import { CategoryChips } from '@/categories';
import { useChangeSettings } from '@/settings';
import { useConversion } from '../converter';

/** Holds the mutation, whose progress would otherwise render the whole form. */
export function CategoryChooser() {
  const selectedId = useConversion(({ category }) => category.id);
  const changeSettings = useChangeSettings();
  const select = useCallback(
    (lastCategoryId: string) => changeSettings({ lastCategoryId }),
    [changeSettings],
  );
  return <CategoryChips selectedId={selectedId} onSelect={select} />;
}
