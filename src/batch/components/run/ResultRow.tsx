import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { NumberEnding } from '@/contacts';
import type { ResultStatus } from '../../domain/batchResult';

const ICONS = {
  failed: { name: 'alert-circle', tone: 'danger' },
  pending: { name: 'ellipse-outline', tone: 'inkMuted' },
  leftOut: { name: 'remove-circle-outline', tone: 'brass' },
  added: { name: 'checkmark-circle', tone: 'success' },
  renamed: { name: 'checkmark-circle', tone: 'success' },
  unchanged: { name: 'checkmark-circle-outline', tone: 'inkMuted' },
} as const;

export interface ResultLine {
  status: ResultStatus;
  title: string;
  note?: string | null;
  namesakeId?: string;
}

export function ResultRow(props: ResultLine & RowPlace) {
  const { status, title, note, namesakeId, ...place } = props;
  return (
    <GroupedRow {...place}>
      <View
        accessible
        testID="result-row"
        className="flex-row items-center gap-3 px-3.5 py-2.5"
      >
        <Icon size={22} {...ICONS[status]} />
        <View className="flex-1">
          <AppText variant="rowTitle">{title}</AppText>
          {!!note && (
            <AppText
              variant="note"
              tone={status === 'failed' ? 'danger' : 'inkMuted'}
            >
              {note}
            </AppText>
          )}
          {!!namesakeId && <NumberEnding contactId={namesakeId} />}
        </View>
      </View>
    </GroupedRow>
  );
}
