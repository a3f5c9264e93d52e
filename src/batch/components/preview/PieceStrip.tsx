import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Remark } from '@/components/Remark';
import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import { gatherPills } from '../../domain/pills';
import { PiecePill } from './PiecePill';

const PILLS_IN_A_LINE = 12;
// As many as the narrowest phone shows without scrolling.
const PILLS_IN_VIEW = 3;

interface Props {
  preview: Preview;
  /** For the contacts that are already in the format, or for the others. */
  isInFormat: boolean;
}

/** The commonest pieces in a line that scrolls sideways, or all of them wrapped. */
export function PieceStrip({ preview, isInFormat }: Props) {
  const rows = useStore(preview.store, ({ statuses }) => statuses);
  const [showsAll, setShowsAll] = useState(false);
  const all = gatherPills(rows.filter((row) => row.isInFormat === isInFormat));

  const pills = (showsAll ? all : all.slice(0, PILLS_IN_A_LINE)).map(
    ({ key, piece, count, isKept }) => (
      <PiecePill
        key={key}
        testID="piece"
        text={piece.kind === 'title' ? t.batch.titles : piece.text}
        count={count}
        isKept={isKept}
        onPress={() => preview.keepInAll(key, !isKept)}
      />
    ),
  );

  return (
    <>
      <View className="flex-row flex-wrap items-end justify-between">
        <SectionLabel text={isInFormat ? t.batch.staying : t.batch.comingOff} />
        {all.length > PILLS_IN_VIEW && (
          <TextButton
            className="-mb-1.5"
            label={
              showsAll ? t.batch.fewerPieces : t.batch.allPieces(all.length)
            }
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </View>
      {showsAll ? (
        <View className="flex-row flex-wrap gap-x-2">{pills}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 -my-1.5"
          contentContainerClassName="min-h-11 gap-2 px-4"
        >
          {pills.length > 0 ? (
            pills
          ) : (
            <Remark className="px-1" text={t.batch.noPieces} />
          )}
        </ScrollView>
      )}
    </>
  );
}
