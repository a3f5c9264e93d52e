import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { categoryColor } from '@/design-system';
import type { Category } from '../domain/category';

export function CategoryStrip({ category }: { category: Category }) {
  const { strong, tint, border } = categoryColor(category.colorIndex);
  return (
    <View
      className="flex-row flex-wrap items-center justify-between gap-x-3 border-b px-5 py-2.5"
      style={{ backgroundColor: tint, borderColor: border }}
    >
      <View className="max-w-full flex-row items-center gap-2">
        <ColorDot color={strong} size={8} />
        <AppText variant="control" className="shrink" style={{ color: strong }}>
          {category.name}
        </AppText>
      </View>
      <AppText variant="note" className="max-w-full" style={{ color: strong }}>
        {category.template}
      </AppText>
    </View>
  );
}
