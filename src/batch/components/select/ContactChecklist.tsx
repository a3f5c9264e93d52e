import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { templateOf, useTemplates, type Target } from '@/categories';
import { StatePanel } from '@/components/StatePanel';
import {
  ContactSearchField,
  LimitedAccessNotice,
  NoMatchPanel,
  SampleNotice,
  sortByName,
  useContactSearch,
  type ContactSummary,
} from '@/contacts';
import { t } from '@/strings';
import { warmUpPreview } from '../../createPreview';
import { useSelection } from '../../hooks/useSelection';
import type { SelectedContacts } from '../../domain/batchRow';
import { ChecklistRow } from './ChecklistRow';
import { SelectionButtons } from './SelectionButtons';
import { SelectionFooter } from './SelectionFooter';

// Once the list is drawn, and before a finger can reach it.
const WARM_UP_MS = 100;

interface Props {
  contacts: readonly ContactSummary[];
  isLimited: boolean;
  target: Target;
  onPreview: (batch: SelectedContacts) => void;
}

export function ContactChecklist({
  contacts,
  isLimited,
  target,
  onPreview,
}: Props) {
  const templates = useTemplates();
  const search = useContactSearch(contacts);
  const selection = useSelection(contacts);
  // Those who were selected when it opened, so that one deselected by mistake stays in view.
  const [review, setReview] = useState<readonly ContactSummary[] | null>(null);
  const list = useRef<FlatList<ContactSummary>>(null);
  const { field, query, prepareNextSearch } = search;
  const shown = review ?? search.shown;

  const selectedContacts = () =>
    sortByName(
      contacts.filter(({ id }) => selection.store.getState().ids.has(id)),
    );
  const toggle = useCallback(
    (id: string) => {
      selection.toggle(id);
      prepareNextSearch();
    },
    [selection, prepareNextSearch],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, review]);

  useEffect(() => {
    const timer = setTimeout(
      () => warmUpPreview(contacts, templates),
      WARM_UP_MS,
    );
    return () => clearTimeout(timer);
  }, [contacts, templates]);

  const nobody =
    contacts.length === 0 ? (
      <StatePanel
        picture="people-outline"
        title={t.batch.empty}
        body={t.batch.emptyBody}
      />
    ) : (
      <NoMatchPanel />
    );

  return (
    <>
      <View className="px-4 pb-1 pt-2">
        <ContactSearchField
          {...field}
          onChangeText={(text) => {
            if (review) setReview(null);
            field.onChangeText(text);
          }}
        />
      </View>
      <FlatList
        ref={list}
        data={shown}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerClassName="px-4 pb-4 web:block"
        ListHeaderComponent={
          <>
            <SelectionButtons
              selection={selection}
              isAnyoneShown={shown.length > 0}
              onSelectAll={() =>
                selection.addAll(
                  review ?? search.findMatches(),
                  templateOf(target),
                )
              }
            />
            <SampleNotice />
            {isLimited && <LimitedAccessNotice />}
          </>
        }
        ListEmptyComponent={nobody}
        renderItem={({ item, index }) => (
          <ChecklistRow
            contact={item}
            hasNamesake={search.hasNamesake(item)}
            selection={selection}
            onToggle={toggle}
            first={index === 0}
            last={index === shown.length - 1}
          />
        )}
      />
      <SelectionFooter
        selection={selection}
        isReview={review !== null}
        onToggleReview={() => {
          field.onClear();
          setReview(review ? null : selectedContacts());
        }}
        onPreview={() => onPreview({ contacts, selected: selectedContacts() })}
      />
    </>
  );
}
