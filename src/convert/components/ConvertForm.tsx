import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStore } from 'zustand';
import { CategoryChips, useTemplates, type Category } from '@/categories';
import { useChangeSettings } from '@/settings';
import { ConverterContext, createConverter } from '../converter';
import { EMPTY_DRAFT } from '../domain/draft';
import { ConversionPanel } from './ConversionPanel';
import { ExtractionNote } from './ExtractionNote';
import { NameField } from './NameField';
import { PickButton } from './PickButton';
import { ResultActions } from './ResultActions';
import { SaveTarget } from './SaveTarget';

interface Props {
  category: Category;
  /** Shown under the form. */
  children: ReactNode;
}

export function ConvertForm({ category, children }: Props) {
  const { typed } = useTemplates();
  const changeSettings = useChangeSettings();
  const [drafts] = useState(() => createStore(() => EMPTY_DRAFT));
  const converter = useMemo(
    () => createConverter(drafts, category, typed),
    [drafts, category, typed],
  );
  const select = useCallback(
    (lastCategoryId: string) => changeSettings({ lastCategoryId }),
    [changeSettings],
  );

  return (
    <ConverterContext value={converter}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <CategoryChips selectedId={category.id} onSelect={select} />
        <View className="px-4 pb-4">
          <View className="flex-row flex-wrap gap-2">
            <NameField />
            <PickButton />
          </View>
          <ExtractionNote />
          <ConversionPanel />
          <ResultActions />
          <SaveTarget />
          {children}
        </View>
      </ScrollView>
    </ConverterContext>
  );
}
