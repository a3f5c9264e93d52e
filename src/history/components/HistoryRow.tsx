import { memo } from 'react';
import { View } from 'react-native';
import { copyText } from '@/clipboard';
import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { Remark } from '@/components/Remark';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { categoryColor } from '@/design-system';
import { languageTag, t } from '@/strings';
import type { HistoryEntry } from '../domain/historyLog';
import { useDeleteEntry } from '../hooks/useDeleteEntry';

const timeFormat = new Intl.DateTimeFormat(languageTag, {
  hour: 'numeric',
  minute: '2-digit',
});

interface Props extends RowPlace {
  entry: HistoryEntry;
  categoryName: string | undefined;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  categoryName,
  ...place
}: Props) {
  const deleteEntry = useDeleteEntry();
  const { strong } = categoryColor(entry.categoryColorIndex);

  return (
    <GroupedRow {...place}>
      <SwipeToDelete
        repeatable
        testID="history-row"
        className="flex-1 flex-row items-center gap-3 px-3.5 py-2.5"
        onPress={() => copyText(entry.result)}
        onDelete={() => deleteEntry(entry.id)}
      >
        <ColorDot color={strong} size={14} />
        <View className="flex-1">
          <AppText variant="rowTitle">{entry.result}</AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText
              variant="pill"
              className="max-w-full"
              style={{ color: strong }}
            >
              {categoryName ?? t.history.deletedCategory}
            </AppText>
            <AppText variant="note" tone="inkMuted">
              {timeFormat.format(new Date(entry.createdAt))}
            </AppText>
            {entry.action !== 'copy' && (
              <Remark
                icon="person-circle"
                tone="success"
                text={t.history.saved}
              />
            )}
          </View>
        </View>
        <Icon name="copy-outline" size={18} />
      </SwipeToDelete>
    </GroupedRow>
  );
});
