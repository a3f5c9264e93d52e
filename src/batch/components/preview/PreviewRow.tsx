import { clsx } from 'clsx';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Target } from '@/categories';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Remark } from '@/components/Remark';
import { Toggle } from '@/components/Toggle';
import { nameToShow } from '@/contacts';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import { warningsOf } from '../../describeRow';
import { wayOfSwitch } from '../../domain/matchRows';
import { switchablePieces } from '../../domain/pills';
import { NewNameField } from './NewNameField';
import { PiecePill } from './PiecePill';
import { RowOffers } from './RowOffers';
import { RowOrigin } from './RowOrigin';

interface Props extends RowPlace {
  preview: Preview;
  target: Target;
  index: number;
}

export const PreviewRow = memo(function PreviewRow({
  preview,
  target,
  index,
  ...place
}: Props) {
  const row = useStore(preview.store, ({ statuses }) => statuses[index]);
  const [isOpen, setIsOpen] = useState(false);
  if (!row) return null;

  const { blocker, isIncluded = false } = row;
  const original = nameToShow(row.reading.original);
  const pieces = switchablePieces(row);

  return (
    <GroupedRow {...place}>
      <View
        testID="preview-row"
        className={clsx('pl-3.5 pr-3', !isIncluded && 'bg-well')}
      >
        <RowOrigin
          row={row}
          namesakeId={preview.namesakeIdOf(row)}
          isOpen={isOpen}
          onPress={pieces.length > 0 ? () => setIsOpen(!isOpen) : undefined}
        />
        <View className="flex-row flex-wrap items-start justify-end gap-x-3">
          <NewNameField
            preview={preview}
            index={index}
            target={target}
            label={t.batch.newNameFor(original)}
          />
          <Toggle
            on={isIncluded}
            disabled={blocker === 'noWayIn' ? !wayOfSwitch(row) : !!blocker}
            aria-label={t.batch.include(original)}
            onPress={() => preview.include(index, !isIncluded)}
          />
        </View>
        <RowOffers preview={preview} index={index} row={row} />
        {isOpen && (
          <View className="-mt-1 flex-row flex-wrap gap-x-2 pb-1">
            {pieces.map((piece) => (
              <PiecePill
                key={piece.text}
                testID="row-piece"
                text={piece.text}
                isKept={piece.isKept}
                onPress={() => preview.keepInRow(index, piece, !piece.isKept)}
              />
            ))}
          </View>
        )}
        {warningsOf(row).map((text) => (
          <Remark
            key={text}
            icon="warning-outline"
            tone={blocker ? 'danger' : 'brass'}
            className="pb-2.5"
            text={text}
          />
        ))}
      </View>
    </GroupedRow>
  );
});
