import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldFrame } from '@/components/FieldFrame';
import { StoreInput } from '@/components/StoreInput';
import { Icon } from '@/components/Icon';
import { Remark } from '@/components/Remark';
import { Toggle } from '@/components/Toggle';
import { nameToShow } from '@/contacts';
import { AiStatus, MethodBadge, OfferButton } from '@/extraction';
import { t } from '@/strings';
import type { Preview } from '../createPreview';
import { useRowStatus } from '../hooks/useRowStatus';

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
  const status = useRowStatus(preview, index);
  if (!status) return null;
  const { contact, reading, blocker, included, risks } = status;
  const originalName = nameToShow(contact.displayName);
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
      <FieldFrame
        invalid={isInvalid}
        className="pr-3"
        trailing={<Icon name="pencil" size={16} />}
      >
        <StoreInput
          testID="new-name"
          variant="rowTitle"
          enterKeyHint="done"
          store={preview.store}
          textOf={({ rows }) =>
            rows[index]?.typed ?? rows[index]?.newName ?? ''
          }
          onChangeText={(text) => preview.edit(index, text)}
          aria-label={t.batch.newNameFor(originalName)}

          onFocus={() => onEditing(index)}
          onBlur={() => onEditing(null)}
        />
      </FieldFrame>
      {blocker ? (
        <Remark
          tone={isInvalid ? 'danger' : 'inkSoft'}
          text={t.batch.blockers[blocker]}
        />
      ) : (
        risks.map((risk) => (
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
