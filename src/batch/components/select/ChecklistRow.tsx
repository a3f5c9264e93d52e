import { clsx } from 'clsx';
import { memo } from 'react';
import { useStore } from 'zustand';
import { Checkbox } from '@/components/Checkbox';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Tappable } from '@/components/Tappable';
import { ContactName, type ContactSummary } from '@/contacts';
import type { Selection } from '../../hooks/useSelection';

interface Props extends RowPlace {
  contact: ContactSummary;
  hasNamesake: boolean;
  selection: Selection;
  onToggle: (id: string) => void;
}

export const ChecklistRow = memo(function ChecklistRow({
  contact,
  hasNamesake,
  selection,
  onToggle,
  ...place
}: Props) {
  const isSelected = useStore(selection.store, ({ ids }) =>
    ids.has(contact.id),
  );
  return (
    <GroupedRow {...place}>
      <Tappable
        repeatable
        testID="contact-row"
        role="checkbox"
        aria-checked={isSelected}
        className={clsx(
          'flex-row items-center gap-3 p-3.5',
          isSelected && 'bg-brassTint',
        )}
        onPress={() => onToggle(contact.id)}
      >
        <Checkbox checked={isSelected} />
        <ContactName contact={contact} hasNamesake={hasNamesake} />
      </Tappable>
    </GroupedRow>
  );
});
