import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { FieldFrame } from '@/components/FieldFrame';
import { FieldInput } from '@/components/FieldInput';
import { Icon } from '@/components/Icon';
import { Remark } from '@/components/Remark';
import { Toggle } from '@/components/Toggle';
import { nameToShow } from '@/contacts';
import { AiStatus, MethodBadge, OfferButton } from '@/extraction';
import { t } from '@/strings';
import { isIncluded, risksOf } from '../domain/batchRow';
import type { Preview } from '../domain/createPreview';

interface Props {
  preview: Preview;
  index: number;
  onEditing: (index: number | null) => void;
}

export const PreviewCard = memo(function PreviewCard({
  preview,
  index,
  onEditing,
}: Props) {
  const row = useStore(preview.store, ({ rows }) => rows[index]);
  if (!row) return null;
  const { contact, reading, blocker } = row;
  const originalName = nameToShow(contact.displayName);
  const included = isIncluded(row);
  const isInvalid = blocker !== null && blocker !== 'unchanged';

  return (
    <View
      testID="preview-row"
      className={clsx(
        'mb-2.5 gap-1.5 rounded-card border border-rule px-3.5 pb-3 pt-2.5',
        included ? 'bg-card' : 'bg-well',
      )}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <AppText variant="control">{originalName}</AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Remark
              icon="return-down-forward"
              text={reading.name}
              className="max-w-full"
            />
            <MethodBadge method={reading.method} />
          </View>
        </View>
        <Toggle
          on={included}
          disabled={blocker !== null}
          aria-label={t.batch.include(originalName)}
          onPress={() => preview.choose(index, !included)}
        />
      </View>
      <FieldFrame invalid={isInvalid} className="pr-3">
        <FieldInput
          testID="new-name"
          variant="rowTitle"
          aria-label={t.batch.newNameFor(originalName)}
          enterKeyHint="done"
          value={row.typed ?? row.newName}
          onChangeText={(text) => preview.edit(index, text)}
          onFocus={() => onEditing(index)}
          onBlur={() => onEditing(null)}
        />
        <Icon name="pencil" size={16} />
      </FieldFrame>
      {blocker ? (
        <Remark
          tone={isInvalid ? 'danger' : 'inkSoft'}
          text={t.batch.blockers[blocker]}
        />
      ) : (
        risksOf(row).map((risk) => (
          <Remark
            key={risk}
            icon="warning-outline"
            tone="brass"
            text={t.batch.risks[risk]}
          />
        ))
      )}
      <AiStatus reading={reading} />
      {reading.offer && (
        <OfferButton
          name={reading.offer}
          onPress={() => preview.takeOffer(index)}
        />
      )}
    </View>
  );
});
