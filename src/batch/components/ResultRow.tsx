import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { nameToShow } from '@/contacts';
import { t } from '@/strings';
import type { RowResult } from '../domain/batchResult';

function describe({ row, outcome }: RowResult) {
  const oldName = nameToShow(row.contact.displayName);
  if (!outcome)
    return {
      icon: 'ellipse-outline',
      tone: 'inkMuted',
      title: oldName,
      note: `→ ${row.newName}`,
    } as const;
  if (outcome === 'saved') {
    return {
      icon: 'checkmark-circle',
      tone: 'success',
      title: row.newName,
      note: t.batch.was(oldName),
    } as const;
  }
  return {
    icon: 'alert-circle',
    tone: 'danger',
    title: oldName,
    note: t.contacts.failures[outcome],
  } as const;
}

export function ResultRow({
  result,
  ...place
}: RowPlace & { result: RowResult }) {
  const { icon, tone, title, note } = describe(result);
  return (
    <GroupedRow {...place}>
      <View accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
        <Icon name={icon} size={22} tone={tone} />
        <View className="flex-1">
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="note" tone={tone === 'danger' ? tone : 'inkMuted'}>
            {note}
          </AppText>
        </View>
      </View>
    </GroupedRow>
  );
}
