import { memo, type Ref } from 'react';
import { View } from 'react-native';
import type { Category } from '@/categories';
import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { categoryColor, theme } from '@/design-system';

interface Props {
  ref?: Ref<View>;
  category: Category;
  selected: boolean;
  onSelect: (choice: { lastCategoryId: string }) => void;
}

export const CategoryChip = memo(function CategoryChip({
  ref,
  category,
  selected,
  onSelect,
}: Props) {
  const { strong, tint, border } = categoryColor(category.colorIndex);
  return (
    <Tappable
      ref={ref}
      repeatable
      testID="category-chip"
      role="radio"
      aria-checked={selected}
      className="justify-center"
      onPress={() => onSelect({ lastCategoryId: category.id })}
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
