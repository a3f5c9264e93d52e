import { View } from 'react-native';
import type { Category } from '@/categories';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { useConversion } from '../converter';

interface Props {
  limit: number;
  onOpen: (category: Category) => void;
}

export function BatchCard({ limit, onOpen }: Props) {
  const category = useConversion((state) => state.category);
  return (
    <View className="m-4 border-t border-rule pt-4">
      <Tappable
        testID="batch-convert"
        className="flex-row items-center gap-3.5 rounded-card border border-rule bg-card px-4 py-3"
        onPress={() => onOpen(category)}
      >
        <IconTile name="people-outline" />
        <View className="flex-1">
          <AppText variant="rowTitle">{t.convert.batch}</AppText>
          <AppText variant="note" tone="inkMuted">
            {t.convert.batchHint(limit, category.name)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Tappable>
    </View>
  );
}
