import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Remark } from '@/components/Remark';
import { nameToShow } from '@/contacts';
import { AiStatus, NameChoice } from '@/extraction';
import { t } from '@/strings';
import { useConversion, useConverter } from '../converter';
import { withoutPick, withPickChanged } from '../domain/draft';

export function SaveTarget() {
  const { change } = useConverter();
  const pick = useConversion(({ draft }) => draft.pick);
  const typedName = useConversion(({ draft: { pick, unusedName }, single }) =>
    pick?.edited === null && unusedName !== single?.name ? unusedName : '',
  );
  if (!pick) return null;

  return (
    <View className="items-start gap-1 pt-2.5">
      <View className="w-full flex-row items-center rounded-field border border-brassEdge bg-brassTint pl-3">
        <Remark
          icon="person-circle"
          tone="ink"
          text={t.convert.willRename(nameToShow(pick.contact.displayName))}
          className="flex-1 py-2"
        />
        <IconButton
          icon="close"
          size={18}
          label={t.convert.release}
          onPress={() => change(withoutPick)}
        />
      </View>
      {!!typedName && (
        <NameChoice
          label={t.extraction.use(typedName)}
          onPress={() =>
            change((draft) => withPickChanged(draft, { edited: typedName }))
          }
        />
      )}
      <AiStatus progress={pick.ai} />
    </View>
  );
}
