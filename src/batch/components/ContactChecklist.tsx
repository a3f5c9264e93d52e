import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { StatePanel } from '@/components/StatePanel';
import { TextButton } from '@/components/TextButton';
import {
  ContactSearchField,
  LimitedAccessNotice,
  NoMatchPanel,
  SampleNotice,
  useContactSearch,
  type ContactSummary,
} from '@/contacts';
import { t } from '@/strings';
import type { Selection } from '../hooks/useSelection';
import { ChecklistRow } from './ChecklistRow';

const CONTENT_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
const KEEP_NO_POSITION = { disabled: true };

interface Props {
  contacts: readonly ContactSummary[];
  isLimited: boolean;
  selection: Selection;
}

export function ContactChecklist({ contacts, isLimited, selection }: Props) {
  const { typed, query, shown, namesakes, findMatches } =
    useContactSearch(contacts);
  const list = useRef<FlashListRef<ContactSummary>>(null);

  // The list is read again on each return to the app, and someone ticked may be gone.
  useEffect(
    () => selection.keep((id) => contacts.some((contact) => contact.id === id)),
    [contacts, selection],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const nobody =
    contacts.length === 0 ? (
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
      extraData={namesakes}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_NO_POSITION}
      contentContainerStyle={CONTENT_PADDING}
      ListHeaderComponent={
        <View className="pt-3">
          <SampleNotice />
          {isLimited && <LimitedAccessNotice />}
          <ContactSearchField typed={typed} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <TextButton
              repeatable
              testID="select-all"
              label={t.batch.selectAll}
              disabled={shown.length === 0}
              onPress={() => selection.add(findMatches())}
            />
            <TextButton
              repeatable
              label={t.batch.clear}
              onPress={() => selection.keep(() => false)}
            />
          </View>
        </View>
      }
      ListEmptyComponent={nobody}
      renderItem={({ item, index }) => (
        <ChecklistRow
          contact={item}
          hasNamesake={namesakes.has(item.displayName)}
          selection={selection}
          first={index === 0}
          last={index === shown.length - 1}
        />
      )}
    />
  );
}
