import { clsx } from 'clsx';
import { useLayoutEffect, useRef, useState } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Target } from '@/categories';
import { Remark } from '@/components/Remark';
import { SectionLabel } from '@/components/SectionLabel';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import { arrangeRows, type PreviewItem } from '../../domain/arrangeRows';
import { ApplyFooter } from './ApplyFooter';
import { LookHeading } from './LookHeading';
import { PieceStrip } from './PieceStrip';
import { PreviewRow } from './PreviewRow';

interface Props {
  preview: Preview;
  target: Target;
  /** A list is being added to an address book that the app sees only part of. */
  isLimited: boolean;
  onApply: () => void;
}

export function PreviewEditor({ preview, target, isLimited, onApply }: Props) {
  // The rows are arranged once, so none jumps while the user works.
  const [items] = useState(() => arrangeRows(preview.store.getState().rows));
  const list = useRef<FlatList<PreviewItem>>(null);

  // A choice in a row can bring the batch its first pills. The list then scrolls by their height, so the row stays put.
  const strips = useStore(
    preview.store,
    useShallow((state) => state.strips),
  );
  const [firstStrips] = useState(strips);
  const header = useRef<View>(null);
  const seen = useRef({ headerHeight: 0, offset: 0 });
  useLayoutEffect(() => {
    if (strips === firstStrips) return;
    const { headerHeight, offset } = seen.current;
    const growth = (header.current?.offsetHeight ?? 0) - headerHeight;
    list.current?.scrollToOffset({ offset: offset + growth, animated: false });
  }, [strips, firstStrips]);

  function revealEditedRow() {
    const item = preview.focus.index;
    if (item !== null) list.current?.scrollToItem({ item, viewPosition: 0.5 });
  }

  function renderItem({ item, index }: ListRenderItemInfo<PreviewItem>) {
    if (item === 'look') return <LookHeading preview={preview} />;
    if (typeof item === 'string')
      return <SectionLabel text={t.batch.sections[item]} />;
    return (
      <PreviewRow
        preview={preview}
        target={target}
        index={item}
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
          strips !== firstStrips && 'min-h-[125%]',
        )}
        onScroll={({ nativeEvent }) => {
          seen.current.offset = nativeEvent.contentOffset.y;
        }}
        // The list shrinks when the keyboard opens.
        onLayout={revealEditedRow}
        onScrollToIndexFailed={() => preview.noteFocus(null)}
        ListHeaderComponent={
          <View
            ref={header}
            onLayout={({ nativeEvent }) => {
              seen.current.headerHeight = nativeEvent.layout.height;
            }}
          >
            {isLimited && (
              <Remark
                icon="information-circle-outline"
                tone="ink"
                text={t.batch.limitedAdding}
                className="mt-3 rounded-field border border-brassEdge bg-brassTint px-3 py-2.5"
              />
            )}
            {strips.map((isInFormat) => (
              <PieceStrip
                key={`${isInFormat}`}
                preview={preview}
                isInFormat={isInFormat}
              />
            ))}
          </View>
        }
        renderItem={renderItem}
      />
      <ApplyFooter preview={preview} onApply={onApply} />
    </>
  );
}
