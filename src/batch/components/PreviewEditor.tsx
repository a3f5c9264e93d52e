import { useCallback, useRef } from 'react';
import { FlatList } from 'react-native';
import type { BatchRow } from '../domain/batchRow';
import type { Preview } from '../createPreview';
import { ApplyFooter } from './ApplyFooter';
import { PreviewCard } from './PreviewCard';
import { PreviewShortcuts } from './PreviewShortcuts';

interface Props {
  preview: Preview;
  onApply: (rows: BatchRow[]) => void;
}

export function PreviewEditor({ preview, onApply }: Props) {
  const list = useRef<FlatList<string>>(null);
  const editedIndex = useRef<number | null>(null);

  const revealEditedRow = useCallback(() => {
    if (editedIndex.current !== null)
      list.current?.scrollToIndex({
        index: editedIndex.current,
        viewPosition: 0.5,
      });
  }, []);
  const noteEditing = useCallback(
    (index: number | null) => void (editedIndex.current = index),
    [],
  );

  return (
    <>
      {/* Not a recycling list: a field that has the keyboard must never pass to another contact. */}
      <FlatList
        ref={list}
        data={preview.contactIds}
        keyExtractor={(id) => id}
        initialNumToRender={6}
        windowSize={7}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pt-3"
        // The list shrinks when the keyboard opens.
        onLayout={revealEditedRow}
        onScrollToIndexFailed={() => noteEditing(null)}
        ListHeaderComponent={<PreviewShortcuts preview={preview} />}
        renderItem={({ index }) => (
          <PreviewCard
            preview={preview}
            index={index}
            onEditing={noteEditing}
          />
        )}
      />
      <ApplyFooter preview={preview} onApply={onApply} />
    </>
  );
}
