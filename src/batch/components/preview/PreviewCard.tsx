import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Toggle } from '@/components/Toggle';
import { nameToShow } from '@/contacts';
import { NameChoice } from '@/extraction';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import type { RowStatus } from '../../domain/batchRow';
import { withOtherLabels, type Naming } from '../../domain/nameRow';
import { NewNameField } from './NewNameField';
import { RowNotes } from './RowNotes';
import { RowOrigin } from './RowOrigin';

export interface PreviewRowProps extends RowPlace {
  naming: Naming;
  preview: Preview;
  index: number;
  isPasted: boolean;
  onEditing: (index: number | null) => void;
}

export const PreviewCard = memo(function PreviewCard({
  preview,
  index,
  isPasted,
  onEditing,
  first,
  last,
  naming,
  ...row
}: PreviewRowProps & RowStatus) {
  const { contact, reading, included, keepsOtherLabel } = row;
  const original = nameToShow(reading.original);
  const hasOtherLabel = withOtherLabels(row.present, naming.template) !== null;

  return (
    <GroupedRow first={first} last={last}>
      <View
        testID="preview-row"
        className={clsx('pr-3 pt-1.5', !included && 'bg-well')}
      >
        <RowOrigin
          row={row}
          isPasted={isPasted}
          hasNamesake={
            contact !== null && preview.namesakes.has(contact.displayName)
          }
        />
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          <NewNameField
            preview={preview}
            index={index}
            label={t.batch.newNameFor(original)}
            onEditing={onEditing}
          />
          {hasOtherLabel && (
            <NameChoice
              label={t.batch.keepLabel}
              isChosen={keepsOtherLabel}
              onPress={() => preview.keepOtherLabel(index, !keepsOtherLabel)}
            />
          )}
          <Toggle
            on={included}
            disabled={row.blocker !== null}
            aria-label={t.batch.include(original)}
            onPress={() => preview.include(index, !included)}
          />
        </View>
        <RowNotes
          keepsTitles={naming.keepsTitles}
          row={row}
          onDecide={(decision) => preview.decide(index, decision)}
        />
      </View>
    </GroupedRow>
  );
});
