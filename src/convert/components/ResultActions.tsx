import { useWindowDimensions, View } from 'react-native';
import type { Category } from '@/categories';
import { Button } from '@/components/Button';
import { hideToast } from '@/components/toast/toastStore';
import { readContactsWithPhones } from '@/contacts';
import type { PastedPeople } from '@/extraction/domain/personReading';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { isTooLong, useConversion, useConverter } from '../converter';
import { chosenNames, decidedPeople } from '../domain/convertDraft';
import { useSaveToContact } from '../hooks/useSaveToContact';

// On a narrower screen, Copy and Add share a line only without Add's icon.
const ROOMY_WIDTH = 360;

export type AddPeople = (category: Category, people: PastedPeople) => void;

/** Copy, and beside it Save. A list, or a name with a number, has Add to contacts in Save's place. */
export function ResultActions({ onAdd }: { onAdd: AddPeople }) {
  const { current, copy } = useConverter();
  const { width } = useWindowDimensions();
  const isList = useConversion((state) => state.isList);
  const count = useConversion((state) => chosenNames(state).length);
  const canSave = useConversion(
    (state) => !!state.draft.pick && !isTooLong(state),
  );
  const canAdd = useConversion(({ list, single, draft }) =>
    single ? !!single.phone && !draft.pick : list.people.length > 0,
  );
  const save = useSaveToContact();

  const add = useSingleFlight(async () => {
    // Its Undo would change the list from under Preview.
    hideToast();
    const book = await readContactsWithPhones();
    const { single, category } = current();
    const rows = decidedPeople(current());
    const people = single ? [single] : rows.filter((row) => row.isSelected);
    const unselected = rows.flatMap((row) => (row.isSelected ? [] : row.name));
    if (book && people[0]) onAdd(category, { ...book, people, unselected });
  });

  return (
    <View className="flex-row flex-wrap gap-2 pt-2.5">
      <Button
        testID="copy"
        className={canAdd ? 'grow-[6]' : 'flex-1'}
        icon="copy-outline"
        label={isList && count > 0 ? t.convert.copyAll(count) : t.convert.copy}
        disabled={count === 0}
        onPress={copy}
      />
      {canAdd && (
        <Button
          testID="add-to-contacts"
          className="max-w-full grow"
          look="outlined"
          icon={width < ROOMY_WIDTH ? undefined : 'people-outline'}
          label={t.convert.addToContacts}
          disabled={count === 0}
          onPress={add}
        />
      )}
      {!canAdd && !isList && (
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
    </View>
  );
}
