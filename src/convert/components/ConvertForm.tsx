import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View, type FlatList } from 'react-native';
import { createStore } from 'zustand';
import { useTemplates, type Category } from '@/categories';
import { SectionLabel } from '@/components/SectionLabel';
import type { PastedPeople } from '@/extraction/domain/personReading';
import { t } from '@/strings';
import { ConverterContext, createConverter } from '../converter';
import type { ConvertedPerson } from '../domain/convertDraft';
import { EMPTY_DRAFT } from '../domain/draft';
import { useCurrentPick } from '../hooks/useCurrentPick';
import { CategoryChooser } from './CategoryChooser';
import { ConversionPanel } from './ConversionPanel';
import { FirstNote } from './FirstNote';
import { FurtherNotes } from './FurtherNotes';
import { AddToContactsButton } from './list/AddToContactsButton';
import { LeftOutNote } from './list/LeftOutNote';
import { PasteListCard } from './list/PasteListCard';
import { PeopleList } from './list/PeopleList';
import { NameField } from './NameField';
import { PickButton } from './PickButton';
import { ResultActions } from './ResultActions';
import { SaveTarget } from './SaveTarget';

interface Props {
  category: Category;
  onAdd: (batch: PastedPeople) => void;
  /** The way into a batch. */
  children: ReactNode;
}

export function ConvertForm({ category, onAdd, children }: Props) {
  const templates = useTemplates();
  const page = useRef<FlatList<ConvertedPerson>>(null);
  const [drafts] = useState(() => createStore(() => EMPTY_DRAFT));
  const converter = useMemo(
    () => createConverter(drafts, category, templates),
    [drafts, category, templates],
  );
  useCurrentPick(drafts);

  const form = (
    <>
      <CategoryChooser selectedId={category.id} />
      <View className="px-4">
        <View className="flex-row flex-wrap gap-2">
          <NameField />
          <PickButton />
        </View>
        <FirstNote />
        <ConversionPanel />
        <ResultActions />
        <AddToContactsButton onAdd={onAdd} />
        <SaveTarget />
        <FurtherNotes />
        <LeftOutNote />
      </View>
    </>
  );
  const manyAtOnce = (
    <View className="m-4 mt-5 border-t border-rule">
      <SectionLabel text={t.convert.manyAtOnce} />
      <View className="gap-2">
        {children}
        <PasteListCard
          onPasted={() => page.current?.scrollToOffset({ offset: 0 })}
        />
      </View>
    </View>
  );

  return (
    <ConverterContext value={converter}>
      <PeopleList ref={page} header={form} footer={manyAtOnce} />
    </ConverterContext>
  );
}
