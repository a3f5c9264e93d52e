import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { StatePanel } from '@/components/StatePanel';
import { TextButton } from '@/components/TextButton';
import {
  LimitedAccessNotice,
  NoMatchPanel,
  SampleNotice,
  type ContactSummary,
} from '@/contacts';
import { t } from '@/strings';
import type { Selection } from '../../hooks/useSelection';
import { ChecklistRow } from './ChecklistRow';

const CONTENT_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
const KEEP_NO_POSITION = { disabled: true };

interface Props {
  shown: readonly ContactSummary[];
  query: string;
  namesakes: ReadonlySet<string>;
  findMatches: () => readonly ContactSummary[];
  prepareNextSearch: () => void;
  /** Only the ticked people are shown. */
  isReview: boolean;
  isBookEmpty: boolean;
  isLimited: boolean;
  selection: Selection;
}

export const ContactChecklist = memo(function ContactChecklist({
  shown,
  query,
  namesakes,
  findMatches,
  prepareNextSearch,
  isReview,
  isBookEmpty,
  isLimited,
  selection: { ticked, tickedIds, setTicked, tickAll, clear },
}: Props) {
  const list = useRef<FlashListRef<ContactSummary>>(null);
  const tick = useCallback(
    (id: string, isTicked: boolean) => {
      setTicked(id, isTicked);
      if (!isReview) prepareNextSearch();
    },
    [setTicked, isReview, prepareNextSearch],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, isReview]);

  const nobody = isBookEmpty ? (
    <StatePanel
      picture={<IconTile name="people-outline" />}
      title={t.batch.empty}
      body={t.batch.emptyBody}
    />
  ) : (
    <NoMatchPanel />
  );

  return (
    <FlashList
      ref={list}
      data={shown}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_NO_POSITION}
      contentContainerStyle={CONTENT_PADDING}
      ListHeaderComponent={
        <>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <TextButton
              repeatable
              testID="select-all"
              label={t.batch.selectAll}
              disabled={shown.length === 0}
              onPress={() => tickAll(isReview ? shown : findMatches())}
            />
            <TextButton
              label={t.batch.clear}
              disabled={ticked.length === 0}
              onPress={clear}
            />
          </View>
          <SampleNotice />
          {isLimited && <LimitedAccessNotice />}
        </>
      }
      ListEmptyComponent={nobody}
      renderItem={({ item, index }) => (
        <ChecklistRow
          contact={item}
          hasNamesake={namesakes.has(item.displayName)}
          ticked={tickedIds.has(item.id)}
          onTick={tick}
          first={index === 0}
          last={index === shown.length - 1}
        />
      )}
    />
  );
});
