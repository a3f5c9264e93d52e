import { View } from 'react-native';
import { Remark } from '@/components/Remark';
import { nameToShow, NumberEnding } from '@/contacts';
import { MethodBadge, OriginalName } from '@/extraction';
import { t } from '@/strings';
import type { RowStatus } from '../../domain/batchRow';

interface Props {
  row: RowStatus;
  isPasted: boolean;
  hasNamesake: boolean;
}

/** Whom a row is about, and where its name came from. */
export function RowOrigin({ row, isPasted, hasNamesake }: Props) {
  const { contact, phone, reading, name, method } = row;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 pl-3.5">
      {isPasted && contact && (
        <Remark
          icon="person-outline"
          tone="inkSoft"
          className="max-w-full"
          text={t.batch.renames(nameToShow(contact.displayName))}
        />
      )}
      {phone && !contact && (
        <Remark
          icon="person-add-outline"
          tone="success"
          className="max-w-full"
          text={t.batch.adds(phone.text)}
        />
      )}
      {(!isPasted || name !== reading.original) && (
        <>
          <OriginalName original={nameToShow(reading.original)} name={name} />
          <MethodBadge method={method} />
        </>
      )}
      {contact && (hasNamesake || row.clashes) && (
        <NumberEnding contactId={contact.id} />
      )}
    </View>
  );
}
