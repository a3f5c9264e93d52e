import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Remark } from '@/components/Remark';
import { StickyFooter } from '@/components/StickyFooter';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';

interface Props {
  preview: Preview;
  onApply: () => void;
}

export function ApplyFooter({ preview, onApply }: Props) {
  const rows = useStore(preview.store, ({ statuses }) => statuses);
  const included = rows.filter(({ isIncluded }) => isIncluded);
  const toAdd = included.filter(({ contact }) => !contact).length;
  const toRename = included.length - toAdd;
  const leftOut = rows.length - included.length;
  const asking = rows.filter(({ ai }) => ai === 'asking').length;
  const [title, ...notes] = [
    included.length === 0 && t.batch.noChanges,
    toAdd > 0 && t.batch.toAdd(toAdd),
    toRename > 0 && t.batch.toRename(toRename),
    leftOut > 0 && t.batch.leftOut(leftOut),
  ].filter(Boolean);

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
          <AppText variant="rowTitle">{title}</AppText>
          {notes.length > 0 && (
            <AppText variant="note" tone="inkMuted">
              {notes.join(' · ')}
            </AppText>
          )}
        </View>
        <Button
          testID="apply"
          className="min-w-28 grow"
          label={t.batch.apply}
          disabled={included.length === 0 || asking > 0}
          onPress={onApply}
        />
      </StickyFooter>
    </>
  );
}
