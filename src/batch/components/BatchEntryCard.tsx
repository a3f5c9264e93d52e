import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SectionLabel } from '@/components/SectionLabel';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { MAX_BATCH_SIZE } from '../domain/selection';

interface Props {
  categoryName: string;
  onPress: () => void;
}

export function BatchEntryCard({ categoryName, onPress }: Props) {
  return (
    <View className="mt-6 border-t border-rule">
      <SectionLabel text={t.convert.manyAtOnce} />
      <Tappable
        testID="batch-convert"
        className="flex-row items-center gap-3.5 rounded-card border border-rule bg-card p-4"
        onPress={onPress}
      >
        <IconTile name="people-outline" />
        <View className="flex-1">
          <AppText variant="rowTitle">{t.convert.batch}</AppText>
          <AppText variant="note" tone="inkMuted">
            {t.convert.batchHint(MAX_BATCH_SIZE, categoryName)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Tappable>
    </View>
  );
}
