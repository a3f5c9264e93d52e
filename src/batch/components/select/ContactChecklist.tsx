import { useCallback, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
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

export function ContactChecklist({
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
  const list = useRef<FlatList<ContactSummary>>(null);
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
    <FlatList
      ref={list}
      data={shown}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerClassName="px-4 pb-4 web:block"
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
}
