import { memo } from 'react';
import { View } from 'react-native';
import { copyText } from '@/clipboard';
import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { Remark } from '@/components/Remark';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { categoryColor, theme } from '@/design-system';
import { languageTag, t } from '@/strings';
import type { HistoryEntry } from '../domain/historyLog';

const timeFormat = new Intl.DateTimeFormat(languageTag, {
  hour: 'numeric',
  minute: '2-digit',
});

const SAVED = {
  icon: 'person-circle',
  tone: 'success',
  text: t.history.saved,
} as const;
const UNDONE = {
  icon: 'arrow-undo-outline',
  tone: 'inkMuted',
  text: t.history.undone,
} as const;

interface Props extends RowPlace {
  entry: HistoryEntry;
  categoryName: string | undefined;
  onDelete: (id: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  categoryName,
  onDelete,
  ...place
}: Props) {
  const color = entry.noLabel
    ? theme.inkMuted
    : categoryColor(entry.categoryColorIndex).strong;

  return (
    <GroupedRow {...place}>
      <SwipeToDelete
        repeatable
        testID="history-row"
        className="flex-1 flex-row items-center gap-3 px-3.5 py-2.5"
        onPress={() => copyText(entry.result)}
        onDelete={() => onDelete(entry.id)}
      >
        <ColorDot color={color} size={14} />
        <View className="flex-1">
          <AppText variant="rowTitle">{entry.result}</AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="pill" className="max-w-full" style={{ color }}>
              {entry.noLabel
                ? t.history.noLabel
                : (categoryName ?? t.history.deletedCategory)}
            </AppText>
            <AppText variant="note" tone="inkMuted">
              {timeFormat.format(new Date(entry.createdAt))}
            </AppText>
            {entry.action !== 'copy' && (
              <Remark {...(entry.undone ? UNDONE : SAVED)} />
            )}
          </View>
        </View>
        <Icon name="copy-outline" size={18} />
      </SwipeToDelete>
    </GroupedRow>
  );
});
