import { clsx } from 'clsx';
import { useCallback, useRef } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';
import { Remark } from '@/components/Remark';
import { SectionLabel } from '@/components/SectionLabel';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import type { PreviewItem } from '../../domain/arrangeRows';
import type { BatchRow } from '../../domain/batchRow';
import type { BatchPeople } from '../../types';
import { ApplyFooter } from './ApplyFooter';
import { PreviewRow } from './PreviewRow';
import { PreviewShortcuts } from './PreviewShortcuts';

interface Props {
  batch: BatchPeople;
  preview: Preview;
  onApply: (rows: BatchRow[]) => void;
}

export function PreviewEditor({ batch, preview, onApply }: Props) {
  const items = useStore(preview.store, (state) => state.items);
  const naming = useStore(preview.store, (state) => state.naming);
  const list = useRef<FlatList<PreviewItem>>(null);
  const editedRow = useRef<number | null>(null);
  const noteEditing = useCallback(
    (row: number | null) => void (editedRow.current = row),
    [],
  );
  const isPasted = 'people' in batch;

  function revealEditedRow() {
    if (editedRow.current !== null)
      list.current?.scrollToItem({
        item: editedRow.current,
        viewPosition: 0.5,
      });
  }

  function renderItem({ item, index }: ListRenderItemInfo<PreviewItem>) {
    if (item === 'look') return <PreviewShortcuts preview={preview} />;
    if (typeof item === 'string')
      return <SectionLabel text={t.batch.sections[item]} />;
    return (
      <PreviewRow
        preview={preview}
        index={item}
        naming={naming}
        isPasted={isPasted}
        onEditing={noteEditing}
        first={typeof items[index - 1] !== 'number'}
        last={typeof items[index + 1] !== 'number'}
      />
    );
  }

  return (
    <>
      {/* Not a recycling list: a field that has the keyboard must never pass to another contact. */}
      <FlatList
        ref={list}
        data={items}
        keyExtractor={String}
        initialNumToRender={5}
        windowSize={5}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={clsx(
          'px-4 pb-4 web:block',
          items[0] !== 'look' && 'pt-4',
        )}
        // The list shrinks when the keyboard opens.
        onLayout={revealEditedRow}
        onScrollToIndexFailed={() => noteEditing(null)}
        ListHeaderComponent={
          isPasted && batch.access === 'limited' ? (
            <Remark
              icon="information-circle-outline"
              tone="ink"
              text={t.batch.limitedAdding}
              className="my-2 rounded-field border border-brassEdge bg-brassTint px-3 py-2.5"
            />
          ) : null
        }
        renderItem={renderItem}
      />
      <ApplyFooter preview={preview} onApply={onApply} />
    </>
  );
}
