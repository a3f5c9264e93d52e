import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Remark } from '@/components/Remark';
import { SectionLabel } from '@/components/SectionLabel';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import { gatherPills } from '../../domain/pills';
import { PiecePill } from './PiecePill';

interface Props {
  preview: Preview;
  /** For the contacts that are already in the format, or for the others. */
  isInFormat: boolean;
}

export function PieceStrip({ preview, isInFormat }: Props) {
  const rows = useStore(preview.store, ({ statuses }) => statuses);
  return (
    <>
      <SectionLabel text={isInFormat ? t.batch.staying : t.batch.comingOff} />
      <FlatList
        horizontal
        data={gatherPills(rows.filter((row) => row.isInFormat === isInFormat))}
        windowSize={9}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4 -my-1.5"
        contentContainerClassName="min-h-11 gap-2 px-4"
        ListEmptyComponent={<Remark className="px-1" text={t.batch.noPieces} />}
        renderItem={({ item: { key, kind, text, count, isKept } }) => (
          <PiecePill
            testID="piece"
            text={kind === 'title' ? t.batch.titles : text}
            count={count}
            isKept={isKept}
            onPress={() => preview.keepInAll(key, !isKept)}
          />
        )}
      />
    </>
  );
}
