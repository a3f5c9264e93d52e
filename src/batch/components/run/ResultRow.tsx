import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { nameToShow, NumberEnding } from '@/contacts';
import { t } from '@/strings';
import type { RowResult } from '../../domain/batchResult';

function describe({ row, outcome }: RowResult) {
  const oldName = row.contact && nameToShow(row.contact.displayName);
  const title = oldName ?? row.newName;
  if (!outcome)
    return {
      icon: 'ellipse-outline',
      tone: 'inkMuted',
      title,
      note: oldName ? `→ ${row.newName}` : row.phone?.text,
    } as const;
  if (outcome === 'saved') {
    return {
      icon: 'checkmark-circle',
      tone: 'success',
      title: row.newName,
      note: oldName ? t.batch.was(oldName) : row.phone?.text,
    } as const;
  }
  return {
    icon: 'alert-circle',
    tone: 'danger',
    title,
    note: t.contacts.failures[outcome],
  } as const;
}

interface Props extends RowPlace {
  result: RowResult;
  namesakes: ReadonlySet<string>;
}

export function ResultRow({ result, namesakes, ...place }: Props) {
  const { contact, clashes } = result.row;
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
          {contact && (clashes || namesakes.has(contact.displayName)) && (
            <NumberEnding contactId={contact.id} />
          )}
        </View>
      </View>
    </GroupedRow>
  );
}
