import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useCategories } from '@/categories';
import { useChangeSettings } from '@/settings';
import { t } from '@/strings';
import { useConversion } from '../converter';
import { CategoryChip } from './CategoryChip';

export function CategoryChips() {
  const categories = useCategories();
  const selectedId = useConversion(({ category }) => category.id);
  const changeSettings = useChangeSettings();
  const { width } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const selectedChip = useRef<View>(null);

  const centerSelected = useCallback(() => {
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
  useFocusEffect(centerSelected);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={t.convert.category}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      onContentSizeChange={centerSelected}
    >
      <View ref={row} className="flex-row gap-2 px-4 py-2">
        {categories.map((category) => (
          <CategoryChip
            key={category.id}
            ref={category.id === selectedId ? selectedChip : undefined}
            category={category}
            selected={category.id === selectedId}
            onSelect={changeSettings}
          />
        ))}
      </View>
    </ScrollView>
  );
}
