import { memo } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { categoryColor, theme } from '@/design-system';
import type { Category } from '../domain/category';

interface Props {
  category: Category;
  selected: boolean;
  onSelect: (id: string) => void;
  onPlaced: (id: string, x: number) => void;
}

export const CategoryChip = memo(function CategoryChip({
  category,
  selected,
  onSelect,
  onPlaced,
}: Props) {
  const { strong, tint, border } = categoryColor(category.colorIndex);
  return (
    <Tappable
      repeatable
      testID="category-chip"
      role="radio"
      aria-checked={selected}
      className="justify-center"
      onPress={() => onSelect(category.id)}
      onLayout={({ nativeEvent }: LayoutChangeEvent) =>
        onPlaced(category.id, nativeEvent.layout.x)
      }
    >
      <View
        className="flex-row items-center gap-1 rounded-full border py-2 pl-3 pr-3.5"
        style={{
          backgroundColor: selected ? strong : tint,
          borderColor: selected ? strong : border,
        }}
      >
        <View className="w-4 items-center">
          {selected ? (
            <Icon name="checkmark" size={16} tone="card" />
          ) : (
            <ColorDot color={strong} size={8} />
          )}
        </View>
        <AppText
          variant="control"
          style={{ color: selected ? theme.card : strong }}
        >
          {category.name}
        </AppText>
      </View>
    </Tappable>
  );
});
