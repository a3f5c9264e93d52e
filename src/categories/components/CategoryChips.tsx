import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { t } from '@/strings';
import { useCategories } from '../hooks/useCategories';
import { CategoryChip } from './CategoryChip';

interface Props {
  selectedId: string;
  onSelect: (id: string) => void;
}

export function CategoryChips({ selectedId, onSelect }: Props) {
  const categories = useCategories();
  const { width } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const selectedChip = useRef<View>(null);

  const centreSelected = useCallback(() => {
    if (!row.current) return;
    selectedChip.current?.measureLayout(row.current, (x, _, chipWidth) => {
      const margin = Math.max(0, (width - chipWidth) / 2);
      scroller.current?.scrollTo({
        x: Math.max(0, x - margin),
        animated: false,
      });
    });
  }, [width]);
  // Chips are added, moved and deleted on other screens.
  useFocusEffect(centreSelected);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={t.convert.category}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      onContentSizeChange={centreSelected}
    >
      <View ref={row} className="flex-row gap-2 px-4 py-2">
        {categories.map((category) => (
          <CategoryChip
            key={category.id}
            ref={category.id === selectedId ? selectedChip : undefined}
            category={category}
            selected={category.id === selectedId}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
}
