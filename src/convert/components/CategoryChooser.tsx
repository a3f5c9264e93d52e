import { useCallback } from 'react';
import { CategoryChips } from '@/categories';
import { useChangeSettings } from '@/settings';

/** Holds the mutation, whose progress would otherwise render the whole form. */
export function CategoryChooser({ selectedId }: { selectedId: string }) {
  const changeSettings = useChangeSettings();
  const select = useCallback(
    (lastCategoryId: string) => changeSettings({ lastCategoryId }),
    [changeSettings],
  );
  return <CategoryChips selectedId={selectedId} onSelect={select} />;
}
