import { useCallback, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { t } from '@/strings';
import { useCategories } from '../hooks/useCategories';
import { CategoryChip } from './CategoryChip';

// Leaves part of the chip before it in view, to show that the row scrolls.
const PEEK = 120;

interface Props {
  selectedId: string;
  onSelect: (id: string) => void;
}

export function CategoryChips({ selectedId, onSelect }: Props) {
  const categories = useCategories();
  const row = useRef<ScrollView>(null);
  const latestSelectedId = useRef(selectedId);

  useEffect(() => {
    latestSelectedId.current = selectedId;
  }, [selectedId]);

  const revealIfSelected = useCallback((id: string, x: number) => {
    if (id === latestSelectedId.current)
      row.current?.scrollTo({ x: Math.max(0, x - PEEK), animated: false });
  }, []);

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={t.convert.category}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-2 px-4 py-2"
    >
      {categories.map((category) => (
        <CategoryChip
          key={category.id}
          category={category}
          selected={category.id === selectedId}
          onSelect={onSelect}
          onPlaced={revealIfSelected}
        />
      ))}
    </ScrollView>
  );
}
