import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useConversion, useConverter } from '../converter';
import { decidedPeople } from '../domain/convertDraft';
import { CategoryChips } from './CategoryChips';
import { ConversionPanel } from './ConversionPanel';
import { PeopleList } from './list/PeopleList';
import { NameField } from './NameField';
import { NameNotes } from './NameNotes';
import { ResultActions, type AddPeople } from './ResultActions';
import { SaveTarget } from './SaveTarget';

interface Props {
  onAdd: AddPeople;
  /** New each time that everyone who was sent to be added got in. */
  savedList?: string;
  footer: ReactElement;
}

export function ConvertForm({ onAdd, savedList, footer }: Props) {
  const { current, type } = useConverter();
  const isList = useConversion((state) => state.isList);

  useEffect(() => {
    if (!savedList) return;
    // Someone whom the user deselected may be meant for another category.
    const people = decidedPeople(current());
    const members = people.filter(({ guess }) => !guess || guess === 'within');
    if (members.every(({ isSelected }) => isSelected)) type('');
  }, [savedList, current, type]);

  const form = (
    <>
      <CategoryChips />
      <View className="px-4">
        <NameField />
        {!isList && (
          <>
            <NameNotes />
            <ConversionPanel />
          </>
        )}
        <ResultActions onAdd={onAdd} />
        <SaveTarget />
      </View>
    </>
  );
  return <PeopleList header={form} footer={footer} />;
}
