import { View } from 'react-native';
import { useStore } from 'zustand';
import { Remark } from '@/components/Remark';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import { isIncluded, type BatchRow } from '../domain/batchRow';
import type { Preview } from '../createPreview';
import { CountFooter } from './CountFooter';

interface Props {
  preview: Preview;
  onApply: (rows: BatchRow[]) => void;
}

export function ApplyFooter({ preview, onApply }: Props) {
  const included = useStore(
    preview.store,
    ({ rows }) => rows.filter(isIncluded).length,
  );
  const waiting = useStore(
    preview.store,
    ({ rows }) => rows.filter(({ reading }) => reading.awaitsAi).length,
  );

  return (
    <>
      {waiting > 0 && (
        <View className="flex-row items-center border-t border-assistEdge bg-assistTint px-4">
          <Remark
            className="flex-1"
            icon="sparkles"
            tone="assist"
            text={t.batch.waiting(waiting)}
          />
          <TextButton
            tone="assist"
            label={t.batch.skip}
            onPress={preview.skipAnswers}
          />
        </View>
      )}
      <CountFooter
        testID="apply"
        count={t.batch.toRename(included)}
        detail={t.batch.leftOut(preview.contactIds.length - included)}
        label={t.batch.apply}
        disabled={included === 0 || waiting > 0}
        onPress={() =>
          onApply(preview.store.getState().rows.filter(isIncluded))
        }
      />
    </>
  );
}
