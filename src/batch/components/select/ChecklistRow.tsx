import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { ContactName, type ContactSummary } from '@/contacts';

interface Props extends RowPlace {
  contact: ContactSummary;
  hasNamesake: boolean;
  ticked: boolean;
  onTick: (id: string, isTicked: boolean) => void;
}

export const ChecklistRow = memo(function ChecklistRow({
  contact,
  hasNamesake,
  ticked,
  onTick,
  ...place
}: Props) {
  return (
    <GroupedRow {...place}>
      <Tappable
        repeatable
        testID="contact-row"
        role="checkbox"
        aria-checked={ticked}
        className={clsx(
          'flex-row items-center gap-3 p-3.5',
          ticked && 'bg-brassTint',
        )}
        onPress={() => onTick(contact.id, !ticked)}
      >
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-[8px] border',
            ticked ? 'border-ink bg-ink' : 'border-outline',
          )}
        >
          {ticked && <Icon name="checkmark" size={18} tone="card" />}
        </View>
        <ContactName contact={contact} hasNamesake={hasNamesake} />
      </Tappable>
    </GroupedRow>
  );
});
