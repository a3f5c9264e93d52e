import { useWindowDimensions, View } from 'react-native';
import type { Category } from '@/categories';
import { Button } from '@/components/Button';
import { readContactsWithPhones } from '@/contacts';
import type { PastedPeople } from '@/extraction/domain/personReading';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { isTooLong, useConversion, useConverter } from '../converter';
import { countChosen, decidedPeople } from '../domain/convertDraft';
import { useSaveToContact } from '../hooks/useSaveToContact';

// On a narrower screen, Copy and Add share a line only without Add's icon.
const ROOMY_WIDTH = 360;

export interface ResultActionsProps {
  isList: boolean;
  onAdd: (category: Category, people: PastedPeople) => void;
}

export function ResultActions({ isList, onAdd }: ResultActionsProps) {
  const { current, copy } = useConverter();
  const { width } = useWindowDimensions();
  const count = useConversion(countChosen);
  const canSave = useConversion(
    (state) => !!state.draft.pick && !isTooLong(state),
  );
  const canAdd = useConversion(({ list, single }) =>
    single ? !!single.phone && !list.nobody : list.people.length > 0,
  );
  const save = useSaveToContact();

  const add = useSingleFlight(async () => {
    const book = await readContactsWithPhones();
    const state = current();
    const rows = state.isList ? decidedPeople(state) : [];
    const people = state.single
      ? [state.single]
      : rows.filter((row) => row.isSelected);
    const unselected = rows.flatMap((row) => (row.isSelected ? [] : row.name));
    if (book && people.length > 0)
      onAdd(state.category, { ...book, people, unselected });
  });

  return (
    <View className="flex-row flex-wrap gap-2 pt-2.5">
      <Button
        testID="copy"
        className={isList ? 'grow-[6]' : 'flex-1'}
        icon="copy-outline"
        label={isList && count > 0 ? t.convert.copyAll(count) : t.convert.copy}
        disabled={count === 0}
        onPress={copy}
      />
      {!isList && (
        <Button
          testID="save"
          className="flex-1"
          look="outlined"
          icon="person-add-outline"
          label={t.common.save}
          disabled={count === 0 || !canSave}
          onPress={save}
        />
      )}
      {canAdd && (
        <Button
          testID="add-to-contacts"
          className={isList ? 'max-w-full grow' : 'w-full'}
          look="outlined"
          icon={width < ROOMY_WIDTH ? undefined : 'people-outline'}
          label={t.convert.addToContacts}
          disabled={count === 0}
          onPress={add}
        />
      )}
    </View>
  );
}
