import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Remark } from '@/components/Remark';
import { StickyFooter } from '@/components/StickyFooter';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import type { BatchRow } from '../../domain/batchRow';
import { isIncluded } from '../../domain/inclusion';

interface Props {
  preview: Preview;
  onApply: (rows: BatchRow[]) => void;
}

export function ApplyFooter({ preview, onApply }: Props) {
  const { toAdd, toRename, leftOut, asking } = useStore(
    preview.store,
    useShallow(({ tally }) => tally),
  );
  const renames = t.batch.toRename(toRename);
  const rest = t.batch.leftOut(leftOut);

  return (
    <>
      {asking > 0 && (
        <View className="flex-row items-center border-t border-assistEdge bg-assistTint px-4">
          <Remark
            className="flex-1"
            icon="sparkles"
            tone="assist"
            text={t.batch.waiting(asking)}
          />
          <TextButton
            tone="assist"
            label={t.batch.skip}
            onPress={preview.skipAnswers}
          />
        </View>
      )}
      <StickyFooter>
        <View aria-live="polite" className="max-w-full grow">
          <AppText variant="rowTitle">
            {toAdd > 0 ? t.batch.toAdd(toAdd) : renames}
          </AppText>
          <AppText variant="note" tone="inkMuted">
            {toAdd > 0 ? `${renames} · ${rest}` : rest}
          </AppText>
        </View>
        <Button
          testID="apply"
          className="min-w-28 grow"
          label={t.batch.apply}
          disabled={toAdd + toRename === 0 || asking > 0}
          onPress={() =>
            onApply(preview.store.getState().rows.filter(isIncluded))
          }
        />
      </StickyFooter>
    </>
  );
}
